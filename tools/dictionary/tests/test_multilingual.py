import pytest

from keyglot_dictionary.multilingual.classification import classify_words
from keyglot_dictionary.multilingual.config import read_configs
from keyglot_dictionary.multilingual.elisions import derive_italian_elisions, estimate_elisions
from keyglot_dictionary.multilingual.german import restore_german_forms
from keyglot_dictionary.multilingual.inflections import rank_missing_forms
from keyglot_dictionary.multilingual.serbo_croatian import favor_standard
from keyglot_dictionary.multilingual.spelling import find_valid_form, normalize_token


def create_lexicon(words):
    return set(words.split()).__contains__


def classify_spanish(frequencies, valid_words):
    words = classify_words(frequencies, read_configs()["es"], create_lexicon(valid_words))
    return {word.text: word.can_be_suggested for word in words}


def test_restores_the_greek_final_sigma():
    assert normalize_token("σασ") == "σας"


@pytest.mark.parametrize(
    ("language", "word", "expected"),
    [("es", "madrid", "Madrid"), ("tr", "izmir", "İzmir"), ("es", "rosa", "rosa")],
)
def test_capitalizes_only_words_that_are_invalid_in_lower_case(language, word, expected):
    lexicon = create_lexicon("Madrid İzmir rosa Rosa")

    assert find_valid_form(word, language, lexicon) == expected


def test_drops_a_word_with_a_missing_accent():
    assert classify_spanish({"también": 1e-3, "tambien": 1e-4}, "también") == {"también": True}


def test_drops_a_slip_in_a_frequent_word():
    assert classify_spanish({"gracias": 1e-3, "gracais": 1e-7}, "gracias") == {"gracias": True}


def test_suggests_frequent_slang_that_the_lexicon_lacks():
    assert classify_spanish({"jajaja": 1e-4}, "") == {"jajaja": True}


def test_does_not_suggest_stray_english():
    assert classify_spanish({"with": 1e-5}, "") == {"with": False}


def test_restores_the_sharp_s_and_capital_of_a_german_noun():
    probabilities = {"Straße": 9, "Strasse": 1}

    forms = restore_german_forms({"strasse": 1}, probabilities, create_lexicon("Straße Strasse"))

    assert list(forms) == ["Straße"]


def test_keeps_both_german_words_that_fold_to_one():
    probabilities = {"Maße": 1, "Masse": 1}

    forms = restore_german_forms({"masse": 1}, probabilities, create_lexicon("Maße Masse"))

    assert forms == {"Masse": 0.5, "Maße": 0.5}


def test_keeps_a_german_verb_that_is_also_a_noun_in_lower_case():
    probabilities = {"Essen": 6, "essen": 4}

    forms = restore_german_forms({"essen": 1}, probabilities, create_lexicon("Essen essen"))

    assert list(forms) == ["essen"]


def test_builds_only_the_elisions_that_the_lexicon_accepts():
    frequencies = {"j": 0.01, "aime": 0.001, "homme": 0.001}

    assert list(estimate_elisions(frequencies, ["j"], create_lexicon("j'aime"))) == ["j'aime"]


def test_derives_an_italian_article_from_its_contractions():
    assert derive_italian_elisions({"dell'anno": 2, "all'anno": 1}) == {"l'anno": 3}


@pytest.mark.parametrize(("language", "expected"), [("hr", "vrijeme"), ("sr", "vreme")])
def test_ranks_the_own_serbo_croatian_standard_first(language, expected):
    croatian, serbian = create_lexicon("vrijeme"), create_lexicon("vreme vrijeme")

    frequencies = favor_standard({"vreme": 1, "vrijeme": 1}, language, croatian, serbian)

    assert [word for word, frequency in frequencies.items() if frequency == 1] == [expected]


def test_ranks_the_missing_forms_of_frequent_lemmas_first():
    lemmas = {"talo": "talo", "talon": "talo", "kala": "kala", "kalan": "kala", "sian": "sika"}

    assert rank_missing_forms({"talo": 9, "kala": 1}, lemmas) == ["talon", "kalan"]
