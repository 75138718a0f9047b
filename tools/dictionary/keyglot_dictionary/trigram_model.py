"""Back-off trigram models: lookup, reweighting and encoding."""

import numpy as np

from keyglot_dictionary.costs import (
    FloatArray,
    IntArray,
    quantize_backoff_weights,
    quantize_probabilities,
)
from keyglot_dictionary.ngrams import Ngrams

_MIN_BACKOFF_MASS = 1e-4
_MAX_SUCCESSOR_COUNT = 1 << 16


class TrigramModel:
    """Sorted n-gram tables, with the back-off weights that make each context sum to 1."""

    def __init__(self, unigrams: FloatArray, bigrams: Ngrams, trigrams: Ngrams) -> None:
        self.unigrams = unigrams
        self.bigrams = bigrams
        # A trigram's context is stored as the row of its first two tokens in the bigram table.
        context_rows = bigrams.find_rows(trigrams.tokens[:, :2])
        self.trigrams = trigrams.select(context_rows >= 0)
        self.bigram_contexts = bigrams.tokens[:, 0]
        self.trigram_contexts = context_rows[context_rows >= 0]

        lower_order = unigrams[bigrams.tokens[:, 1]]
        self._bigram_weights = _compute_backoff_weights(
            self.bigram_contexts, bigrams.probabilities, lower_order, len(unigrams)
        )
        # A row's fallback is the probability that it would get if it were not listed.
        self.bigram_fallbacks = self._bigram_weights[self.bigram_contexts] * lower_order

        lower_order = self.get_bigram_probabilities(self.trigrams.tokens[:, 1:])
        self._trigram_weights = _compute_backoff_weights(
            self.trigram_contexts, self.trigrams.probabilities, lower_order, len(bigrams.tokens)
        )
        self.trigram_fallbacks = self._trigram_weights[self.trigram_contexts] * lower_order

    def reweight(
        self, weights: FloatArray, pair_weights: FloatArray | None = None
    ) -> "TrigramModel":
        """Multiply the probability of token `t` by `weights[t]` and normalize every context.

        `pair_weights[row]` also multiplies every n-gram that ends in that row of the bigram table.
        """
        plain_factors = weights[self.bigrams.tokens[:, 1]]
        bigram_factors = plain_factors
        trigram_factors = weights[self.trigrams.tokens[:, 2]]
        if pair_weights is not None:
            rows = self.bigrams.find_rows(self.trigrams.tokens[:, 1:])
            bigram_factors = plain_factors * pair_weights
            trigram_factors *= np.where(rows >= 0, pair_weights[rows], 1)

        unigram_total = float(self.unigrams @ weights)
        bigram_totals = self._bigram_weights * unigram_total + np.bincount(
            self.bigram_contexts,
            bigram_factors * self.bigrams.probabilities - plain_factors * self.bigram_fallbacks,
            len(self.unigrams),
        )
        trigram_totals = self._trigram_weights * bigram_totals[self.bigrams.tokens[:, 1]]
        trigram_totals += np.bincount(
            self.trigram_contexts,
            trigram_factors * (self.trigrams.probabilities - self.trigram_fallbacks),
            len(self.bigrams.tokens),
        )
        return TrigramModel(
            self.unigrams * weights / unigram_total,
            self.bigrams.scale(bigram_factors / bigram_totals[self.bigram_contexts]),
            self.trigrams.scale(trigram_factors / trigram_totals[self.trigram_contexts]),
        )

    def encode(self) -> list[bytes]:
        """Return the successor list, the bigram table's sections and the trigram table's."""
        successors = np.union1d(self.bigrams.tokens[:, -1], self.trigrams.tokens[:, -1])
        if len(successors) > _MAX_SUCCESSOR_COUNT:
            raise ValueError(f"successor count {len(successors)} exceeds {_MAX_SUCCESSOR_COUNT}")
        return [
            successors.astype("<i4").tobytes(),
            *_encode_table(self.bigrams, successors, self.bigram_contexts, self._bigram_weights),
            *_encode_table(self.trigrams, successors, self.trigram_contexts, self._trigram_weights),
        ]

    def get_bigram_probabilities(self, tokens: IntArray) -> FloatArray:
        probabilities = self._bigram_weights[tokens[:, 0]] * self.unigrams[tokens[:, 1]]
        rows = self.bigrams.find_rows(tokens)
        probabilities[rows >= 0] = self.bigrams.probabilities[rows[rows >= 0]]
        return probabilities

    def get_trigram_probabilities(self, contexts: IntArray, last_tokens: IntArray) -> FloatArray:
        """`contexts` holds rows of the bigram table."""
        tokens = np.column_stack([self.bigrams.tokens[contexts], last_tokens])
        probabilities = self._trigram_weights[contexts] * self.get_bigram_probabilities(
            tokens[:, 1:]
        )
        rows = self.trigrams.find_rows(tokens)
        probabilities[rows >= 0] = self.trigrams.probabilities[rows[rows >= 0]]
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


def _encode_table(
    ngrams: Ngrams, successors: IntArray, contexts: IntArray, weights: FloatArray
) -> list[bytes]:
    keys, offsets = np.unique(contexts, return_index=True)
    return [
        (keys << 8 | quantize_backoff_weights(weights[keys])).astype("<i4").tobytes(),
        np.append(offsets, len(contexts)).astype("<i4").tobytes(),
        np.searchsorted(successors, ngrams.tokens[:, -1]).astype("<u2").tobytes(),
        quantize_probabilities(ngrams.probabilities).astype("u1").tobytes(),
    ]
