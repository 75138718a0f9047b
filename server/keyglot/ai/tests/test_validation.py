import json

import pytest

from testing.api_client import TRANSLATION


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"text": "a" * 4001}, "text"),
        ({"text": " \n\u3000"}, "text"),
        ({"text": "\u200b"}, "text"),
        ({"text": "a\0b"}, "text"),
        ({"text": "a\ud83d"}, "text"),
        ({"targetLang": "xx"}, "targetLang"),
        ({"targetLang": "\ud83d"}, "targetLang"),
        ({"targetLang": None}, "targetLang"),
        ({"targetLang": ""}, "targetLang"),
        ({"sourceLang": "auto"}, "sourceLang"),
        ({"feature": "summarize"}, "feature"),
        ({"feature": "rewrite"}, "tone"),
        ({"strength": 4}, "strength"),
        ({"formality": "rude"}, "formality"),
    ],
)
def test_invalid_input_names_its_field_and_reaches_no_model(
    pro_client, model, fields, expected_field
):
    response = pro_client.translate(**fields)

    assert (response.status_code, list(response.json()["fields"])) == (400, [expected_field])
    assert model.requests == []


def test_the_length_limit_counts_code_points(pro_client, model):
    assert pro_client.translate(text="😀" * 4000).status_code == 200


def test_optional_fields_may_be_null(pro_client, model):
    response = pro_client.translate(sourceLang=None, tone=None, strength=None, formality=None)

    assert response.status_code == 200


def test_an_oversized_body_is_a_413(pro_client):
    response = pro_client.translate(text="a" * 400_000)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_an_oversized_body_without_a_declared_length_is_a_413(pro_client):
    chunks = iter([json.dumps({**TRANSLATION, "text": "a" * 70_000}).encode()])

    assert pro_client.post_raw("/ai", chunks).status_code == 413


@pytest.mark.parametrize(
    "body", [b"{", b"null", b"[]", b"\xff", b"[" * 20_000], ids=lambda body: repr(body[:4])
)
def test_a_body_that_is_no_json_object_is_a_400(pro_client, body):
    assert pro_client.post_raw("/ai", body).status_code == 400


def test_a_request_without_a_token_is_a_401(api):
    assert api.translate().status_code == 401


def test_an_unverified_account_gets_a_403(create_client):
    response = create_client(is_verified=False, plan="proMonthly").translate()

    assert (response.status_code, response.json()["code"]) == (403, "unverified")
