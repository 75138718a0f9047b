from datetime import timedelta

import pytest

from keyglot.accounts.models import EmailCode, LoginSession
from keyglot.core.models import RateLimitCounter
from keyglot.core.tasks import purge_expired_rows

MODELS = [EmailCode, LoginSession, RateLimitCounter]


@pytest.mark.parametrize("model_class", MODELS)
def test_expired_rows_are_purged(api, clock, model_class):
    api.sign_up()
    clock.shift(timedelta(days=366))

    purge_expired_rows()

    assert not model_class.objects.exists()


@pytest.mark.parametrize("model_class", MODELS)
def test_current_rows_are_kept(api, model_class):
    api.sign_up()

    purge_expired_rows()

    assert model_class.objects.exists()


def test_unsent_mail_is_kept_through_a_long_outage(api, clock):
    api.sign_up()
    EmailCode.objects.update(sent_at=None)
    clock.shift(timedelta(days=2))

    purge_expired_rows()

    assert EmailCode.objects.exists()
