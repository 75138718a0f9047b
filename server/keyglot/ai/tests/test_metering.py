import logging
from uuid import UUID

import pytest
import requests
from django.db import transaction

from keyglot.usage.models import Quota
from testing.api_client import TRANSLATION
from testing.inspection import dump_database
from testing.model_stub import build_content
from testing.processes import find_free_port, wait_until

MARKER = "zanzibarian"


def get_used_and_reserved():
    quota = Quota.objects.get()
    return quota.translate_used, len(quota.reservations)


def test_a_success_returns_the_output_and_the_remaining_quota(pro_client, model):
    result = pro_client.translate().json()

    assert UUID(result.pop("requestId"))
    assert result == {
        "output": "Hola, ¿qué tal?",
        "detectedLang": "en",
        "remaining": 2999,
        "limits": {"translate": 3000, "grammar": 1000, "rewrite": 1000, "ask": 500},
    }


@pytest.mark.parametrize("feature", ["translate", "grammar", "rewrite", "ask"])
def test_a_success_counts_for_its_feature_only(pro_client, model, feature):
    model.set_output("Hello there")

    pro_client.translate(feature=feature, tone="friendly")

    counts = {key: count for key, count in pro_client.get_usage().items() if count in (0, 1)}
    assert (counts[f"{feature}Used"], sum(counts.values())) == (1, 1)


def test_the_free_plan_gets_a_402_and_reaches_no_model(free_client, model):
    assert (free_client.translate().status_code, model.requests) == (402, [])


def test_a_request_at_the_limit_gets_a_402_and_is_not_counted(create_client, model):
    client = create_client(plan="proMonthly", translate_used=3000)

    assert client.translate().status_code == 402
    assert get_used_and_reserved() == (3000, 0)


def test_concurrent_requests_never_exceed_the_limit(create_client, model, executor):
    client = create_client(plan="proMonthly", translate_used=2990)

    statuses = executor.map(lambda _: client.translate().status_code, range(40))

    assert sorted(statuses) == [200] * 10 + [402] * 30
    assert get_used_and_reserved() == (3000, 0)


def test_waiting_requests_hold_no_database_connection(pro_client, model, executor, settings):
    request_count = 3 * settings.DATABASE_POOL_SIZE
    model.may_reply.clear()

    futures = [executor.submit(pro_client.translate) for _ in range(request_count)]
    wait_until(lambda: len(model.requests) == request_count, timeout_seconds=15)
    model.may_reply.set()

    assert {future.result().status_code for future in futures} == {200}


@pytest.mark.parametrize("model_status", [302, 400, 401, 402, 429, 500])
def test_a_model_error_is_a_503_and_is_not_counted(pro_client, model, model_status):
    model.set_response(model_status, {"error": "failed"})

    assert pro_client.translate().status_code == 503
    assert get_used_and_reserved() == (0, 0)


def test_an_unreachable_model_is_a_503(pro_client, model, settings):
    settings.AI_BASE_URL = f"http://127.0.0.1:{find_free_port()}/v1"

    assert pro_client.translate().status_code == 503


def test_an_unconfigured_model_is_a_503(pro_client, settings):
    settings.AI_BASE_URL = ""

    assert pro_client.translate().status_code == 503


@pytest.mark.parametrize(
    "reply",
    [
        {"content": build_content("Hola"), "finish_reason": "length"},
        {"content": build_content("Hola"), "finish_reason": "content_filter"},
        {"content": build_content("Hola"), "refusal": "I can't help with that."},
        {"content": None},
        {"content": build_content(TRANSLATION["text"], "en")},
    ],
    ids=["truncated", "filtered", "refused", "empty", "untranslated"],
)
def test_an_unusable_output_is_a_502_and_is_not_counted(pro_client, model, reply):
    model.set_content(**reply)

    assert pro_client.translate().status_code == 502
    assert get_used_and_reserved() == (0, 0)


@pytest.mark.parametrize("body", [{"choices": []}, {"error": "failed"}, "text"])
def test_a_response_that_is_no_chat_completion_is_a_502(pro_client, model, body):
    model.set_response(200, body)

    assert pro_client.translate().status_code == 502


def test_a_request_past_the_deadline_is_a_504_and_is_not_counted(pro_client, model, settings):
    settings.AI_DEADLINE_SECONDS = 0.2
    model.may_reply.clear()

    assert pro_client.translate().status_code == 504
    assert get_used_and_reserved() == (0, 0)


def test_a_disconnect_cancels_the_model_call_and_is_not_counted(pro_client, model):
    model.may_reply.clear()

    with pytest.raises(requests.Timeout):
        pro_client.post("/ai", TRANSLATION, timeout=2)
    wait_until(lambda: model.disconnect_count and not Quota.objects.get().reservations, 10)

    assert get_used_and_reserved() == (0, 0)


def test_a_disconnect_during_the_commit_is_not_counted(pro_client, model, executor):
    model.may_reply.clear()
    future = executor.submit(pro_client.post, "/ai", TRANSLATION, timeout=3)
    wait_until(lambda: model.requests)

    with transaction.atomic():
        # The row lock holds the commit until the client has timed out.
        Quota.objects.select_for_update().get()
        model.may_reply.set()
        assert isinstance(future.exception(), requests.Timeout)
        # The server handles the disconnect before it answers a later request.
        pro_client.get("/health")

    wait_until(lambda: get_used_and_reserved() == (0, 0), timeout_seconds=10)

    assert pro_client.get_usage()["translateUsed"] == 0


def test_deleting_the_account_during_a_request_is_a_401(pro_client, model, executor):
    model.may_reply.clear()
    future = executor.submit(pro_client.translate)
    wait_until(lambda: model.requests)

    pro_client.delete("/account")
    model.may_reply.set()

    assert future.result().status_code == 401


@pytest.mark.parametrize("feature", ["translate", "grammar", "rewrite", "ask"])
@pytest.mark.parametrize(
    ("status", "content"),
    [(200, build_content(f"{MARKER} output")), (200, f"{{{MARKER}"), (400, MARKER)],
    ids=["success", "malformed", "error"],
)
def test_message_text_is_in_no_log_or_table(pro_client, model, caplog, feature, status, content):
    caplog.set_level(logging.DEBUG)
    model.set_content(content)
    model.status = status

    pro_client.translate(feature=feature, text=f"{MARKER} input", tone="friendly")

    assert MARKER in str(model.requests)
    assert MARKER not in caplog.text + dump_database()
