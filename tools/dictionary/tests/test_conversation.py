import numpy as np
import pytest

from keyglot_dictionary.english.conversation import adapt_to_sentences, split_sentences
from keyglot_dictionary.english.mixture import get_probabilities, mix_models
from keyglot_dictionary.ngrams import Ngrams
from keyglot_dictionary.trigram_model import TrigramModel

VOCABULARY = ["<s>", "see", "you", "know", "soon", "haha"]
START, SEE, YOU, KNOW, SOON, HAHA = range(len(VOCABULARY))
UNIGRAMS = np.array([0.01, 0.2, 0.4, 0.2, 0.18, 0.01])
SPEECH = TrigramModel(
    UNIGRAMS,
    Ngrams(np.array([[SEE, YOU], [YOU, KNOW], [YOU, SOON]]), np.array([0.6, 0.5, 0.2])),
    Ngrams(np.array([[SEE, YOU, KNOW]]), np.array([0.6])),
)
OTHER = TrigramModel(
    UNIGRAMS,
    Ngrams(np.array([[SEE, YOU], [HAHA, SEE]]), np.array([0.8, 0.7])),
    Ngrams(np.array([[SEE, YOU, SOON]]), np.array([0.9])),
)
SENTENCES = split_sentences("Haha see you soon. " * 30)


def get_distribution(model, context):
    tokens = np.array([[*context, token] for token in range(len(VOCABULARY))])
    return get_probabilities(model, tokens)


def test_splits_messages_into_lower_case_sentences():
    assert split_sentences("Well, I'm here! You?\nok") == [
        ["<s>", "well", "i'm", "here"],
        ["<s>", "you"],
        ["<s>", "ok"],
    ]


@pytest.mark.parametrize("ngram", [[SEE, YOU], [HAHA, SEE], [SEE, YOU, KNOW], [SEE, YOU, SOON]])
def test_mixes_an_ngram_that_either_model_lists(ngram):
    tokens = np.array([ngram])
    expected = 0.75 * get_probabilities(SPEECH, tokens) + 0.25 * get_probabilities(OTHER, tokens)

    mixed = mix_models(SPEECH, OTHER, np.full(len(VOCABULARY), 0.25))

    assert get_probabilities(mixed, tokens) == pytest.approx(expected)


def test_pair_weight_scales_the_trigrams_that_end_in_the_pair():
    reweighted = SPEECH.reweight(np.ones(len(VOCABULARY)), np.array([1, 0.5, 1]))

    assert get_distribution(reweighted, [SEE, YOU])[KNOW] == pytest.approx(0.3 / 0.7)


@pytest.mark.parametrize(("context", "expected"), [([SEE, YOU], SOON), ([HAHA], SEE)])
def test_prefers_the_word_that_messages_use(context, expected):
    adapted = adapt_to_sentences(SPEECH, VOCABULARY, SENTENCES)

    assert get_distribution(adapted, context).argmax() == expected


@pytest.mark.parametrize("context", [[START], [YOU], [KNOW], [SEE, YOU], [HAHA, SEE]])
def test_adapted_probabilities_sum_to_one(context):
    adapted = adapt_to_sentences(SPEECH, VOCABULARY, SENTENCES)

    assert get_distribution(adapted, context).sum() == pytest.approx(1)


def test_does_not_join_the_neighbours_of_an_unknown_word():
    adapted = adapt_to_sentences(SPEECH, VOCABULARY, split_sentences("know blorvex soon"))

    assert [KNOW, SOON] not in adapted.bigrams.tokens.tolist()
