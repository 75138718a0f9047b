"""Restores the spelling that wordfreq's case folding removes."""

import re
import unicodedata

from keyglot_dictionary.multilingual.lexicons import Lexicon

# A shorter word that is only valid with a capital is more often an abbreviation in chat.
_MIN_NAME_LENGTH = 4


def normalize_token(token: str) -> str:
    """Return `token` composed, with a straight apostrophe and the Greek final sigma."""
    text = unicodedata.normalize("NFC", token).replace("\u2019", "'").replace("\u02bc", "'")
    return re.sub(r"(?<=.)σ$", "ς", text)


def capitalize_word(word: str, language: str) -> str:
    if language == "tr" and word.startswith("i"):
        return "İ" + word[1:]
    if language == "nl" and word.startswith("ij"):
        return "IJ" + word[2:]
    return word[0].upper() + word[1:]


def find_valid_form(word: str, language: str, lexicon: Lexicon) -> str | None:
    """Return the lower-case `word` as the lexicon spells it, or None when it is not listed.

    A capital is restored only when the lower-case word is invalid, because the keyboard applies
    it as a correction.
    """
    if lexicon(word):
        return word
    name = capitalize_word(word, language)
    if len(word) >= _MIN_NAME_LENGTH and lexicon(name):
        return name
    return None
