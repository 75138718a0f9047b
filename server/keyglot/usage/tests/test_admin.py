from datetime import timedelta

import pytest
import requests
from django.utils import timezone

from keyglot.accounts.models import User
from keyglot.usage.models import Plan
from testing.api_client import EMAIL, PASSWORD
from testing.inspection import dump_database

OPERATOR_EMAIL = "operator@example.org"


class AdminBrowser:
    def __init__(self, server_url):
        self.url = f"{server_url}/admin/"
        self.session = requests.Session()

    def get(self, path):
        return self.session.get(self.url + path)

    def submit(self, path, **fields):
        self.get(path)
        token = self.session.cookies["csrftoken"]
        return self.session.post(self.url + path, {**fields, "csrfmiddlewaretoken": token})

    def log_in(self, email=OPERATOR_EMAIL, password=PASSWORD):
        return self.submit("login/?next=/admin/", username=email, password=password)


@pytest.fixture
def browser(server_url):
    User.objects.create_superuser(OPERATOR_EMAIL, PASSWORD)
    admin_browser = AdminBrowser(server_url)
    admin_browser.log_in()
    return admin_browser


def get_user_id():
    return User.objects.get(email=EMAIL).pk


@pytest.mark.parametrize(
    "path", ["accounts/user/", "accounts/user/{}/change/", "usage/quota/", "usage/quota/{}/change/"]
)
def test_admin_pages_show_the_account(browser, free_client, path):
    assert EMAIL in browser.get(path.format(get_user_id())).text


def test_an_accounts_page_links_to_its_plan(browser, pro_client):
    page = browser.get(f"accounts/user/{get_user_id()}/change/")

    assert f'/usage/quota/{get_user_id()}/change/">Pro monthly</a>' in page.text


def test_granting_a_plan_starts_a_new_period(browser, create_client):
    client = create_client(ask_used=3)

    browser.submit(f"usage/quota/{get_user_id()}/change/", plan="proAnnual")

    usage = client.get_usage()
    assert (usage["plan"], usage["askUsed"]) == ("proAnnual", 0)


def test_extending_a_plan_keeps_the_usage(browser, create_client):
    client = create_client(plan=Plan.PRO_ANNUAL, ask_used=3)
    expiry = {"plan_expires_at_0": "2099-01-01", "plan_expires_at_1": "00:00"}

    browser.submit(f"usage/quota/{get_user_id()}/change/", plan="proAnnual", **expiry)

    assert client.get("/account").json()["periodEnd"] == "2099-01-01T00:00:00Z"
    assert client.get_usage()["askUsed"] == 3


def test_an_operator_can_delete_an_account(browser, free_client):
    browser.submit(f"accounts/user/{get_user_id()}/delete/", post="yes")

    assert free_client.get("/account").status_code == 401


def test_a_quota_cannot_be_deleted_without_its_account(browser, free_client):
    assert browser.get(f"usage/quota/{get_user_id()}/delete/").status_code == 403


def test_an_app_user_cannot_log_in_to_the_admin(server_url, free_client):
    assert "/admin/login/" in AdminBrowser(server_url).log_in(EMAIL).url


def test_admin_logins_are_rate_limited(server_url, browser, settings):
    settings.RATE_LIMITS = {"signin_email": (1, timedelta(minutes=1))}

    assert "Too many requests" in AdminBrowser(server_url).log_in().text


def test_deleting_an_account_removes_its_address_from_the_admins_history(browser, free_client):
    browser.submit(f"usage/quota/{get_user_id()}/change/", plan="proAnnual")

    free_client.delete("/account")

    assert EMAIL not in dump_database()


def test_the_list_shows_a_lapsed_plan_as_free(browser, create_client):
    create_client(plan=Plan.PRO_ANNUAL, plan_expires_at=timezone.now())

    assert '<td class="field-plan">Free</td>' in browser.get(f"usage/quota/?q={EMAIL}").text


@pytest.mark.parametrize(("plan", "is_listed"), [("free", True), ("proAnnual", False)])
def test_the_plan_filter_treats_a_lapsed_plan_as_free(browser, create_client, plan, is_listed):
    create_client(plan=Plan.PRO_ANNUAL, plan_expires_at=timezone.now())

    assert (EMAIL in browser.get(f"usage/quota/?plan={plan}&_facets=True").text) is is_listed


def test_a_grant_that_has_already_expired_is_refused(browser, free_client):
    expiry = {"plan_expires_at_0": "2020-01-01", "plan_expires_at_1": "00:00"}

    page = browser.submit(f"usage/quota/{get_user_id()}/change/", plan="proAnnual", **expiry)

    assert "Enter a time in the future" in page.text


def test_the_admin_opens_without_a_trailing_slash(api):
    assert "/admin/login/" in api.get("/admin").url
