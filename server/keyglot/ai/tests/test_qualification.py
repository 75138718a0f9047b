import pytest
from django.core.management import CommandError, call_command

from keyglot.ai.qualification import Case, find_failure
from keyglot.ai.types import AiRequest, Completion

CASE = Case("case", AiRequest("ask", "?"), matches="(?i)lisbon", excludes=":", detected_lang="none")


def test_an_output_that_meets_every_expectation_passes():
    assert find_failure(CASE, Completion("Lisbon", None)) is None


@pytest.mark.parametrize(
    ("completion", "expected_reason"),
    [
        (Completion("Porto", None), "does not match"),
        (Completion("Answer: Lisbon", None), "excluded"),
        (Completion("Lisbon", "en"), "detectedLang is en"),
    ],
)
def test_a_failure_names_the_expectation(completion, expected_reason):
    assert expected_reason in find_failure(CASE, completion)


def test_the_command_reports_the_cases_that_a_model_fails(model, capsys):
    model.set_output("Can you help me tomorrow?", "es", "en")

    with pytest.raises(CommandError, match="test-model passed 1 of 42 cases"):
        call_command("qualify_model")

    assert "FAIL corrects German in German" in capsys.readouterr().out
