"""Lookup keys. `src/prediction/folding.ts` applies the same rules on the phone."""

import re
import unicodedata

_HANGUL_SYLLABLES = re.compile("[\uac00-\ud7a3]+")
_MAX_CASED_LENGTH = 16


def fold_word(text: str, language: str) -> str:
    """Return the lookup key: lower case, a straight apostrophe and Hangul as jamo."""
    text = unicodedata.normalize("NFC", text).replace("\u2019", "'").replace("İ", "i")
    if language == "tr":
        text = text.replace("I", "ı")
    return _HANGUL_SYLLABLES.sub(lambda match: unicodedata.normalize("NFD", match[0]), text.lower())


def get_case_mask(text: str) -> int:
    """Return a 16-bit mask whose bit `i` is set when character `i` is upper case."""
    characters = unicodedata.normalize("NFC", text)[:_MAX_CASED_LENGTH]
    return sum(1 << index for index, character in enumerate(characters) if character.isupper())
