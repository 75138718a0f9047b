"""Back-off trigram models: reweighting, pruning and encoding."""

import math

import numpy as np

from keyglot_dictionary.costs import (
    BoolArray,
    FloatArray,
    IntArray,
    quantize_backoff_weights,
    quantize_probabilities,
)
from keyglot_dictionary.ngrams import Ngrams

_MIN_BACKOFF_MASS = 1e-4
# Only a context's likeliest tokens are shown, so pruning weighs their errors more.
_LIKELY_TOKEN_EMPHASIS = 0.45
_MIN_GAIN_PER_BYTE = 1e-15
_BISECTION_STEP_COUNT = 18
_ENTRY_BYTES = 3
_CONTEXT_BYTES = 8
_SUCCESSOR_BYTES = 4
_MAX_SUCCESSOR_COUNT = 1 << 16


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

    def prune(self, max_byte_count: int) -> "TrigramModel":
        """Keep the n-grams that improve the model most per byte, up to `max_byte_count`."""
        context_probabilities = self.unigrams[self._bigram_contexts]
        bigram_gains = context_probabilities * _compute_gain(
            self.bigrams.probabilities,
            self._bigram_weights[self._bigram_contexts] * self._bigram_fallbacks,
        )
        pair_probabilities = context_probabilities * self.bigrams.probabilities
        trigram_gains = pair_probabilities[self._trigram_contexts] * _compute_gain(
            self.trigrams.probabilities,
            self._trigram_weights[self._trigram_contexts] * self._trigram_fallbacks,
        )
        # Bisect for the lowest gain per byte whose selection fits.
        low, high = _MIN_GAIN_PER_BYTE, 1.0
        for _ in range(_BISECTION_STEP_COUNT):
            middle = math.sqrt(low * high)
            if (
                self._count_bytes(*self._select(bigram_gains, trigram_gains, middle))
                > max_byte_count
            ):
                low = middle
            else:
                high = middle
        has_bigram, has_trigram = self._select(bigram_gains, trigram_gains, high)
        return TrigramModel(
            self.unigrams, self.bigrams.select(has_bigram), self.trigrams.select(has_trigram)
        )

    def encode(self) -> list[bytes]:
        """Return the successor list, the bigram table's sections and the trigram table's."""
        successors = np.union1d(self.bigrams.tokens[:, -1], self.trigrams.tokens[:, -1])
        if len(successors) > _MAX_SUCCESSOR_COUNT:
            raise ValueError(f"successor count {len(successors)} exceeds {_MAX_SUCCESSOR_COUNT}")
        return [
            successors.astype("<i4").tobytes(),
            *_encode_table(self.bigrams, successors, self._bigram_contexts, self._bigram_weights),
            *_encode_table(
                self.trigrams, successors, self._trigram_contexts, self._trigram_weights
            ),
        ]

    def _select(
        self, bigram_gains: FloatArray, trigram_gains: FloatArray, min_gain_per_byte: float
    ) -> tuple[BoolArray, BoolArray]:
        """Select n-grams. A context's trigrams must also pay for its record and its bigram."""
        min_gain = min_gain_per_byte * _ENTRY_BYTES
        trigram_surpluses = np.maximum(trigram_gains - min_gain, 0)
        context_surpluses = np.maximum(
            np.bincount(self._trigram_contexts, trigram_surpluses, len(bigram_gains))
            - min_gain_per_byte * _CONTEXT_BYTES,
            0,
        )
        has_bigram = bigram_gains + context_surpluses > min_gain
        has_context = has_bigram & (context_surpluses > 0)
        return has_bigram, has_context[self._trigram_contexts] & (trigram_surpluses > 0)

    def _count_bytes(self, has_bigram: BoolArray, has_trigram: BoolArray) -> int:
        return (
            _ENTRY_BYTES * int(has_bigram.sum() + has_trigram.sum())
            + _CONTEXT_BYTES * _count_distinct(self._bigram_contexts[has_bigram])
            + _CONTEXT_BYTES * _count_distinct(self._trigram_contexts[has_trigram])
            + _SUCCESSOR_BYTES * _count_distinct(self.bigrams.tokens[has_bigram, 1])
        )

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


def _compute_gain(exact: FloatArray, approximate: FloatArray) -> FloatArray:
    divergence = exact * np.log(exact / approximate) - exact + approximate
    emphasis = np.maximum(exact, approximate) ** _LIKELY_TOKEN_EMPHASIS
    return np.asarray(divergence * emphasis, dtype=np.float64)


def _count_distinct(values: IntArray) -> int:
    return int(np.count_nonzero(np.bincount(values)))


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
