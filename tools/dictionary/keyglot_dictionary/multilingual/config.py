"""Reads `languages.toml`."""

import re
import tomllib
from dataclasses import dataclass
from pathlib import Path

SOURCES_DIRECTORY = Path(__file__).parents[2] / "sources"


@dataclass(frozen=True)
class LanguageConfig:
    """How one language's dictionary is built. Each list of words is separated by white space.

    Attributes:
        letters: The content of a regular-expression class of the lower-case letters.
        wordfreq: wordfreq's code for the language, where it differs from `code`.
        hunspell: Directories under `sources/hunspell` that decide which spellings are valid.
        simplemma: The simplemma list that supplies inflected forms. It also decides which
            spellings are valid when there is no `hunspell` entry.
        elided_prefixes: Words that join the next word with an apostrophe.
        misspellings: Frequent errors that the word list accepts.
        additional_words: Frequent words that wordfreq splits or that the word list lacks.
        keeps_english_words: Whether English words are an ordinary part of the language's chat.
    """

    code: str
    letters: str
    wordfreq: str | None = None
    hunspell: tuple[str, ...] = ()
    simplemma: str | None = None
    elided_prefixes: str = ""
    misspellings: str = ""
    additional_words: str = ""
    keeps_english_words: bool = False

    @property
    def word_pattern(self) -> re.Pattern[str]:
        """Matches a lower-case word in the language's letters, with inner apostrophes."""
        return re.compile(f"(?!\u200c)[{self.letters}]+(?:'[{self.letters}]+)*(?<!\u200c)")


def read_configs() -> dict[str, LanguageConfig]:
    tables = tomllib.loads(Path(__file__).with_name("languages.toml").read_text(encoding="utf-8"))
    return {code: LanguageConfig(code, **table) for code, table in tables.items()}
