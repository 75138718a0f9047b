"""Recognizes the errors among words that a lexicon does not list."""

import unicodedata
from collections.abc import Iterator, Mapping

# Cyrillic is left out: `й` is a letter of its own, and `е` for `ё` is correct Russian.
_FIRST_UNACCENTED_SCRIPT = "\u0400"
_VIETNAMESE_LETTERS = ("\u1ea0", "\u1ef9")
_UNDECOMPOSED_LETTERS = str.maketrans(
    {"ı": "i", "ł": "l", "đ": "d", "ø": "o", "œ": "oe", "ς": "σ", "'": None, "·": None}
)
# An unlisted word this much more frequent than its accented variant is a word of its own.
_MAX_ACCENT_ERROR_RATIO = 3
_MIN_SLIP_RATIO = 200
_MIN_SLIP_LENGTH = 5
_MIN_SLIP_TARGET_FREQUENCY = 1e-5


def remove_accents(word: str) -> str:
    """Return the lower-case Latin or Greek `word` as it is typed without long presses."""
    return "".join(_get_base_letter(letter) for letter in word.translate(_UNDECOMPOSED_LETTERS))


def _get_base_letter(letter: str) -> str:
    first, last = _VIETNAMESE_LETTERS
    if letter < _FIRST_UNACCENTED_SCRIPT or first <= letter <= last:
        return unicodedata.normalize("NFD", letter)[0]
    return letter


def _list_deletions(word: str) -> Iterator[str]:
    """Yield `word`, and `word` without each letter but the last, which inflection changes."""
    yield word
    yield from (word[:index] + word[index + 1 :] for index in range(len(word) - 1))


class MisspellingDetector:
    """Compares a lower-case word with the valid words that it could be an error for."""

    def __init__(self, valid_frequencies: Mapping[str, float]) -> None:
        self._by_base_form: dict[str, tuple[str, float]] = {}
        self._by_deletion: dict[str, float] = {}
        # Ascending, so that the most frequent word keeps each entry.
        for word, frequency in sorted(valid_frequencies.items(), key=lambda item: item[1]):
            self._by_base_form[remove_accents(word)] = (word, frequency)
            if frequency >= _MIN_SLIP_TARGET_FREQUENCY:
                self._by_deletion.update(dict.fromkeys(_list_deletions(word), frequency))

    def has_accent_error(self, word: str, frequency: float) -> bool:
        """Return whether `word` has missing or wrong accents or apostrophes: `tambien`."""
        variant, variant_frequency = self._by_base_form.get(remove_accents(word), (word, 0))
        return variant != word and variant_frequency * _MAX_ACCENT_ERROR_RATIO > frequency

    def has_slip(self, word: str, frequency: float) -> bool:
        """Return whether `word` is about one edit from a far more frequent word: `gracais`."""
        return len(word) >= _MIN_SLIP_LENGTH and any(
            self._by_deletion.get(deletion, 0) >= frequency * _MIN_SLIP_RATIO
            for deletion in _list_deletions(word)
        )
