"""Linear interpolation of two back-off trigram models over the same tokens."""

import numpy as np

from keyglot_dictionary.costs import FloatArray, IntArray
from keyglot_dictionary.ngrams import Ngrams
from keyglot_dictionary.trigram_model import TrigramModel


def mix_models(base: TrigramModel, other: TrigramModel, shares: FloatArray) -> TrigramModel:
    """Return the n-grams of both models. After token `t`, `other` has the weight `shares[t]`."""

    def mix_ngrams(base_ngrams: Ngrams, other_ngrams: Ngrams) -> Ngrams:
        added = other_ngrams.tokens[base_ngrams.find_rows(other_ngrams.tokens) < 0]
        tokens = np.concatenate([base_ngrams.tokens, added])
        base_probabilities = np.append(base_ngrams.probabilities, get_probabilities(base, added))
        share = shares[tokens[:, -2]]
        mixed = (1 - share) * base_probabilities + share * get_probabilities(other, tokens)
        return Ngrams(tokens, mixed).sort()

    return TrigramModel(
        base.unigrams,
        mix_ngrams(base.bigrams, other.bigrams),
        mix_ngrams(base.trigrams, other.trigrams),
    )


def get_probabilities(model: TrigramModel, tokens: IntArray) -> FloatArray:
    """Return the probability of each bigram or trigram in `tokens`, listed in `model` or not."""
    probabilities = model.get_bigram_probabilities(tokens[:, -2:])
    if tokens.shape[1] == 3:
        contexts = model.bigrams.find_rows(tokens[:, :2])
        is_listed = contexts >= 0
        probabilities[is_listed] = model.get_trigram_probabilities(
            contexts[is_listed], tokens[is_listed, 2]
        )
    return probabilities
