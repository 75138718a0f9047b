"""Trains a trigram model from observed n-grams."""

import numpy as np

from keyglot_dictionary.costs import FloatArray, IntArray
from keyglot_dictionary.ngrams import Ngrams, pack_tokens
from keyglot_dictionary.trigram_model import TrigramModel

_DISCOUNT = 0.75


def train_trigram_model(unigrams: FloatArray, pairs: IntArray, triples: IntArray) -> TrigramModel:
    """Use interpolated absolute discounting. `pairs` and `triples` have one row per occurrence."""
    pairs, pair_counts = _count_rows(pairs)
    bigrams = _estimate_probabilities(pairs, pair_counts, unigrams[pairs[:, 1]])

    triples, triple_counts = _count_rows(triples)
    fallbacks = bigrams.probabilities[bigrams.find_rows(triples[:, 1:])]
    trigrams = _estimate_probabilities(triples, triple_counts, fallbacks)
    return TrigramModel(unigrams, bigrams, trigrams)


def _count_rows(rows: IntArray) -> tuple[IntArray, IntArray]:
    _, indexes, counts = np.unique(pack_tokens(rows), return_index=True, return_counts=True)
    return rows[indexes], counts


def _estimate_probabilities(tokens: IntArray, counts: IntArray, fallbacks: FloatArray) -> Ngrams:
    _, contexts = np.unique(pack_tokens(tokens[:, :-1]), return_inverse=True)
    totals = np.bincount(contexts, counts)[contexts]
    discounted = _DISCOUNT * np.bincount(contexts)[contexts]
    return Ngrams(tokens, (counts - _DISCOUNT + discounted * fallbacks) / totals)
