"""Adapts the speech recognition model to typed text."""

from collections.abc import Sequence
from string import ascii_lowercase

import numpy as np

from keyglot_dictionary.costs import FloatArray
from keyglot_dictionary.english.sphinx_model import SphinxModel
from keyglot_dictionary.ngrams import Ngrams
from keyglot_dictionary.source import WordEntry, WordNgrams
from keyglot_dictionary.trigram_model import TrigramModel

# Transcripts hold hesitations and spelled-out letters that people seldom type.
_SPOKEN_TOKENS = frozenset(
    {"ah", "eh", "er", "hm", "mm", "uh", "um", *ascii_lowercase} - {"a", "i"}
)
_SPOKEN_TOKEN_WEIGHT = 0.1
_NEGLIGIBLE_WEIGHT = 1e-6
_CONTEXT_FREE_SHARE = 0.05


def adapt_ngrams(model: SphinxModel, words: Sequence[WordEntry]) -> WordNgrams:
    """Share out the probability of tokens that are not in `words`, such as the sentence end.

    A part of every context's probability is then reserved for the frequencies of `words`, so that
    words which the transcripts lack stay possible everywhere.
    """
    vocabulary = model.ngrams.vocabulary
    frequencies = {word.text.lower(): word.frequency for word in words}
    spoken = np.array([model.frequencies[word] for word in vocabulary])
    typed = np.array([frequencies.get(word, 0) for word in vocabulary])
    weights = np.array(
        [_SPOKEN_TOKEN_WEIGHT if word in _SPOKEN_TOKENS else 1 for word in vocabulary]
    )
    original = TrigramModel(spoken, model.ngrams.bigrams.sort(), model.ngrams.trigrams.sort())
    adapted = original.reweight(np.where(typed > 0, weights, _NEGLIGIBLE_WEIGHT))
    return WordNgrams(
        vocabulary, _interpolate(adapted.bigrams, typed), _interpolate(adapted.trigrams, typed)
    )


def _interpolate(ngrams: Ngrams, unigrams: FloatArray) -> Ngrams:
    context_free = _CONTEXT_FREE_SHARE * unigrams[ngrams.tokens[:, -1]]
    return Ngrams(ngrams.tokens, (1 - _CONTEXT_FREE_SHARE) * ngrams.probabilities + context_free)
