"""Probabilities as one-byte costs: negative natural logarithms in tenths."""

import numpy as np
from numpy.typing import NDArray

BoolArray = NDArray[np.bool_]
FloatArray = NDArray[np.float64]
IntArray = NDArray[np.int64]

STEPS_PER_NAT = 10
NO_WORD = 255


def quantize_probabilities(probabilities: FloatArray) -> IntArray:
    """Return costs from 0 to 254; 255 is reserved for `NO_WORD`."""
    return _quantize(probabilities, 0, NO_WORD - 1)


def quantize_backoff_weights(weights: FloatArray) -> IntArray:
    """Return costs as two's-complement bytes, because a weight can exceed 1."""
    return _quantize(weights, -128, 127) & 0xFF


def _quantize(values: FloatArray, minimum: int, maximum: int) -> IntArray:
    costs = np.rint(-np.log(np.maximum(values, 1e-30)) * STEPS_PER_NAT)
    return np.asarray(np.clip(costs, minimum, maximum), dtype=np.int64)
