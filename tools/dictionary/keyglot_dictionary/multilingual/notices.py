"""Collects the licence files of the Hunspell packages."""

import json
from collections.abc import Iterable

from keyglot_dictionary.multilingual.config import SOURCES_DIRECTORY, LanguageConfig

_INTRODUCTION = (
    "Keyglot's dictionaries were checked against the spelling lists below. The lists are not "
    "included in the app; each is available, unmodified, as the npm package named here. Where a "
    "list offers several licences, Keyglot uses it under one other than the GPL."
)


def format_hunspell_notice(configs: Iterable[LanguageConfig]) -> str:
    sections = [_INTRODUCTION]
    for name in sorted({name for config in configs for name in config.hunspell}):
        directory = SOURCES_DIRECTORY / "hunspell" / name
        package = json.loads((directory / "package.json").read_text(encoding="utf-8"))
        sections += [
            f"# {package['name']} {package['version']}: {package['license']}",
            (directory / "license").read_text(encoding="utf-8").strip(),
        ]
    return "\n\n".join(sections) + "\n"
