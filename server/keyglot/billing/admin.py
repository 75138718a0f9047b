from django.contrib import admin
from django.http import HttpRequest

from keyglot.billing.models import Purchase


@admin.register(Purchase)
class PurchaseAdmin(admin.ModelAdmin[Purchase]):
    """Deleting a purchase lets another account restore it."""

    list_display = fields = readonly_fields = ("user", "product_id", "created_at")
    list_select_related = ("user",)
    search_fields = ("user__email",)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
