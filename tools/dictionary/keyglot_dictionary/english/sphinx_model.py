"""Reads the trigram model of the `pocketsphinx` package from its bit-packed trie file."""

import struct
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import pocketsphinx

from keyglot_dictionary.costs import FloatArray, IntArray
from keyglot_dictionary.ngrams import Ngrams
from keyglot_dictionary.source import WordNgrams

_HEADER = struct.Struct("<19sB3I4x")
_UNIGRAM = np.dtype([("probability", "<f4"), ("backoff", "<f4"), ("first_bigram", "<u4")])
_LOGARITHM_BASE = 1.0001
_QUANTIZER_BITS = 16
_PADDING_BYTES = 8


@dataclass(frozen=True)
class SphinxModel:
    frequencies: dict[str, float]
    ngrams: WordNgrams


def read_sphinx_model() -> SphinxModel:
    """Read the model. The file stores each n-gram under its last word, then earlier words."""
    data = Path(pocketsphinx.get_model_path("en-us/en-us.lm.bin")).read_bytes()
    _, _, word_count, bigram_count, trigram_count = _HEADER.unpack_from(data)
    offset = _HEADER.size
    tables = np.frombuffer(data, "<f4", 3 << _QUANTIZER_BITS, offset).reshape(3, -1)
    bigram_table, _, trigram_table = _convert_logarithms(tables.astype(np.float64))
    offset += tables.nbytes
    unigrams = np.frombuffer(data, _UNIGRAM, word_count + 1, offset)
    offset += unigrams.nbytes

    word_bits = word_count.bit_length()
    bigram_widths = [word_bits, _QUANTIZER_BITS, _QUANTIZER_BITS, trigram_count.bit_length()]
    bigram_fields, offset = _read_records(data, offset, bigram_count + 1, bigram_widths)
    trigram_widths = [word_bits, _QUANTIZER_BITS]
    trigram_fields, offset = _read_records(data, offset, trigram_count + 1, trigram_widths)
    vocabulary = data[offset + 4 :].decode().split("\0")[:word_count]

    # The header's counts include unused records; the index fields give the true counts.
    last_words = _expand_ranges(unigrams["first_bigram"].astype(np.int64))
    previous_words, _, bigram_indexes, first_trigrams = bigram_fields
    pairs = np.stack([previous_words[: len(last_words)], last_words], axis=1)
    pair_rows = _expand_ranges(first_trigrams[: len(pairs) + 1])
    first_words, trigram_indexes = (field[: len(pair_rows)] for field in trigram_fields)
    triples = np.column_stack([first_words, pairs[pair_rows]])

    frequencies = _convert_logarithms(unigrams["probability"][:-1].astype(np.float64))
    return SphinxModel(
        dict(zip(vocabulary, frequencies.tolist(), strict=True)),
        WordNgrams(
            vocabulary,
            Ngrams(pairs, bigram_table[bigram_indexes[: len(pairs)]]),
            Ngrams(triples, trigram_table[trigram_indexes]),
        ),
    )


def _convert_logarithms(logarithms: FloatArray) -> FloatArray:
    return np.power(_LOGARITHM_BASE, logarithms)


def _expand_ranges(starts: IntArray) -> IntArray:
    """Return, for each child record, the index of the parent whose range contains it."""
    return np.repeat(np.arange(len(starts) - 1), np.diff(starts))


def _read_records(
    data: bytes, offset: int, record_count: int, widths: list[int]
) -> tuple[list[IntArray], int]:
    """Return one array per bit field, and the offset of the next section."""
    byte_count = (record_count * sum(widths) + 7) // 8 + _PADDING_BYTES
    section = np.frombuffer(data, np.uint8, byte_count, offset)
    positions = np.arange(record_count) * sum(widths)
    fields = []
    for width in widths:
        windows = np.zeros(record_count, dtype=np.int64)
        for index in range(4):
            windows |= section[(positions >> 3) + index].astype(np.int64) << 8 * index
        fields.append(windows >> (positions & 7) & (1 << width) - 1)
        positions = positions + width
    return fields, offset + byte_count
