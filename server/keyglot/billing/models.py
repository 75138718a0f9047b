from django.conf import settings
from django.db import models

from keyglot.usage.models import Plan

PRODUCT_CHOICES = [(plan.value, plan.label) for plan in Plan if plan != Plan.FREE]


class Purchase(models.Model):
    """Binds a verified purchase token to one account."""

    token_hash = models.CharField(max_length=64, unique=True)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    product_id = models.CharField(max_length=16, choices=PRODUCT_CHOICES)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Purchase {self.pk}"


class RetainedUsage(models.Model):
    """The counts of a deleted account's purchase, kept until the end of their period.

    Otherwise deleting the account and restoring the purchase would reset the usage.
    """

    token_hash = models.CharField(primary_key=True, max_length=64)
    plan_started_at = models.DateTimeField()
    used_counts = models.JSONField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Usage until {self.expires_at}"
