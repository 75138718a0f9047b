import pytest

from keyglot_dictionary.english.chat_words import read_chat_words
from keyglot_dictionary.english.misspellings import MisspellingDetector
from keyglot_dictionary.english.offensive_words import is_offensive

DETECTOR = MisspellingDetector(
    {"a": 2e-2, "lot": 8e-4, "the": 5e-2, "so": 3e-3, "going": 1e-3, "embarrassed": 2e-5}
)


@pytest.mark.parametrize("word", ["teh", "alot", "embarassed", "embaressed"])
def test_detects_a_misspelling_of_frequent_text(word):
    assert DETECTOR.is_misspelling(word, 1e-7)


@pytest.mark.parametrize("word", ["sooo", "goin", "blorvex"])
def test_keeps_slang_and_new_words(word):
    assert not DETECTOR.is_misspelling(word, 1e-7)


def test_keeps_a_word_about_as_frequent_as_its_neighbour():
    assert not DETECTOR.is_misspelling("embarassed", 1e-5)


@pytest.mark.parametrize(
    ("word", "expected"), [("bullshitter", True), ("shitake", False), ("scunthorpe", False)]
)
def test_flags_offensive_roots_but_not_lookalikes(word, expected):
    assert is_offensive(word, frozenset()) is expected


def test_finds_a_product_name_by_its_lower_case_spelling():
    assert read_chat_words()["tiktok"].text == "TikTok"
