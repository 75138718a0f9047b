from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from keyglot.usage.models import Plan, Quota


def parse_date(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


@pytest.mark.parametrize(
    ("plan_start", "now", "expected_start", "expected_reset"),
    [
        ("2027-01-15", "2027-02-14T23:59:59", "2027-01-15", "2027-02-15"),
        ("2027-01-15", "2027-02-15", "2027-02-15", "2027-03-15"),
        ("2027-01-31", "2027-02-01", "2027-01-31", "2027-02-28"),
        ("2028-01-31", "2028-02-01", "2028-01-31", "2028-02-29"),
        ("2027-01-31", "2027-03-01", "2027-02-28", "2027-03-31"),
        ("2027-01-31", "2029-01-01", "2028-12-31", "2029-01-31"),
    ],
)
def test_periods_are_whole_months_from_the_plans_start(
    plan_start, now, expected_start, expected_reset
):
    quota = Quota(plan_started_at=parse_date(plan_start))

    quota.advance_to(parse_date(now))

    assert quota.period_start == parse_date(expected_start)
    assert quota.resets_at == parse_date(expected_reset)


def test_usage_reports_the_counts_and_the_pro_limits(create_client):
    started_at = timezone.now()
    client = create_client(plan=Plan.PRO_ANNUAL, plan_started_at=started_at, ask_used=7)

    usage = client.get_usage()

    assert (usage["plan"], usage["askUsed"], usage["grammarUsed"]) == ("proAnnual", 7, 0)
    assert usage["limits"] == {"translate": 3000, "grammar": 1000, "rewrite": 1000, "ask": 500}


def test_a_new_period_resets_the_counts(create_client):
    started_at = timezone.now() - timedelta(days=32)
    client = create_client(plan=Plan.PRO_ANNUAL, plan_started_at=started_at, translate_used=3000)

    assert client.get_usage()["translateUsed"] == 0


def test_a_lapsed_plan_returns_to_free(create_client):
    client = create_client(plan=Plan.PRO_MONTHLY, plan_expires_at=timezone.now())

    account = client.get("/account").json()

    assert (account["plan"], account["periodEnd"]) == ("free", None)


def test_an_operator_can_raise_the_free_limit(free_client, model, settings):
    settings.FREE_AI_LIMIT = 10

    assert free_client.translate().json()["remaining"] == 9
