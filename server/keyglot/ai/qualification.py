"""Checks a model against qualification_cases.toml, through the same code as POST /ai."""

import asyncio
import re
import tomllib
from dataclasses import dataclass
from pathlib import Path

from keyglot.ai.provider import open_http_session
from keyglot.ai.services import complete_request, compute_deadline
from keyglot.ai.types import AiRequest, Completion, ModelError

CASES_PATH = Path(__file__).with_name("qualification_cases.toml")
CONCURRENT_REQUEST_COUNT = 4
NO_LANGUAGE = "none"


@dataclass(frozen=True)
class Case:
    name: str
    request: AiRequest
    matches: str
    excludes: str | None = None
    detected_lang: str | None = None


def load_cases() -> list[Case]:
    entries = tomllib.loads(CASES_PATH.read_text(encoding="utf-8"))["cases"]
    return [Case(**{**entry, "request": AiRequest(**entry["request"])}) for entry in entries]


def find_failure(case: Case, completion: Completion) -> str | None:
    output = completion.output
    if not re.search(case.matches, output):
        return f"{output!r} does not match {case.matches!r}"
    if case.excludes and re.search(case.excludes, output):
        return f"{output!r} matches the excluded {case.excludes!r}"
    if case.detected_lang not in (None, completion.detected_lang or NO_LANGUAGE):
        return f"detectedLang is {completion.detected_lang}, expected {case.detected_lang}"
    return None


async def run_cases(cases: list[Case]) -> dict[str, str]:
    """Returns the reason of each failure, by case name."""
    semaphore = asyncio.Semaphore(CONCURRENT_REQUEST_COUNT)

    async def run_case(case: Case) -> str | None:
        async with semaphore:
            try:
                return find_failure(case, await complete_request(case.request, compute_deadline()))
            except ModelError as error:
                return error.reason

    async with open_http_session():
        failures = await asyncio.gather(*map(run_case, cases))
    return {case.name: failure for case, failure in zip(cases, failures, strict=True) if failure}
