from datetime import datetime

from dateutil.relativedelta import relativedelta
from django.conf import settings
from django.db import models
from django.utils import timezone


class Plan(models.TextChoices):
    FREE = "free", "Free"
    PRO_MONTHLY = "proMonthly", "Pro monthly"
    PRO_ANNUAL = "proAnnual", "Pro annual"


class Feature(models.TextChoices):
    TRANSLATE = "translate"
    GRAMMAR = "grammar"
    REWRITE = "rewrite"
    ASK = "ask"


class Quota(models.Model):
    """An account's plan and its usage in the current period. Its row lock guards both.

    No job resets the row: readers call `advance_to`, which derives the present state from it.
    """

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True
    )
    plan = models.CharField(max_length=16, choices=Plan.choices, default=Plan.FREE)
    plan_expires_at = models.DateTimeField(
        null=True, blank=True, help_text="Leave empty for a plan that does not expire."
    )
    # Periods are whole months from the plan's start, so 31 January is followed by 28 February
    # and then by 31 March.
    plan_started_at = models.DateTimeField(default=timezone.now)
    period_index = models.PositiveIntegerField(default=0)
    translate_used = models.PositiveIntegerField(default=0)
    grammar_used = models.PositiveIntegerField(default=0)
    rewrite_used = models.PositiveIntegerField(default=0)
    ask_used = models.PositiveIntegerField(default=0)
    # The requests that wait for the model, as {request id: {"feature", "expires_at"}}.
    reservations = models.JSONField(default=dict, editable=False)

    class Meta:
        verbose_name = "plan and usage"
        verbose_name_plural = "plans and usage"

    def __str__(self) -> str:
        return str(self.user)

    @property
    def period_start(self) -> datetime:
        return self.plan_started_at + relativedelta(months=self.period_index)

    @property
    def resets_at(self) -> datetime:
        return self.plan_started_at + relativedelta(months=self.period_index + 1)

    @property
    def limits(self) -> dict[str, int]:
        if self.plan == Plan.FREE:
            return dict.fromkeys(Feature.values, settings.FREE_AI_LIMIT)
        return settings.PRO_AI_LIMITS

    def get_used(self, feature: str) -> int:
        return int(getattr(self, f"{feature}_used"))

    def set_used(self, feature: str, used_count: int) -> None:
        setattr(self, f"{feature}_used", used_count)

    def get_remaining(self, feature: str) -> int:
        return max(0, self.limits[feature] - self.get_used(feature))

    def start_plan(self, plan: str, *, started_at: datetime, expires_at: datetime | None) -> None:
        self.plan = plan
        self.plan_started_at = started_at
        self.plan_expires_at = None if plan == Plan.FREE else expires_at
        self._start_period(0)

    def advance_to(self, now: datetime) -> None:
        """Applies expired reservations, a lapsed plan and elapsed periods, without saving."""
        self.reservations = {
            request_id: entry
            for request_id, entry in self.reservations.items()
            if entry["expires_at"] > now.timestamp()
        }
        if self.plan_expires_at is not None and self.plan_expires_at <= now:
            self.start_plan(Plan.FREE, started_at=self.plan_expires_at, expires_at=None)
        while self.resets_at <= now:
            self._start_period(self.period_index + 1)

    def _start_period(self, period_index: int) -> None:
        self.period_index = period_index
        for feature in Feature.values:
            self.set_used(feature, 0)
