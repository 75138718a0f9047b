import asyncio
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from keyglot.ai.qualification import load_cases, run_cases


class Command(BaseCommand):
    help = "Runs the qualification cases against the configured model and reports the failures."

    def handle(self, *args: Any, **options: Any) -> None:
        cases = load_cases()
        failures = asyncio.run(run_cases(cases))
        for name, reason in failures.items():
            self.stdout.write(f"FAIL {name}: {reason}")
        summary = f"{settings.AI_MODEL} passed {len(cases) - len(failures)} of {len(cases)} cases"
        if failures:
            raise CommandError(summary)
        self.stdout.write(summary)
