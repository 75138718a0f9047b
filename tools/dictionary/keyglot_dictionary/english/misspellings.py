"""Detects the misspellings that a frequency list collected from the web contains."""

import re
from collections.abc import Iterator, Mapping
from string import ascii_lowercase

_VOWELS = "aeiouy"
_SIMILAR_LETTERS = (_VOWELS, "csz", "ck", "mn", "dt", "gj", "bp")
_MIN_FREQUENCY_RATIO = 20
_MIN_CHANCE_RATIO = 0.3
_MIN_EDITED_LENGTH = 6
_INFORMAL_SPELLING = re.compile(r"(.)\1\1")


def is_misspelling(word: str, frequency: float, correct_frequencies: Mapping[str, float]) -> bool:
    """Return whether a much more frequent correct word is one typical slip away from `word`."""
    if _INFORMAL_SPELLING.search(word):
        return False
    return _is_missed_space(word, frequency, correct_frequencies) or any(
        correct_frequencies.get(correction, 0) > frequency * _MIN_FREQUENCY_RATIO
        for correction in _generate_corrections(word)
    )


def _is_missed_space(word: str, frequency: float, correct_frequencies: Mapping[str, float]) -> bool:
    """Return whether two correct words meet by chance about as often as `word` ("alot") occurs."""
    return any(
        correct_frequencies.get(word[:index], 0) * correct_frequencies.get(word[index:], 0)
        > frequency * _MIN_CHANCE_RATIO
        for index in range(1, len(word) - 2)
    )


def _generate_corrections(word: str) -> Iterator[str]:
    # Nearly every short string is one edit from a word, so only swaps count for those.
    for index in range(len(word) - 1):
        yield word[:index] + word[index + 1] + word[index] + word[index + 2 :]
    if len(word) < _MIN_EDITED_LENGTH:
        return
    # Edits at the first letter or after the last one more often make a name or slang.
    for index in range(1, len(word)):
        head, letter, tail = word[:index], word[index], word[index + 1 :]
        if tail or letter == head[-1]:
            yield head + tail
        yield from (head + inserted + letter + tail for inserted in ascii_lowercase)
        for group in _SIMILAR_LETTERS:
            if letter in group and tail:
                yield from (head + replacement + tail for replacement in group)
