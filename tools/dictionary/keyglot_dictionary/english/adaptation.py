"""Adapts the speech recognition model to typed text."""

from collections.abc import Sequence
from itertools import chain
from string import ascii_lowercase

import numpy as np

from keyglot_dictionary.costs import FloatArray
from keyglot_dictionary.english.conversation import adapt_to_sentences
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


def adapt_ngrams(
    model: SphinxModel, words: Sequence[WordEntry], sentences: Sequence[Sequence[str]]
) -> WordNgrams:
    """Share out the probability of tokens that are not in `words`, such as the sentence end.

    The model is then adapted to `sentences`. A part of every context's probability is reserved for
    the frequencies of `words`, so that words which the transcripts lack stay possible everywhere.
    """
    frequencies = {word.text.lower(): word.frequency for word in words}
    message_words = frequencies.keys() & chain.from_iterable(sentences)
    vocabulary = [*model.ngrams.vocabulary, *sorted(message_words - model.frequencies.keys())]
    spoken = np.array([model.frequencies.get(word) or frequencies[word] for word in vocabulary])
    typed = np.array([frequencies.get(word, 0) for word in vocabulary])
    weights = np.array(
        [_SPOKEN_TOKEN_WEIGHT if word in _SPOKEN_TOKENS else 1 for word in vocabulary]
    )
    original = TrigramModel(spoken, model.ngrams.bigrams.sort(), model.ngrams.trigrams.sort())
    reweighted = original.reweight(np.where(typed > 0, weights, _NEGLIGIBLE_WEIGHT))
    adapted = adapt_to_sentences(reweighted, vocabulary, sentences)
    return WordNgrams(
        vocabulary, _interpolate(adapted.bigrams, typed), _interpolate(adapted.trigrams, typed)
    )


def _interpolate(ngrams: Ngrams, unigrams: FloatArray) -> Ngrams:
    context_free = _CONTEXT_FREE_SHARE * unigrams[ngrams.tokens[:, -1]]
    return Ngrams(ngrams.tokens, (1 - _CONTEXT_FREE_SHARE) * ngrams.probabilities + context_free)
