from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from keyglot.accounts.models import User, normalize_email
from keyglot.accounts.services import delete_account
from keyglot.core.errors import ApiError
from keyglot.core.rate_limits import enforce_rate_limit
from keyglot.live.notifications import notify_on_commit
from keyglot.usage.quotas import get_quota


class RateLimitedLoginForm(AdminAuthenticationForm):
    """Shares the API's limit on password attempts for an address."""

    def clean(self) -> dict[str, Any]:
        email = normalize_email(self.cleaned_data.get("username", ""))
        try:
            enforce_rate_limit("signin_email", email)
        except ApiError as error:
            raise forms.ValidationError(error.message) from None
        return super().clean()


admin.site.login_form = RateLimitedLoginForm
admin.site.site_header = admin.site.site_title = "Keyglot administration"
admin.site.site_url = None


@admin.register(User)
class UserAdmin(admin.ModelAdmin[User]):
    list_display = ("email", "is_verified", "is_active", "is_staff", "created_at")
    list_filter = ("is_verified", "is_active", "is_staff")
    search_fields = ("email",)
    ordering = ("-created_at",)
    readonly_fields = ("id", "email", "is_verified", "created_at", "link_to_quota")
    fields = (*readonly_fields, "is_active", "is_staff", "is_superuser", "groups")
    filter_horizontal = ("groups",)

    @admin.display(description="plan and usage")
    def link_to_quota(self, user: User) -> str:
        url = reverse("admin:usage_quota_change", args=[user.pk])
        return format_html('<a href="{}">{}</a>', url, get_quota(user).get_plan_display())

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        notify_on_commit(obj.pk)

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            delete_account(user)
