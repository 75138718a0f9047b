"""Decides which English words are never suggested."""

import json
import re
import tomllib
from pathlib import Path

_ADJUSTMENTS_PATH = Path(__file__).with_name("offensive_words.toml")
_OFFENSIVE_ROOTS = re.compile(r"fuck|shit(?!ake|su|z)|^cunt|nigg(?!l|ard)|fagg|whore|bitch|^dickh")


def read_offensive_words(list_path: Path) -> frozenset[str]:
    listed = set(json.loads(list_path.read_text(encoding="utf-8")))
    adjustments = tomllib.loads(_ADJUSTMENTS_PATH.read_text(encoding="utf-8"))
    stems = (listed | set(adjustments["added"].split())) - set(adjustments["removed"].split())
    inflected = {stem + suffix for stem in stems for suffix in ("s", "'s")}
    return frozenset(stems | inflected)


def is_offensive(word: str, offensive_words: frozenset[str]) -> bool:
    return word in offensive_words or _OFFENSIVE_ROOTS.search(word) is not None
