"""Word lists that decide whether a spelling is valid. They rank no words."""

import re
from collections.abc import Callable, Mapping

import cyrtranslit
from hunspell import Hunspell
from simplemma.strategies import DefaultDictionaryFactory

from keyglot_dictionary.multilingual.config import SOURCES_DIRECTORY, LanguageConfig

Lexicon = Callable[[str], bool]
"""Returns whether a word is valid in the given letter case."""

_LEMMA_DICTIONARIES = DefaultDictionaryFactory(cache_max_size=1)

# Without marks, no Vietnamese syllable has these vowel pairs or ends in a stop consonant.
_UNMARKED_VIETNAMESE = re.compile(r"[a-z]*(?:(?:(?<!g)ie|ye|uo|uu|eu|(?<!q)ue)[a-z]*|[cpt]|ch)")


def read_lemmas(simplemma_code: str) -> Mapping[str, str]:
    """Return the lemma of each inflected form."""
    return _LEMMA_DICTIONARIES.get_dictionary(simplemma_code)


def open_hunspell(name: str) -> Lexicon:
    checker = Hunspell("index", hunspell_data_dir=str(SOURCES_DIRECTORY / "hunspell" / name))
    if name == "sr":
        return lambda word: bool(checker.spell(cyrtranslit.to_cyrillic(word, "sr")))
    return lambda word: bool(checker.spell(word))


def open_lexicon(config: LanguageConfig) -> Lexicon | None:
    """Return None for a language without a suitably licensed word list."""
    if config.hunspell:
        lexicons = [open_hunspell(name) for name in config.hunspell]
        return lambda word: any(lexicon(word) for lexicon in lexicons)
    if config.simplemma:
        lemmas = read_lemmas(config.simplemma)
        return lambda word: word in lemmas
    if config.code == "vi":
        return lambda word: word.islower() and not _UNMARKED_VIETNAMESE.fullmatch(word)
    return None
