"""Decides which words are suggested, which only resist correction, and which are errors."""

from collections.abc import Mapping
from dataclasses import dataclass

import wordfreq

from keyglot_dictionary.folding import fold_word
from keyglot_dictionary.multilingual.config import LanguageConfig
from keyglot_dictionary.multilingual.lexicons import Lexicon
from keyglot_dictionary.multilingual.misspellings import MisspellingDetector
from keyglot_dictionary.multilingual.spelling import find_valid_form

# Below this, a word that the lexicon lacks is more often noise than slang or a name.
_MIN_SUGGESTED_UNLISTED_FREQUENCY = 2e-6
# Hunspell lists are nearly complete, so a rarer word that they lack is not even protected.
_MIN_UNLISTED_HUNSPELL_FREQUENCY = 1e-7
# A word this much more frequent in English than in the language is stray English text.
_MIN_ENGLISH_RATIO = 8


@dataclass(frozen=True)
class Word:
    text: str
    frequency: float
    can_be_suggested: bool


def classify_words(
    frequencies: Mapping[str, float], config: LanguageConfig, lexicon: Lexicon | None
) -> list[Word]:
    """Return the words of `frequencies` in their display form, without the errors."""
    english = {} if config.keeps_english_words else wordfreq.get_frequency_dict("en", "small")

    def is_native(word: str) -> bool:
        return english.get(word.lower(), 0) < frequencies[word] * _MIN_ENGLISH_RATIO

    if lexicon is None:
        return [Word(word, frequency, is_native(word)) for word, frequency in frequencies.items()]

    additional_words = set(config.additional_words.split())

    def find_form(word: str) -> str | None:
        form = word if word in additional_words else find_valid_form(word, config.code, lexicon)
        # German words arrive with their case restored from counts, which the lexicon lacks.
        return word if form and config.code == "de" else form

    forms = {word: find_form(word) for word in frequencies}
    detector = MisspellingDetector(
        {fold_word(word, config.code): frequencies[word] for word, form in forms.items() if form}
    )
    min_unlisted_frequency = _MIN_UNLISTED_HUNSPELL_FREQUENCY if config.hunspell else 0
    words = []
    for word, frequency in frequencies.items():
        form, key = forms[word], fold_word(word, config.code)
        if form == word:
            words.append(Word(word, frequency, can_be_suggested=True))
        elif detector.has_accent_error(key, frequency):
            # A name that is also an ordinary word without its accents must not capitalize it.
            continue
        elif form:
            words.append(Word(form, frequency, is_native(word)))
        elif frequency >= min_unlisted_frequency and not detector.has_slip(key, frequency):
            is_common = frequency >= _MIN_SUGGESTED_UNLISTED_FREQUENCY and is_native(word)
            words.append(Word(word, frequency, is_common))
    return words
