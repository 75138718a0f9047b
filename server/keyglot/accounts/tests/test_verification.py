from datetime import timedelta

import pytest

from keyglot.accounts.codes import CODE_LIFETIME, MAX_ATTEMPT_COUNT
from keyglot.accounts.models import EmailCode
from testing.api_client import get_wrong_code, read_mailed_code

PAST_COOLDOWN = timedelta(seconds=61)
ARABIC_INDIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


@pytest.fixture
def client(api):
    return api.sign_up()


def verify(client, code):
    return client.post("/auth/verify", {"code": code})


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: code,
        lambda code: f" {code[:3]} {code[3:]}\n",
        lambda code: f"{code[:3]}-{code[3:]}",
        lambda code: f"\u202a{code}\u202c",
        lambda code: code.translate(ARABIC_INDIC_DIGITS),
    ],
    ids=["plain", "spaces", "hyphen", "direction marks", "other digits"],
)
def test_the_mailed_code_verifies_the_account(client, format_code):
    response = verify(client, format_code(read_mailed_code()))

    assert response.json()["verified"] is True


def test_a_wrong_code_is_a_400_that_names_the_field(client):
    response = verify(client, get_wrong_code(read_mailed_code()))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["code"])


def test_the_code_is_not_stored_in_plain_text(client):
    assert read_mailed_code() not in EmailCode.objects.values_list().get()


def test_the_code_expires(client, clock):
    clock.shift(CODE_LIFETIME + timedelta(seconds=1))

    response = verify(client.refresh_session(), read_mailed_code())

    assert response.json()["code"] == "expired_code"


def test_parallel_guesses_get_no_more_than_the_attempt_limit(client, executor):
    wrong_code = get_wrong_code(read_mailed_code())

    codes = executor.map(lambda _: verify(client, wrong_code).json()["code"], range(20))

    assert list(codes).count("invalid_code") == MAX_ATTEMPT_COUNT


def test_the_right_code_is_refused_after_the_attempt_limit(client):
    EmailCode.objects.update(attempt_count=MAX_ATTEMPT_COUNT)

    assert verify(client, read_mailed_code()).json()["code"] == "expired_code"


def test_a_code_does_not_verify_another_account(api, client):
    api.sign_up("other@example.org")

    assert verify(client, read_mailed_code()).status_code == 400


def test_verification_can_be_repeated_after_a_lost_response(client):
    verify(client, read_mailed_code())

    assert verify(client, read_mailed_code()).status_code == 200


def test_resend_during_the_cooldown_says_how_long_to_wait(client):
    response = client.post("/auth/resend")

    assert response.status_code == 429
    assert 0 < response.json()["retryAfterSeconds"] <= 60


def test_resend_after_the_cooldown_mails_a_working_code(client, clock):
    EmailCode.objects.update(attempt_count=MAX_ATTEMPT_COUNT)
    clock.shift(PAST_COOLDOWN)

    client.post("/auth/resend")

    assert verify(client, read_mailed_code()).status_code == 200


def test_resend_invalidates_the_previous_code(client, clock):
    previous_code = read_mailed_code()
    clock.shift(PAST_COOLDOWN)

    client.post("/auth/resend")

    assert verify(client, previous_code).status_code == 400
