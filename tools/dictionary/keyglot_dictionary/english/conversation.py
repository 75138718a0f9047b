"""Reads the model-written chat messages and moves a trigram model towards them."""

import re
from collections.abc import Mapping, Sequence
from pathlib import Path

import numpy as np

from keyglot_dictionary.costs import FloatArray, IntArray
from keyglot_dictionary.english.mixture import mix_models
from keyglot_dictionary.smoothing import train_trigram_model
from keyglot_dictionary.source import SENTENCE_START
from keyglot_dictionary.trigram_model import TrigramModel

_MESSAGE_DIRECTORY = Path(__file__).with_name("messages")
_SENTENCE_END = re.compile(r"[.!?\n]")
_WORD = re.compile(r"\w+(?:'\w+)*")
# Text by one writer predicts itself too well, so these two are set cautiously.
_RATIO_EXPONENT = 0.5
_MESSAGE_SHARE = 0.05
# Added to observed and expected counts, so that chance moves a rare word or pair little.
_PRIOR_COUNT = 3
# The share of the messages is halved after a word that they continue this many times.
_HALF_SHARE_COUNT = 20
_MAX_SHARE = 0.25


def read_sentences() -> list[list[str]]:
    paths = sorted(_MESSAGE_DIRECTORY.glob("*.txt"))
    return split_sentences("\n".join(path.read_text("utf-8") for path in paths))


def split_sentences(text: str) -> list[list[str]]:
    """Return the lower-case words of each sentence, after `SENTENCE_START`."""
    sentences = (_WORD.findall(sentence) for sentence in _SENTENCE_END.split(text.lower()))
    return [[SENTENCE_START, *words] for words in sentences if words]


def adapt_to_sentences(
    model: TrigramModel, vocabulary: Sequence[str], sentences: Sequence[Sequence[str]]
) -> TrigramModel:
    """Rescale words and pairs by their counts in `sentences`, then mix in a model of `sentences`.

    The tokens of `model` index `vocabulary`. An n-gram with any other word is skipped.
    """
    tokens = {word: token for token, word in enumerate(vocabulary)}
    pairs = _collect_ngrams(sentences, tokens, 2)
    triples = _collect_ngrams(sentences, tokens, 3)
    context_counts = np.bincount(pairs[:, 0], minlength=len(vocabulary))

    rescaled = _rescale_pairs(_rescale_words(model, pairs), pairs, context_counts)
    trained = train_trigram_model(rescaled.unigrams, pairs, triples)
    return mix_models(rescaled, trained, _compute_shares(context_counts, model.unigrams))


def _rescale_words(model: TrigramModel, pairs: IntArray) -> TrigramModel:
    counts = np.bincount(pairs[:, 1], minlength=len(model.unigrams))
    return model.reweight(_compute_weights(counts, len(pairs) * model.unigrams))


def _rescale_pairs(model: TrigramModel, pairs: IntArray, context_counts: IntArray) -> TrigramModel:
    rows = model.bigrams.find_rows(pairs)
    counts = np.bincount(rows[rows >= 0], minlength=len(model.bigrams.tokens))
    expected_counts = context_counts[model.bigram_contexts] * model.bigrams.probabilities
    return model.reweight(np.ones_like(model.unigrams), _compute_weights(counts, expected_counts))


def _compute_weights(counts: IntArray, expected_counts: FloatArray) -> FloatArray:
    ratios = (counts + _PRIOR_COUNT) / (expected_counts + _PRIOR_COUNT)
    return np.asarray(ratios**_RATIO_EXPONENT, dtype=np.float64)


def _compute_shares(context_counts: IntArray, unigrams: FloatArray) -> FloatArray:
    """Return the weight of the messages after each word: highest where speech lacks it ("haha")."""
    in_messages = _MESSAGE_SHARE * context_counts / context_counts.sum()
    in_speech = (1 - _MESSAGE_SHARE) * unigrams
    confidence = context_counts / (context_counts + _HALF_SHARE_COUNT)
    shares = confidence * in_messages / (in_messages + in_speech)
    return np.asarray(np.minimum(shares, _MAX_SHARE), dtype=np.float64)


def _collect_ngrams(
    sentences: Sequence[Sequence[str]], tokens: Mapping[str, int], order: int
) -> IntArray:
    rows = [
        [tokens.get(word, -1) for word in sentence[start : start + order]]
        for sentence in sentences
        for start in range(len(sentence) - order + 1)
    ]
    ngrams = np.array(rows, dtype=np.int64).reshape(-1, order)
    return np.asarray(ngrams[ngrams.min(axis=1) >= 0], dtype=np.int64)
