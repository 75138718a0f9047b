import pytest

from keyglot.accounts.models import User
from testing.api_client import EMAIL, PASSWORD, read_mailed_code

STRANGER_PASSWORD = "stranger-password-7"


def test_sign_up_returns_an_unverified_free_account(api):
    response = api.post("/auth/signup", {"email": EMAIL, "password": PASSWORD})

    assert response.status_code == 201
    assert response.json()["account"] == {
        "userId": str(User.objects.get().pk),
        "email": EMAIL,
        "verified": False,
        "plan": "free",
        "periodEnd": None,
    }


def test_sign_up_mails_a_code_to_the_address(api, mailoutbox):
    api.sign_up()

    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_an_address_matches_whatever_its_case_and_outer_spaces(api):
    api.sign_up(" Ana@Example.ORG ")

    client = api.sign_in("ANA@example.org\n")

    assert client.get("/account").json()["email"] == EMAIL


def test_an_address_loses_the_direction_marks_that_were_copied_with_it(api):
    client = api.sign_up(f"\u200f{EMAIL}\u200e")

    assert client.get("/account").json()["email"] == EMAIL


@pytest.mark.parametrize("email", ["ana", "ana @example.org", 5, f"ana@{'ü' * 62}.example"])
def test_an_address_that_cannot_be_mailed_is_refused(api, email):
    response = api.post("/auth/signup", {"email": email, "password": PASSWORD})

    assert response.json()["fields"] == {"email": ["Enter a valid email address."]}


@pytest.mark.parametrize("password", ["short", "password123", "8402751936", EMAIL])
def test_a_weak_password_is_refused_and_creates_no_account(api, password):
    response = api.post("/auth/signup", {"email": EMAIL, "password": password})

    assert list(response.json()["fields"]) == ["password"]
    assert not User.objects.exists()


def test_a_verified_address_cannot_sign_up_again(api, free_client):
    response = api.post("/auth/signup", {"email": EMAIL.upper(), "password": PASSWORD})

    assert (response.status_code, response.json()["code"]) == (400, "email_taken")


@pytest.mark.parametrize(
    "credentials",
    [
        {"email": EMAIL, "password": "wrong-password"},
        {"email": "nobody@example.org", "password": PASSWORD},
    ],
)
def test_wrong_credentials_are_a_400_that_does_not_say_which(api, free_client, credentials):
    response = api.post("/auth/signin", credentials)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_credentials")


def test_an_earlier_sign_up_by_a_stranger_does_not_block_the_owner(api):
    api.sign_up(password=STRANGER_PASSWORD)
    owner = api.sign_up()

    response = owner.post("/auth/verify", {"code": read_mailed_code()})

    assert response.json()["verified"] is True


def test_a_later_sign_up_by_a_stranger_does_not_block_the_owner(api):
    api.sign_up()
    code = read_mailed_code()
    api.sign_up(password=STRANGER_PASSWORD)

    response = api.sign_in().post("/auth/verify", {"code": code})

    assert response.json()["verified"] is True


def test_the_owners_verification_ends_a_strangers_session(api):
    stranger = api.sign_up(password=STRANGER_PASSWORD)
    owner = api.sign_up()

    owner.post("/auth/verify", {"code": read_mailed_code()})

    assert stranger.get("/account").status_code == 401


def test_a_strangers_password_does_not_open_the_owners_account(api):
    api.sign_up(password=STRANGER_PASSWORD)
    api.sign_up().post("/auth/verify", {"code": read_mailed_code()})

    response = api.post("/auth/signin", {"email": EMAIL, "password": STRANGER_PASSWORD})

    assert response.status_code == 400
