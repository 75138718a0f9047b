from datetime import datetime
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.views.main import ChangeList
from django.db.models import Case, QuerySet, Value, When
from django.http import HttpRequest
from django.utils import timezone
from django.utils.formats import localize

from keyglot.live.notifications import notify_on_commit
from keyglot.usage.models import Feature, Plan, Quota
from keyglot.usage.quotas import lock_quota

USED_FIELDS = tuple(f"{feature}_used" for feature in Feature.values)
OWN_URL_NAMES = ("usage_quota_change", "usage_quota_delete")


class CurrentPlanFilter(admin.SimpleListFilter):
    title = parameter_name = "plan"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, Any]]:
        return Plan.choices

    def queryset(self, request: HttpRequest, queryset: QuerySet[Quota]) -> QuerySet[Quota]:
        if self.value() is None:
            return queryset
        lapsed = When(plan_expires_at__lte=timezone.now(), then=Value(Plan.FREE))
        return queryset.alias(current_plan=Case(lapsed, default="plan")).filter(
            current_plan=self.value()
        )


class QuotaForm(forms.ModelForm[Quota]):
    def clean_plan_expires_at(self) -> datetime | None:
        expires_at: datetime | None = self.cleaned_data["plan_expires_at"]
        if expires_at and expires_at <= timezone.now():
            raise forms.ValidationError("Enter a time in the future. To end a plan, choose Free.")
        return expires_at


@admin.register(Quota)
class QuotaAdmin(admin.ModelAdmin[Quota]):
    """Grants plans. Its pages show the current period, which the stored row can be behind."""

    form = QuotaForm
    list_display = ("user", "is_verified", "plan", "plan_expires_at", "resets_at", *USED_FIELDS)
    list_filter = (CurrentPlanFilter,)
    ordering = ("user__email",)
    list_select_related = ("user",)
    search_fields = ("user__email",)
    fields = ("user", "plan", "plan_expires_at", "format_period", *USED_FIELDS)
    readonly_fields = ("user", "format_period", *USED_FIELDS)
    actions = None

    @admin.display(description="verified", boolean=True)
    def is_verified(self, quota: Quota) -> bool:
        return quota.user.is_verified

    @admin.display(description="current period (UTC)")
    def format_period(self, quota: Quota) -> str:
        return f"{localize(quota.period_start)} to {localize(quota.resets_at)}"

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Quota | None = None) -> bool:
        """Allows deletion only as part of deleting the account."""
        is_own_page = request.resolver_match and request.resolver_match.url_name in OWN_URL_NAMES
        return not is_own_page and super().has_delete_permission(request, obj)

    def get_changelist_instance(self, request: HttpRequest) -> ChangeList:
        changelist = super().get_changelist_instance(request)
        for quota in changelist.result_list:
            quota.advance_to(timezone.now())
        return changelist

    def get_object(
        self, request: HttpRequest, object_id: str, from_field: str | None = None
    ) -> Quota | None:
        quota = super().get_object(request, object_id, from_field)
        if quota:
            quota.advance_to(timezone.now())
        return quota

    def save_model(self, request: HttpRequest, obj: Quota, form: Any, change: bool) -> None:
        # Saving `obj` itself would overwrite the requests counted since it was read.
        quota = lock_quota(obj.user)
        if obj.plan != quota.plan:
            quota.start_plan(obj.plan, started_at=timezone.now(), expires_at=obj.plan_expires_at)
        elif obj.plan != Plan.FREE:
            quota.plan_expires_at = obj.plan_expires_at
        quota.save()
        notify_on_commit(quota.pk)
