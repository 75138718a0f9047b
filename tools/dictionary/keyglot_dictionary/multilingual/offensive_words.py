"""Decides which words are never suggested."""

import json
import re
import tomllib
import unicodedata
from collections.abc import Callable
from pathlib import Path

from keyglot_dictionary.folding import fold_word
from keyglot_dictionary.multilingual.config import SOURCES_DIRECTORY

_LIST_NAMES = {"nb": "no"}


def read_offensive_filter(language: str) -> Callable[[str], bool]:
    """Return a predicate over the naughty-words list, as `offensive_words.toml` adjusts it."""
    tables = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    table = tables[language]
    patterns = tables["all"]["patterns"].split() + table["patterns"].split()
    pattern = re.compile("|".join(patterns).replace("*", ".*"))
    ordinary_words = set(table.get("ordinary", "").split())

    list_path = SOURCES_DIRECTORY / "naughty-words" / f"{_LIST_NAMES.get(language, language)}.json"
    entries = json.loads(list_path.read_text(encoding="utf-8")) if list_path.exists() else []
    listed_words = {entry.lower() for entry in entries}

    def is_offensive(word: str) -> bool:
        key = unicodedata.normalize("NFC", fold_word(word, language))
        # An elided article does not change the word: `l'enculé`.
        base = re.sub(r"^(?:[a-z]|qu)'", "", key)
        return base not in ordinary_words and (
            base in listed_words or pattern.fullmatch(base) is not None
        )

    return is_offensive
