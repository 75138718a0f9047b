"""Rebuilds words such as `c'est` and `l'uomo`, which wordfreq splits at the apostrophe."""

import re
from collections.abc import Iterable, Mapping
from heapq import nlargest

from keyglot_dictionary.multilingual.lexicons import Lexicon

_ELIDING_START = re.compile("[aàâeèéêiíîoòóôœuúyh]", re.IGNORECASE)
_ITALIAN_ARTICLE = re.compile("(?:a|da|de|ne|su)l(l'.+)")
_MAX_BASE_WORD_COUNT = 15_000
# Keeps `l'une` from displacing `lune`.
_MAX_HOMOGRAPH_RATIO = 5


def estimate_elisions(
    frequencies: Mapping[str, float], prefixes: Iterable[str], lexicon: Lexicon
) -> dict[str, float]:
    """Share out each prefix's frequency among the words that the lexicon accepts after it."""
    base_words = nlargest(
        _MAX_BASE_WORD_COUNT,
        (word for word in frequencies if _ELIDING_START.match(word) and "'" not in word),
        key=frequencies.__getitem__,
    )
    elisions = {}
    for prefix in prefixes:
        weights = {word: frequencies[word] for word in base_words if lexicon(f"{prefix}'{word}")}
        total = sum(weights.values())
        for word, weight in weights.items():
            estimate = min(frequencies[prefix] * weight / total, frequencies[word] / 2)
            if prefix + word in frequencies and lexicon(prefix + word):
                estimate = min(estimate, frequencies[prefix + word] * _MAX_HOMOGRAPH_RATIO)
            elisions[f"{prefix}'{word}"] = estimate
    return elisions


def derive_italian_elisions(frequencies: Mapping[str, float]) -> dict[str, float]:
    """Derive `l'anno` from `dell'anno` and `all'anno`, which wordfreq keeps whole."""
    elisions: dict[str, float] = {}
    for word, frequency in frequencies.items():
        if match := _ITALIAN_ARTICLE.fullmatch(word):
            elisions[match[1]] = elisions.get(match[1], 0) + frequency
    return elisions
