"""Adapts the speech recognition model to typed text."""

from collections.abc import Sequence

import numpy as np

from keyglot_dictionary.english.sphinx_model import SphinxModel
from keyglot_dictionary.ngrams import TrigramModel
from keyglot_dictionary.source import WordEntry, WordNgrams

_ADAPTATION_EXPONENT = 0.5
_NEGLIGIBLE_WEIGHT = 1e-6


def adapt_ngrams(model: SphinxModel, words: Sequence[WordEntry]) -> WordNgrams:
    """Move each word's probability in every context towards its frequency in `words`.

    This lowers fillers and spelled-out numbers, and shares out the probability of tokens that
    are never typed, such as the sentence end.
    """
    vocabulary = model.ngrams.vocabulary
    frequencies = {word.text.lower(): word.frequency for word in words}
    spoken = np.array([model.frequencies[word] for word in vocabulary])
    typed = np.array([frequencies.get(word, 0) for word in vocabulary])
    weights = np.maximum((typed / spoken) ** _ADAPTATION_EXPONENT, _NEGLIGIBLE_WEIGHT)
    original = TrigramModel(spoken, model.ngrams.bigrams.sort(), model.ngrams.trigrams.sort())
    adapted = original.reweight(weights)
    return WordNgrams(vocabulary, adapted.bigrams, adapted.trigrams)
