from datetime import timedelta

import pytest
import schemathesis
from django.core.management import call_command
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from testing.processes import SERVER_DIRECTORY

SCHEMA_PATH = SERVER_DIRECTORY / "openapi.yaml"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SCHEMA_PATH)


def test_the_committed_schema_is_current(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", file=generated_path)

    assert generated_path.read_text() == SCHEMA_PATH.read_text()


@pytest.fixture
def without_rate_limits(settings):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, (100_000, timedelta(hours=1)))


@pytest.mark.usefixtures("purchase_verifier", "without_rate_limits")
@schema.parametrize()
@hypothesis_settings(
    derandomize=True, max_examples=25, deadline=None, suppress_health_check=list(HealthCheck)
)
def test_generated_requests_get_a_documented_response(case, pro_client, model):
    model.set_output("Generated\n- output")

    case.call_and_validate(
        base_url=pro_client.url,
        headers={"Authorization": f"Bearer {pro_client.access}"},
        checks=CHECKS,
    )
