from datetime import timedelta

import pytest
from django.utils import timezone

from keyglot.core.models import RateLimitCounter
from keyglot.core.rate_limits import get_client_network
from testing.api_client import EMAIL


@pytest.fixture
def set_limit(settings):
    def set_scope_limit(scope, request_count):
        settings.RATE_LIMITS = {**settings.RATE_LIMITS, scope: (request_count, timedelta(hours=1))}

    return set_scope_limit


def sign_in(api, email=EMAIL, forwarded_for="203.0.113.1"):
    body = {"email": email, "password": "wrong-password"}
    return api.post("/auth/signin", body, headers={"X-Forwarded-For": forwarded_for})


def test_concurrent_requests_are_admitted_up_to_the_limit_exactly(api, set_limit, executor):
    set_limit("signin_email", 5)

    statuses = executor.map(lambda _: sign_in(api).status_code, range(25))

    assert sorted(statuses) == [400] * 5 + [429] * 20


def test_a_forwarded_for_header_does_not_bypass_the_limit(api, set_limit):
    set_limit("signin_ip", 1)
    sign_in(api, "first@example.org", forwarded_for="203.0.113.1")

    assert sign_in(api, "second@example.org", forwarded_for="203.0.113.2").status_code == 429


def test_a_refusal_says_when_to_retry(api, set_limit):
    set_limit("signin_email", 0)

    response = sign_in(api)

    assert response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) == 3600


def test_the_count_restarts_after_the_window(api, set_limit):
    set_limit("signin_email", 1)
    sign_in(api)
    RateLimitCounter.objects.update(expires_at=timezone.now() - timedelta(minutes=1))

    assert sign_in(api).status_code == 400


def test_ai_requests_are_limited_for_each_account(pro_client, create_client, model, set_limit):
    set_limit("ai_account", 1)
    other_client = create_client("other@example.org", plan="proMonthly")

    statuses = [client.translate().status_code for client in (pro_client, pro_client, other_client)]

    assert statuses == [200, 429, 200]


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_network"),
    [
        (0, "203.0.113.1", "127.0.0.1"),
        (1, "198.51.100.9, 203.0.113.1", "203.0.113.1"),
        (2, "198.51.100.9, 203.0.113.1, 192.0.2.2", "203.0.113.1"),
        (1, "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        (1, "::ffff:203.0.113.1", "203.0.113.1"),
        (1, "", "127.0.0.1"),
    ],
)
def test_the_client_is_the_hop_before_the_trusted_proxies(
    rf, settings, proxy_count, forwarded_for, expected_network
):
    settings.TRUSTED_PROXY_COUNT = proxy_count
    request = rf.get("/", headers={"X-Forwarded-For": forwarded_for})

    assert get_client_network(request) == expected_network
