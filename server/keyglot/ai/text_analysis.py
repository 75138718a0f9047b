"""Language-independent measures of a text, for checking a model's output against its input."""

import re

import regex

# Links, e-mail addresses, @names and #tags are the same in every language.
UNTRANSLATABLE_TOKEN = re.compile(r"(?:https?://|www\.|[@#])[!-~]+|(?<![!-~])[!-~]+@[!-~]+")
# `re` has no class for combining marks, which Indic scripts write vowels with.
WORD = regex.compile(r"\p{L}[\p{L}\p{M}]*")
LIST_MARKER = re.compile(r"^[ \t]*(?:[-*•]|\d+[.)])[ \t]", re.MULTILINE)
# Thai, kana and Han, which are written without spaces.
UNSPACED_LETTER = re.compile(r"[\u0e01-\u0e2e\u3041-\u30ff\u4e00-\u9fff]")

MIN_ASCII_LETTERS_FOR_DETECTION = 4
MIN_SENTENCE_WORD_COUNT = 3
MIN_SENTENCE_UNCAPITALIZED_WORD_COUNT = 2
MIN_SENTENCE_UNSPACED_LETTER_COUNT = 8


def extract_words(text: str) -> list[str]:
    """Returns the words outside links and handles."""
    return WORD.findall(UNTRANSLATABLE_TOKEN.sub(" ", text))


def is_too_short_to_detect(words: list[str]) -> bool:
    letters = "".join(words)
    return letters.isascii() and len(letters) < MIN_ASCII_LETTERS_FOR_DETECTION


def is_sentence(words: list[str]) -> bool:
    """Tells prose from "OK", a name or a link, which a translation may leave as it is."""
    if len(UNSPACED_LETTER.findall("".join(words))) >= MIN_SENTENCE_UNSPACED_LETTER_COUNT:
        return True
    uncapitalized_words = {word for word in words if not word.istitle()}
    return (
        len(words) >= MIN_SENTENCE_WORD_COUNT
        and len(uncapitalized_words) >= MIN_SENTENCE_UNCAPITALIZED_WORD_COUNT
    )


def count_list_markers(text: str) -> int:
    return len(LIST_MARKER.findall(text))
