"""Shrinks a trigram model to a byte budget, keeping the n-grams that matter most per byte."""

import math
from dataclasses import dataclass

import numpy as np

from keyglot_dictionary.costs import BoolArray, FloatArray, IntArray
from keyglot_dictionary.trigram_model import TrigramModel

_MIN_GAIN_PER_BYTE = 1e-15
_BISECTION_STEP_COUNT = 18
_ENTRY_BYTES = 3
_CONTEXT_BYTES = 8
_SUCCESSOR_BYTES = 4


@dataclass(frozen=True)
class Objective:
    """What an n-gram gains beyond relative entropy.

    Its divergence is multiplied by its probability to the power `emphasis`, because errors in
    likely tokens matter more. `top_choice_weight` rewards keeping a context's likeliest token.
    """

    emphasis: float
    top_choice_weight: float = 0


def prune_model(model: TrigramModel, max_byte_count: int, objective: Objective) -> TrigramModel:
    gains = _compute_gains(model, objective)
    # Bisect for the lowest gain per byte whose selection fits.
    low, high = _MIN_GAIN_PER_BYTE, 1.0
    for _ in range(_BISECTION_STEP_COUNT):
        middle = math.sqrt(low * high)
        if _count_bytes(model, *_select_rows(model, *gains, middle)) > max_byte_count:
            low = middle
        else:
            high = middle
    has_bigram, has_trigram = _select_rows(model, *gains, high)
    return TrigramModel(
        model.unigrams, model.bigrams.select(has_bigram), model.trigrams.select(has_trigram)
    )


def _compute_gains(model: TrigramModel, objective: Objective) -> tuple[FloatArray, FloatArray]:
    bigrams, trigrams = model.bigrams.probabilities, model.trigrams.probabilities
    bigram_gains = _compute_divergence(bigrams, model.bigram_fallbacks, objective.emphasis)
    trigram_gains = _compute_divergence(trigrams, model.trigram_fallbacks, objective.emphasis)

    # Without a context's top row, the lower order's top choice would be offered in its place.
    top_rows = _find_top_rows(model.bigram_contexts, bigrams)
    first_tokens, top_tokens = model.bigrams.tokens[top_rows].T
    # Token 0 is a sentence start or a word boundary, which is never offered.
    top_choices = np.full(len(model.unigrams), 1 + model.unigrams[1:].argmax())
    rivals = model.get_bigram_probabilities(
        np.column_stack([first_tokens, top_choices[first_tokens]])
    )
    bigram_gains[top_rows] += objective.top_choice_weight * (bigrams[top_rows] - rivals).clip(0)

    top_choices[first_tokens] = top_tokens
    top_rows = _find_top_rows(model.trigram_contexts, trigrams)
    rivals = model.get_trigram_probabilities(
        model.trigram_contexts[top_rows], top_choices[model.trigrams.tokens[top_rows, 1]]
    )
    trigram_gains[top_rows] += objective.top_choice_weight * (trigrams[top_rows] - rivals).clip(0)

    context_probabilities = model.unigrams[model.bigram_contexts]
    pair_probabilities = context_probabilities * bigrams
    return (
        context_probabilities * bigram_gains,
        pair_probabilities[model.trigram_contexts] * trigram_gains,
    )


def _compute_divergence(exact: FloatArray, approximate: FloatArray, emphasis: float) -> FloatArray:
    divergence = exact * np.log(exact / approximate) - exact + approximate
    return np.asarray(divergence * np.maximum(exact, approximate) ** emphasis, dtype=np.float64)


def _find_top_rows(contexts: IntArray, probabilities: FloatArray) -> IntArray:
    """Return the likeliest row of each context."""
    rows = np.lexsort((-probabilities, contexts))
    _, first_indexes = np.unique(contexts[rows], return_index=True)
    return np.asarray(rows[first_indexes], dtype=np.int64)


def _select_rows(
    model: TrigramModel,
    bigram_gains: FloatArray,
    trigram_gains: FloatArray,
    min_gain_per_byte: float,
) -> tuple[BoolArray, BoolArray]:
    """A context's trigrams must also pay for its record and for its bigram."""
    min_gain = min_gain_per_byte * _ENTRY_BYTES
    trigram_surpluses = np.maximum(trigram_gains - min_gain, 0)
    context_surpluses = np.maximum(
        np.bincount(model.trigram_contexts, trigram_surpluses, len(bigram_gains))
        - min_gain_per_byte * _CONTEXT_BYTES,
        0,
    )
    has_bigram = bigram_gains + context_surpluses > min_gain
    has_context = has_bigram & (context_surpluses > 0)
    return has_bigram, has_context[model.trigram_contexts] & (trigram_surpluses > 0)


def _count_bytes(model: TrigramModel, has_bigram: BoolArray, has_trigram: BoolArray) -> int:
    return (
        _ENTRY_BYTES * int(has_bigram.sum() + has_trigram.sum())
        + _CONTEXT_BYTES * _count_distinct(model.bigram_contexts[has_bigram])
        + _CONTEXT_BYTES * _count_distinct(model.trigram_contexts[has_trigram])
        + _SUCCESSOR_BYTES * _count_distinct(model.bigrams.tokens[has_bigram, 1])
    )


def _count_distinct(values: IntArray) -> int:
    return int(np.count_nonzero(np.bincount(values)))
