import numpy as np
import pytest

from keyglot_dictionary.encoder import encode_dictionary
from keyglot_dictionary.folding import fold_word, get_case_mask
from keyglot_dictionary.ngrams import Ngrams, create_empty_ngrams
from keyglot_dictionary.pruning import Objective, prune_model
from keyglot_dictionary.source import DictionarySource, WordEntry
from keyglot_dictionary.trie import build_trie
from keyglot_dictionary.trigram_model import TrigramModel

WORDS = [WordEntry("to", 0.02), WordEntry("Tom", 0.001), WordEntry("a", 0.03)]


def create_bigram_model(pairs, probabilities):
    bigrams = Ngrams(np.array(pairs), np.array(probabilities))
    return TrigramModel(np.array([0.5, 0.25, 0.25]), bigrams, create_empty_ngrams(3))


def test_starts_with_the_magic_number_and_version():
    assert encode_dictionary(DictionarySource("en", WORDS))[:8] == b"KGDC\x01\x00\x00\x00"


def test_output_does_not_depend_on_word_order():
    expected = encode_dictionary(DictionarySource("en", WORDS, ["tor", "toe"]))

    assert encode_dictionary(DictionarySource("en", WORDS[::-1], ["toe", "tor"])) == expected


def test_rejects_an_empty_word_list():
    with pytest.raises(ValueError, match="words is empty"):
        encode_dictionary(DictionarySource("en", []))


def test_rejects_a_count_given_as_a_frequency():
    with pytest.raises(ValueError, match="0 < frequency <= 1"):
        encode_dictionary(DictionarySource("en", [WordEntry("to", 25)]))


@pytest.mark.parametrize(
    ("text", "language", "expected"),
    [
        ("Don’t", "en", "don't"),
        ("Işık", "tr", "ışık"),
        ("İzmir", "tr", "izmir"),
        ("한", "ko", "\u1112\u1161\u11ab"),
    ],
)
def test_folds_a_word_to_its_lookup_key(text, language, expected):
    assert fold_word(text, language) == expected


def test_case_mask_marks_each_capital():
    assert get_case_mask("McDonald") == 0b101


def test_trie_stores_subtree_sizes_in_depth_first_order():
    trie = build_trie({"a": 30, "to": 40, "tom": 70}, {"a": 1, "m": 2, "o": 3, "t": 4})

    assert trie.subtree_sizes == [0, 1, 3, 2, 1]


def test_trie_stores_the_lowest_cost_of_each_subtree():
    trie = build_trie({"a": 30, "to": 40, "tom": 70}, {"a": 1, "m": 2, "o": 3, "t": 4})

    assert trie.subtree_costs == [30, 30, 40, 40, 70]


def test_pruning_drops_the_bigram_that_backoff_predicts():
    model = create_bigram_model([[0, 1], [1, 2]], [0.25, 0.9])

    pruned = prune_model(model, max_byte_count=15, objective=Objective(emphasis=0))

    assert pruned.bigrams.tokens.tolist() == [[1, 2]]


def test_reweighting_shares_out_the_probability_of_a_removed_token():
    model = create_bigram_model([[0, 1], [0, 2]], [0.5, 0.25])

    reweighted = model.reweight(np.array([1, 1e-9, 1]))

    assert reweighted.bigrams.probabilities[1] == pytest.approx(0.5)
