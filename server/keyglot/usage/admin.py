from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils import timezone

from keyglot.live.notifications import notify_on_commit
from keyglot.usage.models import Feature, Plan, Quota
from keyglot.usage.quotas import lock_quota

USED_FIELDS = tuple(f"{feature}_used" for feature in Feature.values)
OWN_URL_NAMES = ("usage_quota_change", "usage_quota_delete")


@admin.register(Quota)
class QuotaAdmin(admin.ModelAdmin[Quota]):
    """Grants plans. The list shows the stored row; the form shows the current period."""

    list_display = ("user", "plan", "plan_expires_at", "period_start", *USED_FIELDS)
    list_filter = ("plan",)
    list_select_related = ("user",)
    search_fields = ("user__email",)
    fields = ("user", "plan", "plan_expires_at", "period_start", "resets_at", *USED_FIELDS)
    readonly_fields = ("user", "period_start", "resets_at", *USED_FIELDS)
    actions = None

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Quota | None = None) -> bool:
        """Allows deletion only as part of deleting the account."""
        is_own_page = request.resolver_match and request.resolver_match.url_name in OWN_URL_NAMES
        return not is_own_page and super().has_delete_permission(request, obj)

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
