"""Quota accounting: reserve before the model call, then commit or release.

Reservations keep concurrent requests within the limit. They expire by the database's clock, so
those of a killed worker return by themselves.
"""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Now
from django.utils import timezone

from keyglot.accounts.models import User
from keyglot.core.errors import ApiError, ErrorCode
from keyglot.usage.models import Quota, Reservation

RESERVATION_LIFETIME = timedelta(seconds=30)


def get_quota(user: User) -> Quota:
    return _read_current_quota(Quota.objects.all(), user)


def lock_quota(user: User) -> Quota:
    """Returns the quota, locked until the enclosing transaction ends."""
    return _read_current_quota(Quota.objects.select_for_update(), user)


@transaction.atomic
def reserve_request(*, reservation_id: UUID, user: User, feature: str) -> None:
    quota = lock_quota(user)
    reservations = Reservation.objects.filter(quota=quota, feature=feature, expires_at__gt=Now())
    if reservations.count() >= quota.get_remaining(feature):
        raise ApiError(ErrorCode.QUOTA_EXCEEDED)
    Reservation.objects.create(
        id=reservation_id, quota=quota, feature=feature, expires_at=Now() + RESERVATION_LIFETIME
    )


@transaction.atomic
def commit_request(*, reservation_id: UUID, user: User, feature: str) -> Quota:
    """Counts the request in the current period, unless its reservation has expired."""
    quota = lock_quota(user)
    deleted_count, _ = Reservation.objects.filter(pk=reservation_id, expires_at__gt=Now()).delete()
    if not deleted_count:
        raise ApiError(ErrorCode.MODEL_TIMEOUT)
    # The plan can have lapsed or changed since the reservation.
    quota.set_used(feature, min(quota.get_used(feature) + 1, quota.limits[feature]))
    quota.save()
    return quota


def release_request(reservation_id: UUID) -> None:
    Reservation.objects.filter(pk=reservation_id).delete()


def _read_current_quota(quotas: QuerySet[Quota], user: User) -> Quota:
    try:
        quota = quotas.get(pk=user.pk)
    except Quota.DoesNotExist:
        # The account was deleted during the request.
        raise ApiError(ErrorCode.UNAUTHENTICATED) from None
    quota.user = user
    quota.advance_to(timezone.now())
    return quota
