"""Encodes a `DictionarySource` in the binary format that docs/prediction.md specifies."""

import struct
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence

import numpy as np

from keyglot_dictionary.bloom_filter import build_bloom_filter
from keyglot_dictionary.character_model import train_character_model
from keyglot_dictionary.costs import quantize_probabilities
from keyglot_dictionary.folding import fold_word, get_case_mask
from keyglot_dictionary.ngrams import create_empty_ngrams
from keyglot_dictionary.pruning import Objective, prune_model
from keyglot_dictionary.source import SENTENCE_START, DictionarySource, WordEntry
from keyglot_dictionary.trie import ROOT, Trie, build_trie
from keyglot_dictionary.trigram_model import TrigramModel

MAGIC = b"KGDC"
FORMAT_VERSION = 1

_MAX_ALPHABET_SIZE = 255
_MAX_CODE_UNIT = "\uffff"
_MIN_UNLISTED_PROBABILITY = 0.005
_SENTENCE_START_PROBABILITY = 0.1
_WORDS_PER_CHARACTER_MODEL_BYTE = 2
_CHARACTER_OBJECTIVE = Objective(emphasis=0.45)
_WORD_OBJECTIVE = Objective(emphasis=0.35, top_choice_weight=4)


def encode_dictionary(source: DictionarySource) -> bytes:
    """Return the dictionary file. Words with a character outside the alphabet are left out."""
    entries = _merge_case_variants(source.words, source.language)
    if not entries:
        raise ValueError(f"words is empty for language {source.language!r}")
    alphabet = _select_alphabet(entries)
    symbols = {character: index + 1 for index, character in enumerate(alphabet)}
    entries = {key: entries[key] for key in sorted(entries) if set(key) <= symbols.keys()}

    frequencies = np.array([entry.frequency for entry in entries.values()])
    costs = quantize_probabilities(frequencies).tolist()
    trie = build_trie(dict(zip(entries, costs, strict=True)), symbols)
    entries_by_node = {trie.nodes_by_key[key]: entry for key, entry in entries.items()}
    masks = {node: get_case_mask(entry.text) for node, entry in entries_by_node.items()}

    rare_keys = {fold_word(word, source.language) for word in source.rare_words} - entries.keys()
    unlisted_probability = max(1 - frequencies.sum(), _MIN_UNLISTED_PROBABILITY)
    character_model = prune_model(
        train_character_model(entries, symbols),
        len(entries) // _WORDS_PER_CHARACTER_MODEL_BYTE,
        _CHARACTER_OBJECTIVE,
    )
    return _join_sections(
        [
            _pack("<u2", map(ord, alphabet)),
            _pack("u1", trie.symbols),
            _pack("<u2", trie.subtree_sizes),
            _pack("u1", trie.subtree_costs),
            _pack("u1", trie.word_costs),
            _pack("<i4", (node for node, mask in masks.items() if mask)),
            _pack("<u2", (mask for mask in masks.values() if mask)),
            _pack("<i4", (node for node, entry in entries_by_node.items() if entry.is_offensive)),
            build_bloom_filter(rare_keys),
            _pack("u1", quantize_probabilities(np.array([unlisted_probability]))),
            _pack("u1", quantize_probabilities(character_model.unigrams)),
            *character_model.encode(),
            *_build_word_model(source, trie, entries_by_node).encode(),
        ]
    )


def _merge_case_variants(words: Sequence[WordEntry], language: str) -> dict[str, WordEntry]:
    """Return one entry per lookup key, with the most frequent variant as its display form."""
    entries: dict[str, WordEntry] = {}
    for word in sorted(words, key=lambda word: (-word.frequency, word.text)):
        if not word.text or not 0 < word.frequency <= 1:
            raise ValueError(f"expected non-empty text and 0 < frequency <= 1, got {word}")
        key = fold_word(word.text, language)
        merged = entries.get(key, WordEntry(word.text, 0))
        entries[key] = WordEntry(
            merged.text, merged.frequency + word.frequency, merged.is_offensive or word.is_offensive
        )
    return entries


def _select_alphabet(keys: Iterable[str]) -> list[str]:
    counts = Counter(character for key in keys for character in key if character <= _MAX_CODE_UNIT)
    return sorted(character for character, _ in counts.most_common(_MAX_ALPHABET_SIZE))


def _build_word_model(
    source: DictionarySource, trie: Trie, entries_by_node: Mapping[int, WordEntry]
) -> TrigramModel:
    """Return the word model with trie nodes as tokens; the root is the sentence start."""
    unigrams = np.zeros(len(trie.symbols))
    unigrams[list(entries_by_node)] = [entry.frequency for entry in entries_by_node.values()]
    unigrams[ROOT] = _SENTENCE_START_PROBABILITY
    if source.ngrams is None:
        return TrigramModel(unigrams, create_empty_ngrams(2), create_empty_ngrams(3))

    nodes_by_key = trie.nodes_by_key | {SENTENCE_START: ROOT}
    keys = (fold_word(word, source.language) for word in source.ngrams.vocabulary)
    nodes = np.array([nodes_by_key.get(key, -1) for key in keys])
    bigrams = source.ngrams.bigrams.map_tokens(nodes)
    trigrams = source.ngrams.trigrams.map_tokens(nodes)
    model = TrigramModel(
        unigrams,
        bigrams.select(bigrams.tokens[:, -1] != ROOT),
        trigrams.select(trigrams.tokens[:, -1] != ROOT),
    )
    return prune_model(model, source.max_ngram_bytes, _WORD_OBJECTIVE)


def _pack(data_type: str, values: Iterable[int]) -> bytes:
    return np.fromiter(values, dtype=data_type).tobytes()


def _join_sections(sections: Sequence[bytes]) -> bytes:
    """Prefix each section with its byte length and pad it to a multiple of 4 bytes."""
    parts = [MAGIC, struct.pack("<I", FORMAT_VERSION)]
    for section in sections:
        parts += [struct.pack("<I", len(section)), section, bytes(-len(section) % 4)]
    return b"".join(parts)
