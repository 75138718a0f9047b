from datetime import timedelta
from uuid import uuid4

import pytest

from keyglot.accounts.models import User
from keyglot.core.errors import ApiError
from keyglot.usage.models import Quota
from keyglot.usage.quotas import (
    RESERVATION_LIFETIME_SECONDS,
    commit_request,
    get_quota,
    reserve_request,
)
from testing.api_client import EMAIL

PAST_EXPIRY = timedelta(seconds=RESERVATION_LIFETIME_SECONDS + 1)


@pytest.fixture
def user(settings):
    settings.FREE_AI_LIMIT = 1
    return User.objects.create_user(EMAIL, None)


def reserve(user, feature="ask"):
    reservation = {"request_id": uuid4(), "user": user, "feature": feature}
    reserve_request(**reservation)
    return reservation


def test_a_reservation_holds_the_last_request(user):
    reserve(user)

    with pytest.raises(ApiError, match="quota_exceeded"):
        reserve(user)


def test_a_reservation_does_not_hold_another_features_quota(user):
    reserve(user, "ask")

    assert commit_request(**reserve(user, "grammar")).grammar_used == 1


def test_a_killed_workers_reservation_returns_at_expiry(user, clock):
    reserve(user)
    clock.shift(PAST_EXPIRY)

    assert commit_request(**reserve(user)).ask_used == 1


def test_an_expired_reservation_cannot_be_committed(user, clock):
    reservation = reserve(user)
    clock.shift(PAST_EXPIRY)

    with pytest.raises(ApiError, match="model_timeout"):
        commit_request(**reservation)


def test_a_request_that_spans_a_reset_counts_in_the_new_period(user, settings, clock):
    settings.FREE_AI_LIMIT = 5
    Quota.objects.update(ask_used=4)
    clock.move_to(get_quota(user).resets_at - timedelta(seconds=5))
    reservation = reserve(user)
    clock.shift(timedelta(seconds=10))

    assert commit_request(**reservation).ask_used == 1
