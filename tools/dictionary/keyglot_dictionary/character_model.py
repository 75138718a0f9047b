"""A character trigram model, which gives a probability to words outside the dictionary."""

from collections.abc import Iterable, Mapping

import numpy as np

from keyglot_dictionary.costs import FloatArray, IntArray
from keyglot_dictionary.ngrams import Ngrams, pack_tokens
from keyglot_dictionary.trigram_model import TrigramModel

WORD_BOUNDARY = 0
_DISCOUNT = 0.75


def train_character_model(keys: Iterable[str], symbols: Mapping[str, int]) -> TrigramModel:
    """Train with interpolated absolute discounting. Each word counts once."""
    sequence = [WORD_BOUNDARY]
    for key in keys:
        sequence.extend(symbols[character] for character in key)
        sequence.append(WORD_BOUNDARY)
    tokens = np.array(sequence, dtype=np.int64)

    unigrams = np.bincount(tokens, minlength=len(symbols) + 1) / len(tokens)
    pairs, pair_counts = _count_rows(np.stack([tokens[:-1], tokens[1:]], axis=1))
    bigrams = _estimate_probabilities(pairs, pair_counts, unigrams[pairs[:, 1]])

    windows = np.stack([tokens[:-2], tokens[1:-1], tokens[2:]], axis=1)
    triples, triple_counts = _count_rows(windows[windows[:, 1] != WORD_BOUNDARY])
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
