import argparse
import json
from typing import IO, Any

from django.core.management.base import BaseCommand, CommandParser

from keyglot_dev.seeding import seed_account


class Command(BaseCommand):
    help = "Creates the logins of a JSON list of {email, password, plan, verified, used?}."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=argparse.FileType(), help="A path, or - for stdin.")

    def handle(self, *args: Any, file: IO[str], **options: Any) -> None:
        for account in json.load(file):
            seed_account(**account)
