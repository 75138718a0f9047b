"""Detects the misspellings that a frequency list collected from the web contains."""

import re
from collections.abc import Iterator, Mapping
from string import ascii_lowercase

_VOWELS = "aeiouy"
_SIMILAR_LETTERS = (_VOWELS, "csz", "ck", "mn", "dt", "gj", "bp")
_MIN_FREQUENCY_RATIO = 20
_MIN_CHANCE_RATIO = 0.3
_MIN_EDITED_LENGTH = 6
_MIN_SKELETON_LENGTH = 8
_EMPHASIS = re.compile(r"(.)\1\1")
_DOUBLED_LETTER = re.compile(r"(.)\1")
_INNER_VOWELS = re.compile(f"(?<=.)[{_VOWELS}]+(?=.)")


class MisspellingDetector:
    def __init__(self, correct_frequencies: Mapping[str, float]) -> None:
        self._frequencies = correct_frequencies
        self._skeleton_frequencies: dict[str, float] = {}
        for word in sorted(correct_frequencies, key=correct_frequencies.__getitem__):
            self._skeleton_frequencies[_get_skeleton(word)] = correct_frequencies[word]

    def is_misspelling(self, word: str, frequency: float) -> bool:
        """Return whether typical slips in much more frequent correct text explain `word`."""
        is_dropped_g = word.endswith("in") and f"{word}g" in self._frequencies
        if is_dropped_g or _EMPHASIS.search(word):
            return False
        source_frequencies = [self._frequencies.get(other, 0) for other in _generate_edits(word)]
        if len(word) >= _MIN_SKELETON_LENGTH:
            source_frequencies.append(self._skeleton_frequencies.get(_get_skeleton(word), 0))
        has_source = max(source_frequencies, default=0) > frequency * _MIN_FREQUENCY_RATIO
        return has_source or self._is_missed_space(word, frequency)

    def _is_missed_space(self, word: str, frequency: float) -> bool:
        """Return whether two words meet by chance about as often as `word` ("alot") occurs."""
        return any(
            self._frequencies.get(word[:index], 0) * self._frequencies.get(word[index:], 0)
            > frequency * _MIN_CHANCE_RATIO
            for index in range(1, len(word) - 2)
        )


def _get_skeleton(word: str) -> str:
    """Remove what spellers are unsure of: doubled letters and the choice of inner vowels."""
    return _INNER_VOWELS.sub("*", _DOUBLED_LETTER.sub(r"\1", word))


def _generate_edits(word: str) -> Iterator[str]:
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
