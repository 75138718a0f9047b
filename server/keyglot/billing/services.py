import hashlib
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from keyglot.accounts.models import User
from keyglot.billing.models import Purchase, RetainedUsage
from keyglot.core.errors import ApiError, ErrorCode
from keyglot.live.notifications import notify_on_commit
from keyglot.usage.models import Feature, Plan, Quota
from keyglot.usage.quotas import lock_quota


class PurchaseVerifier(Protocol):
    """The function that settings.PURCHASE_VERIFIER names."""

    def __call__(self, *, product_id: str, purchase_token: str) -> datetime | None:
        """Returns when the subscription expires, or None unless the token is for this product."""


def redeem_purchase(*, user: User, product_id: str, purchase_token: str) -> Quota:
    """A new token starts its plan and a new period. A known one keeps the usage."""
    expires_at = _verify_purchase(product_id=product_id, purchase_token=purchase_token)
    with transaction.atomic():
        quota = lock_quota(user)
        purchase, is_new = Purchase.objects.get_or_create(
            token_hash=hashlib.sha256(purchase_token.encode()).hexdigest(),
            defaults={"user": user, "product_id": product_id},
        )
        if purchase.user_id != user.pk:
            raise ApiError(ErrorCode.PURCHASE_IN_USE)
        if is_new:
            quota.start_plan(product_id, started_at=timezone.now(), expires_at=expires_at)
            _resume_retained_usage(quota, purchase.token_hash)
        elif _outlasts_current_plan(expires_at, quota):
            quota.plan = product_id
            quota.plan_expires_at = expires_at
        quota.save()
        notify_on_commit(user.pk)
    return quota


def retain_purchase_usage(user: User) -> None:
    """Call it in the transaction that deletes the account."""
    quota = lock_quota(user)
    used_counts = {feature: quota.get_used(feature) for feature in Feature.values}
    if quota.plan == Plan.FREE or not any(used_counts.values()):
        return
    for purchase in Purchase.objects.filter(user=user):
        RetainedUsage(
            token_hash=purchase.token_hash,
            plan_started_at=quota.plan_started_at,
            used_counts=used_counts,
            expires_at=quota.resets_at,
        ).save()


def _resume_retained_usage(quota: Quota, token_hash: str) -> None:
    now = timezone.now()
    retained_usage = RetainedUsage.objects.filter(pk=token_hash, expires_at__gt=now).first()
    if retained_usage is None:
        return
    quota.plan_started_at = retained_usage.plan_started_at
    quota.advance_to(now)
    for feature, used_count in retained_usage.used_counts.items():
        quota.set_used(feature, used_count)
    retained_usage.delete()


def _verify_purchase(*, product_id: str, purchase_token: str) -> datetime:
    if not settings.PURCHASE_VERIFIER:
        raise ApiError(ErrorCode.BILLING_UNAVAILABLE)
    verify: PurchaseVerifier = import_string(settings.PURCHASE_VERIFIER)
    expires_at = verify(product_id=product_id, purchase_token=purchase_token)
    if expires_at is None or expires_at <= timezone.now():
        raise ApiError(ErrorCode.INVALID_PURCHASE)
    return expires_at


def _outlasts_current_plan(expires_at: datetime, quota: Quota) -> bool:
    if quota.plan == Plan.FREE:
        return True
    return quota.plan_expires_at is not None and expires_at > quota.plan_expires_at
