"""Tables of n-grams over integer tokens."""

from dataclasses import dataclass

import numpy as np

from keyglot_dictionary.costs import BoolArray, FloatArray, IntArray

_TOKEN_BITS = 21


@dataclass(frozen=True)
class Ngrams:
    """N-grams of one order: a row of `tokens` each, and P(last token | earlier tokens)."""

    tokens: IntArray
    probabilities: FloatArray

    def select(self, rows: IntArray | BoolArray) -> "Ngrams":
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
