"""Restores `ß` and the capitals of German nouns from the case-sensitive counts of spaCy."""

import gzip
import json
import math
from collections import defaultdict
from collections.abc import Mapping
from importlib.resources import files
from itertools import product

from keyglot_dictionary.multilingual.lexicons import Lexicon

# `Maße` beside `Masse` passes; the Swiss `Strasse` and the outdated `daß` do not.
_MIN_SPELLING_SHARE = 0.3
# The share of capitals that makes a noun of a word that is also valid in lower case (`haus`).
_MIN_CAPITAL_SHARE_OF_HOMOGRAPH = 0.95
_MIN_CAPITAL_SHARE_OF_UNLISTED_WORD = 0.8


def read_cased_probabilities() -> dict[str, float]:
    table = files("spacy_lookups_data") / "data" / "de_lexeme_prob.json.gz"
    log_probabilities = json.loads(gzip.decompress(table.read_bytes()))
    return {word: math.exp(value) for word, value in log_probabilities.items()}


def restore_german_forms(
    frequencies: Mapping[str, float], probabilities: Mapping[str, float], lexicon: Lexicon
) -> dict[str, float]:
    """Return `frequencies` by display form. A folded word can have two (`Maße`, `Masse`)."""
    forms: dict[str, float] = defaultdict(float)
    for word, frequency in frequencies.items():
        for spelling, share in _weigh_spellings(word, probabilities, lexicon).items():
            forms[_select_case(spelling, probabilities, lexicon)] += frequency * share
    return forms


def _weigh_spellings(
    word: str, probabilities: Mapping[str, float], lexicon: Lexicon
) -> dict[str, float]:
    first, *rest = word.split("ss")
    spellings = [
        first + "".join(joint + part for joint, part in zip(joints, rest, strict=True))
        for joints in product(("ss", "ß"), repeat=len(rest))
    ]
    listed = [text for text in spellings if lexicon(text) or lexicon(text.capitalize())]
    weights = {
        text: probabilities.get(text, 0) + probabilities.get(text.capitalize(), 0)
        for text in listed or spellings
    }
    total = sum(weights.values())
    if total == 0:
        return dict.fromkeys(listed or [word], 1 / max(len(listed), 1))
    shares = {text: weight / total for text, weight in weights.items()}
    return {text: share for text, share in shares.items() if share >= _MIN_SPELLING_SHARE}


def _select_case(word: str, probabilities: Mapping[str, float], lexicon: Lexicon) -> str:
    noun = word.capitalize()
    total = probabilities.get(word, 0) + probabilities.get(noun, 0)
    capital_share = probabilities.get(noun, 0) / total if total else 0
    if lexicon(word):
        is_noun = lexicon(noun) and capital_share >= _MIN_CAPITAL_SHARE_OF_HOMOGRAPH
    elif lexicon(noun):
        is_noun = total == 0 or capital_share >= 0.5
    else:
        is_noun = capital_share >= _MIN_CAPITAL_SHARE_OF_UNLISTED_WORD
    return noun if is_noun and len(word) > 2 else word
