"""A character trigram model, which gives a probability to words outside the dictionary."""

from collections.abc import Iterable, Mapping

import numpy as np

from keyglot_dictionary.smoothing import train_trigram_model
from keyglot_dictionary.trigram_model import TrigramModel

WORD_BOUNDARY = 0


def train_character_model(keys: Iterable[str], symbols: Mapping[str, int]) -> TrigramModel:
    """Train with interpolated absolute discounting. Each word counts once."""
    sequence = [WORD_BOUNDARY]
    for key in keys:
        sequence.extend(symbols[character] for character in key)
        sequence.append(WORD_BOUNDARY)
    tokens = np.array(sequence, dtype=np.int64)

    unigrams = np.bincount(tokens, minlength=len(symbols) + 1) / len(tokens)
    pairs = np.stack([tokens[:-1], tokens[1:]], axis=1)
    windows = np.stack([tokens[:-2], tokens[1:-1], tokens[2:]], axis=1)
    return train_trigram_model(unigrams, pairs, windows[windows[:, 1] != WORD_BOUNDARY])
