import pytest

from testing.api_client import EMAIL, get_wrong_code, read_mailed_code

NEW_PASSWORD = "amber-lantern-52"
UNKNOWN_EMAIL = "nobody@example.org"


def request_reset(api, email=EMAIL):
    return api.post("/auth/password-reset", {"email": email})


def confirm_reset(api, code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return api.post("/auth/password-reset/confirm", body)


@pytest.fixture
def code(api, free_client):
    request_reset(api)
    return read_mailed_code()


def test_reset_sets_the_new_password(api, code):
    confirm_reset(api, code)

    assert api.sign_in(password=NEW_PASSWORD).get("/account").status_code == 200


def test_reset_revokes_existing_sessions(api, free_client, code):
    confirm_reset(api, code)

    assert free_client.get("/account").status_code == 401


def test_a_reset_code_works_once(api, code):
    confirm_reset(api, code)

    assert confirm_reset(api, code).status_code == 400


def test_a_weak_password_does_not_use_up_the_code(api, code):
    confirm_reset(api, code, password="short")

    assert confirm_reset(api, code).status_code == 200


def test_a_second_request_during_the_cooldown_keeps_the_first_code(api, code):
    request_reset(api)

    assert confirm_reset(api, code).status_code == 200


def test_an_unknown_address_gets_a_success_and_no_mail(api, mailoutbox):
    response = request_reset(api, UNKNOWN_EMAIL)

    assert (response.status_code, mailoutbox) == (204, [])


def test_a_wrong_code_does_not_reveal_whether_the_address_exists(api, code):
    request_reset(api, UNKNOWN_EMAIL)

    known_response = confirm_reset(api, get_wrong_code(code))
    unknown_response = confirm_reset(api, code, email=UNKNOWN_EMAIL)

    assert known_response.json() == unknown_response.json()


def test_a_verification_code_does_not_reset_the_password(api):
    api.sign_up()

    assert confirm_reset(api, read_mailed_code()).status_code == 400


def test_reset_takes_an_unverified_account_over_from_a_stranger(api):
    stranger = api.sign_up()
    request_reset(api)

    response = confirm_reset(api, read_mailed_code())

    assert response.json()["account"]["verified"] is True
    assert stranger.get("/account").status_code == 401
