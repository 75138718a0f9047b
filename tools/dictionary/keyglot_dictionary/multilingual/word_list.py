"""Turns a language's wordfreq list into the encoder's input."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import islice

import cyrtranslit
import wordfreq

from keyglot_dictionary.multilingual.classification import Word, classify_words
from keyglot_dictionary.multilingual.config import LanguageConfig
from keyglot_dictionary.multilingual.elisions import derive_italian_elisions, estimate_elisions
from keyglot_dictionary.multilingual.german import read_cased_probabilities, restore_german_forms
from keyglot_dictionary.multilingual.inflections import rank_missing_forms
from keyglot_dictionary.multilingual.lexicons import (
    Lexicon,
    open_hunspell,
    open_lexicon,
    read_lemmas,
)
from keyglot_dictionary.multilingual.offensive_words import read_offensive_filter
from keyglot_dictionary.multilingual.serbo_croatian import favor_standard
from keyglot_dictionary.multilingual.spelling import normalize_token
from keyglot_dictionary.source import DictionarySource, WordEntry

MAX_WORD_COUNT = 32_000
MAX_RARE_WORD_COUNT = 130_000

_MAX_TOKEN_COUNT = 220_000
_MAX_WORD_LENGTH = 32
_ADDITIONAL_WORD_FREQUENCY = 2e-4
_BARE_PREFIX_FREQUENCY = 1e-5


def build_source(config: LanguageConfig) -> DictionarySource:
    lexicon = open_lexicon(config)
    frequencies = _apply_language_rules(_read_frequencies(config), config, lexicon)
    words = classify_words(frequencies, config, lexicon)
    words.sort(key=lambda word: (-word.frequency, word.text))

    suggested = [word for word in words if word.can_be_suggested][:MAX_WORD_COUNT]
    suggested_texts = {word.text for word in suggested}
    rare_texts = [word.text for word in words if word.text not in suggested_texts]
    del rare_texts[MAX_RARE_WORD_COUNT:]
    if len(rare_texts) < MAX_RARE_WORD_COUNT:
        forms = _list_inflected_forms(words, config, lexicon)
        rare_texts += islice(forms, MAX_RARE_WORD_COUNT - len(rare_texts))

    if config.code == "sr":
        suggested = [replace(word, text=_to_cyrillic(word.text)) for word in suggested]
        rare_texts = [_to_cyrillic(text) for text in rare_texts]
    is_offensive = read_offensive_filter(config.code)
    entries = [WordEntry(word.text, word.frequency, is_offensive(word.text)) for word in suggested]
    return DictionarySource(config.code, entries, rare_texts)


def _to_cyrillic(text: str) -> str:
    return str(cyrtranslit.to_cyrillic(text, "sr"))


def _read_frequencies(config: LanguageConfig) -> dict[str, float]:
    """Return the frequencies of the tokens that are written in the language's letters."""
    tokens = wordfreq.get_frequency_dict(config.wordfreq or config.code)
    pattern, misspellings = config.word_pattern, config.misspellings.split()
    frequencies: dict[str, float] = {}
    for token, frequency in islice(tokens.items(), _MAX_TOKEN_COUNT):
        word = normalize_token(token)
        if len(word) <= _MAX_WORD_LENGTH and pattern.fullmatch(word) and word not in misspellings:
            frequencies[word] = frequencies.get(word, 0) + frequency
    return frequencies | dict.fromkeys(config.additional_words.split(), _ADDITIONAL_WORD_FREQUENCY)


def _apply_language_rules(
    frequencies: dict[str, float], config: LanguageConfig, lexicon: Lexicon | None
) -> dict[str, float]:
    if config.code == "it":
        return derive_italian_elisions(frequencies) | frequencies
    if config.elided_prefixes and lexicon:
        prefixes = config.elided_prefixes.split()
        elisions = estimate_elisions(frequencies, prefixes, lexicon)
        return elisions | frequencies | dict.fromkeys(prefixes, _BARE_PREFIX_FREQUENCY)
    if config.code == "de" and lexicon:
        return restore_german_forms(frequencies, read_cased_probabilities(), lexicon)
    if config.wordfreq == "sh":
        return favor_standard(frequencies, config.code, open_hunspell("hr"), open_hunspell("sr"))
    return frequencies


def _list_inflected_forms(
    words: list[Word], config: LanguageConfig, lexicon: Lexicon | None
) -> Iterator[str]:
    if config.simplemma and lexicon:
        pattern = config.word_pattern
        frequencies = {word.text: word.frequency for word in words}
        forms = rank_missing_forms(frequencies, read_lemmas(config.simplemma))
        yield from (form for form in forms if pattern.fullmatch(form) and lexicon(form))
