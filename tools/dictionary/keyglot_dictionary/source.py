"""The encoder's input: what a language's word-list module produces."""

from collections.abc import Sequence
from dataclasses import dataclass

from keyglot_dictionary.ngrams import Ngrams

SENTENCE_START = "<s>"


@dataclass(frozen=True)
class WordEntry:
    """A word that can be suggested.

    `text` is the display form (`Monday`, `mañana`). `frequency` is the word's share of running
    text, between 0 and 1. An offensive word is recognized when typed but never suggested.
    """

    text: str
    frequency: float
    is_offensive: bool = False


@dataclass(frozen=True)
class WordNgrams:
    """Conditional word probabilities. The token values index `vocabulary`."""

    vocabulary: Sequence[str]
    bigrams: Ngrams
    trigrams: Ngrams


@dataclass(frozen=True)
class DictionarySource:
    """Everything that one dictionary file is encoded from.

    Frequencies are not normalized: the share that `words` leaves uncovered becomes the
    probability of an unlisted word, which makes autocorrect cautious where coverage is low.
    `rare_words` are valid spellings that resist correction but are never suggested.
    """

    language: str
    words: Sequence[WordEntry]
    rare_words: Sequence[str] = ()
    ngrams: WordNgrams | None = None
    max_ngram_bytes: int = 0
