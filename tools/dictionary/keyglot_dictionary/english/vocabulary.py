"""Selects the English words, their display forms and their frequencies."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

import wordfreq

from keyglot_dictionary.english.chat_words import read_chat_words
from keyglot_dictionary.english.misspellings import MisspellingDetector
from keyglot_dictionary.english.offensive_words import is_offensive, read_offensive_words
from keyglot_dictionary.english.scowl import Spelling, read_spellings
from keyglot_dictionary.source import WordEntry

_WORD = re.compile(r"[a-zà-öø-ÿ]+(?:'[a-z]+)*")
_MAX_WORD_COUNT = 100_000
_SPOKEN_SHARE = 0.5
# SCOWL sizes up to this one hold the words of an ordinary desk dictionary.
_COMMON_SIZE = 50
_ORDINARY_SIZE = 60
_RARE_SIZE = 70
_MIN_COMMON_FREQUENCY = 2e-8
_MIN_FREQUENCY = 2e-9
# An unlisted word must be this many times more frequent than a listed one to be suggested.
_UNLISTED_RANK_PENALTY = 8
_POSSESSIVE_RANK_PENALTY = 5
# Written text inflates short strings with initials, symbols and fragments.
_MAX_FRAGMENT_LENGTH = 2
_FRAGMENT_DISCOUNT = 0.1
_MIN_CONTRACTION_RATIO = 3
_CAPITALIZED_SHORT_WORDS = frozenset({"dr", "i", "jr", "mr"})


@dataclass(frozen=True)
class Vocabulary:
    words: list[WordEntry]
    rare_words: list[str]


def build_vocabulary(source_directory: Path, spoken: Mapping[str, float]) -> Vocabulary:
    """Combine SCOWL with the `spoken` frequencies and wordfreq's written ones."""
    spellings = read_spellings(source_directory / "scowl/usr/share/dict/scowl")
    offensive_words = read_offensive_words(source_directory / "naughty-words/en.json")
    frequencies = _remove_errors(_estimate_frequencies(spellings, spoken), spellings)
    chat_words = read_chat_words()
    for word, entry in chat_words.items():
        frequencies[word] = max(frequencies.get(word, 0), entry.frequency)

    ranked = sorted(
        frequencies,
        key=lambda word: (-frequencies[word] / _get_rank_penalty(word, spellings), word),
    )
    words = [
        WordEntry(
            chat_words[word].text if word in chat_words else _select_display_form(word, spellings),
            frequencies[word],
            is_offensive(word, offensive_words),
        )
        for word in ranked[:_MAX_WORD_COUNT]
    ]
    rare_words = [
        word
        for word in ranked[_MAX_WORD_COUNT:]
        if not word.endswith("'s") and not _is_obscure(frequencies[word], spellings.get(word, []))
    ]
    return Vocabulary(words, rare_words)


def _estimate_frequencies(
    spellings: Mapping[str, list[Spelling]], spoken: Mapping[str, float]
) -> dict[str, float]:
    written = wordfreq.get_frequency_dict("en", "large")
    frequencies = {}
    for word in filter(_WORD.fullmatch, spellings.keys() | written.keys() | spoken.keys()):
        is_common = word in spellings and _is_common(spellings[word][0])
        written_frequency = written.get(word, 0)
        if len(word) <= _MAX_FRAGMENT_LENGTH and not is_common:
            written_frequency *= _FRAGMENT_DISCOUNT
        frequency = _SPOKEN_SHARE * spoken.get(word, 0) + (1 - _SPOKEN_SHARE) * written_frequency
        frequencies[word] = max(frequency, _MIN_COMMON_FREQUENCY if is_common else _MIN_FREQUENCY)
    return frequencies


def _remove_errors(
    frequencies: Mapping[str, float], spellings: Mapping[str, list[Spelling]]
) -> dict[str, float]:
    correct = {word: frequency for word, frequency in frequencies.items() if word in spellings}
    detector = MisspellingDetector(correct)
    kept = {
        word: frequency
        for word, frequency in frequencies.items()
        if word in correct or not detector.is_misspelling(word, frequency)
    }
    # "dont", "im" and "cant" are frequent in written text only as contractions.
    for word, frequency in correct.items():
        bare_word = word.replace("'", "")
        if bare_word == word or frequency < kept.get(bare_word, 1) * _MIN_CONTRACTION_RATIO:
            continue
        if bare_word not in spellings or not _is_common(spellings[bare_word][0]):
            del kept[bare_word]
        elif bare_word in ("cant", "wont"):
            kept[bare_word] = _MIN_COMMON_FREQUENCY
    return kept


def _is_common(spelling: Spelling) -> bool:
    is_plain_word = not spelling.is_abbreviation and not spelling.text.endswith("'s")
    is_letter = len(spelling.text) == 1 and spelling.text not in "aAiI"
    return spelling.size <= _COMMON_SIZE and is_plain_word and not is_letter


def _is_obscure(frequency: float, variants: list[Spelling]) -> bool:
    return frequency <= _MIN_FREQUENCY and all(variant.size > _RARE_SIZE for variant in variants)


def _get_rank_penalty(word: str, spellings: Mapping[str, list[Spelling]]) -> int:
    penalty = 1 if word in spellings else _UNLISTED_RANK_PENALTY
    return penalty * (_POSSESSIVE_RANK_PENALTY if word.endswith("'s") else 1)


def _select_display_form(word: str, spellings: Mapping[str, list[Spelling]]) -> str:
    """Capitalize only when no ordinary lower-case word has the same letters."""
    if word in _CAPITALIZED_SHORT_WORDS:
        return word.capitalize()
    variants = spellings.get(word, [])
    if not variants or len(word) == 1:
        return word
    has_lower_case = any(other.text == word and other.size <= _ORDINARY_SIZE for other in variants)
    is_chemical_symbol = len(word) == _MAX_FRAGMENT_LENGTH and variants[0].text.istitle()
    return word if has_lower_case or is_chemical_symbol else variants[0].text
