from django.db import transaction
from django.utils import timezone

from keyglot.accounts.models import User
from keyglot.usage.models import Feature, Plan
from keyglot.usage.quotas import lock_quota
from keyglot_dev.purchases import compute_expiry


@transaction.atomic
def seed_account(
    *,
    email: str,
    password: str,
    plan: str = Plan.FREE,
    verified: bool = True,
    used: dict[str, int] | None = None,
) -> None:
    """Creates the login, or resets an existing one to this state and keeps its sessions."""
    user = User.objects.filter_by_email(email).first() or User.objects.create_user(email, None)
    user.set_password(password)
    user.is_verified = verified
    user.save()

    quota = lock_quota(user)
    quota.start_plan(Plan(plan), started_at=timezone.now(), expires_at=compute_expiry(plan))
    for feature, used_count in (used or {}).items():
        quota.set_used(Feature(feature), used_count)
    quota.save()
