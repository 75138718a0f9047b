"""Quota accounting: reserve before the model call, then commit or release.

Reservations keep concurrent requests within the limit. They expire, so those of a killed worker
return by themselves. Only a reservation that is still in the row can be committed, so the limit
also holds when the workers' clocks differ.
"""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from keyglot.accounts.models import User
from keyglot.core.errors import ApiError, ErrorCode
from keyglot.live.notifications import notify_on_commit
from keyglot.usage.models import Quota

RESERVATION_LIFETIME_SECONDS = 30
# Each AI request runs this twice, and compiling a QuerySet takes more CPU time than running it.
# A prepared `SELECT *` would fail after a migration adds a column.
QUOTA_COLUMNS = ", ".join(str(field.column) for field in Quota._meta.concrete_fields)
LOCK_QUOTA_SQL = f"SELECT {QUOTA_COLUMNS} FROM usage_quota WHERE user_id = %s FOR UPDATE"


def get_quota(user: User) -> Quota:
    return _read_current_quota(Quota.objects.filter(pk=user.pk), user)


def lock_quota(user: User) -> Quota:
    """Returns the quota, locked until the enclosing transaction ends."""
    return _read_current_quota(Quota.objects.raw(LOCK_QUOTA_SQL, [user.pk]), user)


@transaction.atomic
def reserve_request(*, request_id: UUID, user: User, feature: str) -> None:
    quota = lock_quota(user)
    reserved_count = sum(entry["feature"] == feature for entry in quota.reservations.values())
    if reserved_count >= quota.get_remaining(feature):
        raise ApiError(ErrorCode.QUOTA_EXCEEDED)
    expires_at = timezone.now().timestamp() + RESERVATION_LIFETIME_SECONDS
    quota.reservations[str(request_id)] = {"feature": feature, "expires_at": expires_at}
    quota.save(update_fields=["reservations"])


@transaction.atomic
def commit_request(*, request_id: UUID, user: User, feature: str) -> Quota:
    """Counts the request in the current period, unless its reservation has expired."""
    quota = lock_quota(user)
    if not quota.reservations.pop(str(request_id), None):
        raise ApiError(ErrorCode.MODEL_TIMEOUT)
    # The plan can have lapsed or changed since the reservation.
    if quota.get_remaining(feature):
        quota.set_used(feature, quota.get_used(feature) + 1)
    quota.save()
    notify_on_commit(user.pk)
    return quota


@transaction.atomic
def release_request(*, request_id: UUID, user: User) -> None:
    quota = lock_quota(user)
    if quota.reservations.pop(str(request_id), None):
        quota.save(update_fields=["reservations"])


@transaction.atomic
def refund_request(*, user: User, feature: str) -> None:
    """Undoes `commit_request` for a result that was not sent."""
    quota = lock_quota(user)
    quota.set_used(feature, max(0, quota.get_used(feature) - 1))
    quota.save()
    notify_on_commit(user.pk)


def _read_current_quota(query: Iterable[Quota], user: User) -> Quota:
    quota = next(iter(query), None)
    if quota is None:
        # The account was deleted during the request.
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    quota.user = user
    quota.advance_to(timezone.now())
    return quota
