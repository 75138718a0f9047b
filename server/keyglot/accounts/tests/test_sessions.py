from datetime import timedelta

import pytest

from keyglot.accounts.models import User
from testing.api_client import EMAIL, ApiClient
from testing.inspection import dump_database


def refresh(client):
    return client.post("/auth/refresh", {"refresh": client.refresh})


def get_token_statuses(client):
    return client.get("/account").status_code, refresh(client).status_code


def test_an_expired_access_token_is_a_401(free_client, clock):
    clock.shift(timedelta(hours=1))

    assert free_client.get("/account").json()["code"] == "unauthenticated"


def test_refreshing_keeps_a_user_signed_in_beyond_the_first_tokens_lifetime(free_client, clock):
    clock.shift(timedelta(days=300))
    client = free_client.refresh_session()
    clock.shift(timedelta(days=300))

    assert client.refresh_session().get("/account").status_code == 200


def test_a_refresh_token_still_works_after_a_lost_response(free_client):
    refresh(free_client)

    assert refresh(free_client).status_code == 200


@pytest.mark.parametrize("token", ["nonsense", "a.b.c", "é"])
def test_a_malformed_refresh_token_is_a_401(api, token):
    assert api.post("/auth/refresh", {"refresh": token}).status_code == 401


def test_one_kind_of_token_does_not_pass_for_the_other(free_client):
    client = ApiClient(free_client.url, access=free_client.refresh, refresh=free_client.access)

    assert get_token_statuses(client) == (401, 401)


def test_sign_out_revokes_earlier_tokens_of_the_session(free_client):
    client = free_client.refresh_session()

    client.post("/auth/signout", {"refresh": client.refresh})

    assert get_token_statuses(free_client) == (401, 401)


def test_sign_out_leaves_other_devices_signed_in(api, free_client):
    other_device = api.sign_in()

    free_client.post("/auth/signout", {"refresh": free_client.refresh})

    assert get_token_statuses(other_device) == (200, 200)


def test_sign_out_succeeds_with_an_invalid_token(api):
    assert api.post("/auth/signout", {"refresh": "nonsense"}).status_code == 204


def test_deactivation_revokes_tokens(free_client):
    User.objects.update(is_active=False)

    assert get_token_statuses(free_client) == (401, 401)


def test_deletion_revokes_tokens(free_client):
    free_client.delete("/account")

    assert get_token_statuses(free_client) == (401, 401)


@pytest.mark.usefixtures("purchase_verifier")
@pytest.mark.parametrize("key", ["userId", "email"])
def test_deletion_leaves_no_row_about_the_account(free_client, key):
    account = free_client.get("/account").json()
    purchase = {"productId": "proMonthly", "purchaseToken": "monthly-token"}
    free_client.post("/billing/purchases", purchase)
    free_client.post("/auth/password-reset", {"email": EMAIL})

    free_client.delete("/account")

    assert account[key] not in dump_database()
