from datetime import timedelta

import pytest

from keyglot.billing.models import RetainedUsage
from keyglot.core.tasks import purge_expired_rows
from keyglot.usage.models import Quota
from testing.inspection import dump_database

pytestmark = pytest.mark.usefixtures("purchase_verifier")


def redeem(client, token="monthly-token", product_id="proMonthly"):
    return client.post("/billing/purchases", {"productId": product_id, "purchaseToken": token})


def test_a_purchase_sets_the_plan_and_resets_the_usage(create_client):
    state = redeem(create_client(ask_used=3)).json()

    assert (state["account"]["plan"], state["usage"]["askUsed"]) == ("proMonthly", 0)


@pytest.mark.parametrize("token", ["forged-token", "expired-token"])
def test_a_token_that_the_verifier_does_not_accept_grants_nothing(free_client, token):
    response = redeem(free_client, token)

    assert response.json()["code"] == "invalid_purchase"
    assert free_client.get_usage()["plan"] == "free"


def test_purchases_are_refused_without_a_verifier(free_client, settings):
    settings.PURCHASE_VERIFIER = ""

    assert redeem(free_client).json()["code"] == "billing_unavailable"


def test_an_unverified_account_cannot_redeem_a_purchase(create_client):
    assert redeem(create_client(is_verified=False)).status_code == 403


def test_replaying_a_token_keeps_the_usage(free_client):
    redeem(free_client)
    Quota.objects.update(ask_used=9)

    assert redeem(free_client).json()["usage"]["askUsed"] == 9


def test_replaying_the_token_of_an_earlier_plan_changes_nothing(free_client):
    redeem(free_client)
    redeem(free_client, "annual-token", "proAnnual")
    Quota.objects.update(ask_used=9)

    usage = redeem(free_client).json()["usage"]

    assert (usage["plan"], usage["askUsed"]) == ("proAnnual", 9)


def test_a_renewal_extends_the_plan(free_client, clock):
    first_end = redeem(free_client).json()["account"]["periodEnd"]
    clock.shift(timedelta(days=20))

    account = redeem(free_client.refresh_session()).json()["account"]

    assert account["periodEnd"] > first_end


def test_a_renewal_restores_a_lapsed_plan(free_client, clock):
    redeem(free_client)
    clock.shift(timedelta(days=40))

    assert redeem(free_client.refresh_session()).json()["account"]["plan"] == "proMonthly"


@pytest.fixture
def deleted_accounts_usage(free_client):
    """Redeems the annual token, uses some of its quota and deletes the account."""
    redeem(free_client, "annual-token", "proAnnual")
    Quota.objects.update(ask_used=9)
    usage = free_client.get_usage()
    free_client.delete("/account")
    return usage


def test_restoring_after_account_deletion_keeps_the_usage(deleted_accounts_usage, create_client):
    state = redeem(create_client(), "annual-token", "proAnnual").json()

    assert state["usage"] == deleted_accounts_usage


@pytest.mark.usefixtures("deleted_accounts_usage")
def test_restoring_in_a_later_period_starts_from_zero(create_client, clock):
    clock.shift(timedelta(days=32))

    state = redeem(create_client(), "annual-token", "proAnnual").json()

    assert state["usage"]["askUsed"] == 0


@pytest.mark.usefixtures("deleted_accounts_usage")
def test_a_deleted_accounts_usage_is_purged_after_its_period(clock):
    clock.shift(timedelta(days=32))

    purge_expired_rows()

    assert not RetainedUsage.objects.exists()


def test_a_token_binds_to_one_account_under_concurrency(create_client, executor):
    clients = [create_client(f"user{index}@example.org") for index in range(4)]

    statuses = executor.map(lambda client: redeem(client).status_code, clients)

    assert sorted(statuses) == [200, 409, 409, 409]


def test_the_token_is_not_stored(free_client):
    redeem(free_client).raise_for_status()

    assert "monthly-token" not in dump_database()
