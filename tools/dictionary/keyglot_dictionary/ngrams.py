"""Back-off trigram models over integer tokens: pruning and encoding."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from keyglot_dictionary.costs import (
    FloatArray,
    IntArray,
    quantize_backoff_weights,
    quantize_probabilities,
)

_TOKEN_BITS = 21
_MIN_BACKOFF_MASS = 1e-4


@dataclass(frozen=True)
class Ngrams:
    """N-grams of one order: a row of `tokens` each, and P(last token | earlier tokens)."""

    tokens: IntArray
    probabilities: FloatArray

    def select(self, rows: IntArray | NDArray[np.bool_]) -> "Ngrams":
        return Ngrams(self.tokens[rows], self.probabilities[rows])

    def scale(self, factors: FloatArray) -> "Ngrams":
        return Ngrams(self.tokens, self.probabilities * factors)

    def sort(self) -> "Ngrams":
        return self.select(np.argsort(pack_tokens(self.tokens), kind="stable"))

    def map_tokens(self, new_tokens: IntArray) -> "Ngrams":
        """Replace token `t` with `new_tokens[t]`, dropping rows where that is negative."""
        tokens = new_tokens[self.tokens]
        return Ngrams(tokens, self.probabilities).select(tokens.min(axis=1) >= 0).sort()

    def find_rows(self, tokens: IntArray) -> IntArray:
        """Return the row of each n-gram in `tokens`, or -1. The table must be sorted."""
        keys = np.append(pack_tokens(self.tokens), np.iinfo(np.int64).max)
        queries = pack_tokens(tokens)
        rows = np.searchsorted(keys, queries)
        return np.where(keys[rows] == queries, rows, -1)


def pack_tokens(tokens: IntArray) -> IntArray:
    """Return one integer per row that sorts as the row does."""
    keys = np.zeros(len(tokens), dtype=np.int64)
    for column in tokens.T:
        keys = keys << _TOKEN_BITS | column
    return keys


def create_empty_ngrams(order: int) -> Ngrams:
    return Ngrams(np.zeros((0, order), dtype=np.int64), np.zeros(0))


class TrigramModel:
    """Sorted n-gram tables, with the back-off weights that make each context sum to 1."""

    def __init__(self, unigrams: FloatArray, bigrams: Ngrams, trigrams: Ngrams) -> None:
        self.unigrams = unigrams
        self.bigrams = bigrams
        # A trigram's context is stored as the row of its first two tokens in the bigram table.
        context_rows = bigrams.find_rows(trigrams.tokens[:, :2])
        self.trigrams = trigrams.select(context_rows >= 0)
        self._bigram_contexts = bigrams.tokens[:, 0]
        self._trigram_contexts = context_rows[context_rows >= 0]

        self._bigram_fallbacks = unigrams[bigrams.tokens[:, 1]]
        self._bigram_weights = _compute_backoff_weights(
            self._bigram_contexts, bigrams.probabilities, self._bigram_fallbacks, len(unigrams)
        )
        self._trigram_fallbacks = self._get_bigram_probabilities(self.trigrams.tokens[:, 1:])
        self._trigram_weights = _compute_backoff_weights(
            self._trigram_contexts,
            self.trigrams.probabilities,
            self._trigram_fallbacks,
            len(bigrams.tokens),
        )

    def reweight(self, weights: FloatArray) -> "TrigramModel":
        """Multiply the probability of token `t` by `weights[t]` and normalize every context."""
        unigram_total = float(self.unigrams @ weights)
        bigram_factors = weights[self.bigrams.tokens[:, 1]]
        bigram_fallbacks = self._bigram_weights[self._bigram_contexts] * self._bigram_fallbacks
        bigram_totals = self._bigram_weights * unigram_total + np.bincount(
            self._bigram_contexts,
            bigram_factors * (self.bigrams.probabilities - bigram_fallbacks),
            len(self.unigrams),
        )
        trigram_factors = weights[self.trigrams.tokens[:, 2]]
        trigram_fallbacks = self._trigram_weights[self._trigram_contexts] * self._trigram_fallbacks
        trigram_totals = self._trigram_weights * bigram_totals[self.bigrams.tokens[:, 1]]
        trigram_totals += np.bincount(
            self._trigram_contexts,
            trigram_factors * (self.trigrams.probabilities - trigram_fallbacks),
            len(self.bigrams.tokens),
        )
        return TrigramModel(
            self.unigrams * weights / unigram_total,
            self.bigrams.scale(bigram_factors / bigram_totals[self._bigram_contexts]),
            self.trigrams.scale(trigram_factors / trigram_totals[self._trigram_contexts]),
        )

    def prune(self, max_ngram_count: int) -> "TrigramModel":
        """Keep the n-grams whose removal would raise the relative entropy most."""
        context_probabilities = self.unigrams[self._bigram_contexts]
        bigram_gains = context_probabilities * _compute_divergence(
            self.bigrams.probabilities,
            self._bigram_weights[self._bigram_contexts] * self._bigram_fallbacks,
        )
        pair_probabilities = context_probabilities * self.bigrams.probabilities
        trigram_gains = pair_probabilities[self._trigram_contexts] * _compute_divergence(
            self.trigrams.probabilities,
            self._trigram_weights[self._trigram_contexts] * self._trigram_fallbacks,
        )
        np.maximum.at(bigram_gains, self._trigram_contexts, trigram_gains)

        gains = np.concatenate([bigram_gains, trigram_gains])
        is_kept = np.zeros(len(gains), dtype=np.bool_)
        is_kept[np.argsort(-gains, kind="stable")[:max_ngram_count]] = True
        return TrigramModel(
            self.unigrams,
            self.bigrams.select(is_kept[: len(bigram_gains)]),
            self.trigrams.select(is_kept[len(bigram_gains) :]),
        )

    def encode(self) -> list[bytes]:
        """Return the contexts, offsets and entries of the bigrams, then of the trigrams."""
        return [
            *_encode_table(self.bigrams, self._bigram_contexts, self._bigram_weights),
            *_encode_table(self.trigrams, self._trigram_contexts, self._trigram_weights),
        ]

    def _get_bigram_probabilities(self, tokens: IntArray) -> FloatArray:
        probabilities = self._bigram_weights[tokens[:, 0]] * self.unigrams[tokens[:, 1]]
        rows = self.bigrams.find_rows(tokens)
        probabilities[rows >= 0] = self.bigrams.probabilities[rows[rows >= 0]]
        return probabilities


def _compute_backoff_weights(
    contexts: IntArray, probabilities: FloatArray, fallbacks: FloatArray, context_count: int
) -> FloatArray:
    remaining = 1.0 - np.bincount(contexts, probabilities, context_count)
    fallback_remaining = 1.0 - np.bincount(contexts, fallbacks, context_count)
    return np.asarray(
        np.maximum(remaining, _MIN_BACKOFF_MASS)
        / np.maximum(fallback_remaining, _MIN_BACKOFF_MASS),
        dtype=np.float64,
    )


def _compute_divergence(exact: FloatArray, approximate: FloatArray) -> FloatArray:
    return np.asarray(exact * np.log(exact / approximate) - exact + approximate, dtype=np.float64)


def _encode_table(ngrams: Ngrams, contexts: IntArray, weights: FloatArray) -> list[bytes]:
    keys, offsets = np.unique(contexts, return_index=True)
    arrays = [
        keys << 8 | quantize_backoff_weights(weights[keys]),
        np.append(offsets, len(contexts)),
        ngrams.tokens[:, -1] << 8 | quantize_probabilities(ngrams.probabilities),
    ]
    return [array.astype("<i4").tobytes() for array in arrays]
