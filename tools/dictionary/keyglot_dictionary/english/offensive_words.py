"""Decides which English words are never suggested."""

import json
import re
from pathlib import Path

# Adjustments to the naughty-words list, model-labelled.
_ORDINARY_WORDS = frozenset(
    {"butt", "domination", "escort", "hardcore", "sexuality", "snatch", "suck", "sucks", "xx"}
)
_ADDITIONAL_WORDS = frozenset(
    {"arse", "chink", "dumbass", "dyke", "gook", "jackass", "jap", "piss", "retard", "wanker"}
    | {"bitchy", "homo", "negroes", "pussies", "raped", "retarded", "slutty", "trannies"}
    | {"chinaman", "chinamen", "hoe", "sext", "skank", "spaz", "squaw", "thot", "wop"}
)
_OFFENSIVE_ROOTS = re.compile(r"fuck|shit(?!ake|su|z)|^cunt|nigg(?!l|ard)|fagg|whore|bitch|^dickh")


def read_offensive_words(list_path: Path) -> frozenset[str]:
    listed = set(json.loads(list_path.read_text(encoding="utf-8")))
    stems = (listed | _ADDITIONAL_WORDS) - _ORDINARY_WORDS
    inflected = {stem + suffix for stem in stems for suffix in ("s", "'s")}
    return frozenset(stems | inflected | {"asses", "pissed", "pisses", "penises"})


def is_offensive(word: str, offensive_words: frozenset[str]) -> bool:
    return word in offensive_words or _OFFENSIVE_ROOTS.search(word) is not None
