"""Language-independent measures of a text, for checking a model's output against its input."""

import re

# `re` has no class for quotation marks, or for the combining marks that Indic vowels are.
import regex

# A link, e-mail address, @name, #tag, file name or code, which is the same in every language.
IDENTIFIER = re.compile(r"(?<![!-~])[!-~]*?(?:[@#_0-9]|://|[a-z]\.[a-z]{2})[!-~]*")
WORD = regex.compile(r"\p{L}[\p{L}\p{M}]*")
# Thai, kana and Han, which are written without spaces.
UNSPACED_LETTER = re.compile(r"[\u0e01-\u0e2e\u3041-\u30ff\u4e00-\u9fff]")
# The lower-case words of names such as "Maria de la Cruz" and "Lord of the Rings".
NAME_PARTICLE = re.compile(r"al|bin|d[aeiou]|d[ao]s|de[lnr]|el|l[ae]|l[ao]s|of|the|v[ao]n|y")
LEADING_QUOTE = regex.compile(r"\W*[\p{Quotation_Mark}《〈]")

BULLET_LINE = re.compile(r"^[ \t]*[-*•][ \t]", re.MULTILINE)
# A list counts from 1, unlike the dates "3. Mai" and "4. Mai".
FIRST_NUMBERED_LINE = re.compile(r"^[ \t]*[12][.)][ \t]", re.MULTILINE)
# Includes the markers that other scripts prefer, such as "・" and "1、".
ANY_MARKED_LINE = regex.compile(r"^[\h\p{Cf}]*(?:[\p{Pd}*•・·]|\d+\p{P})", regex.MULTILINE)

MIN_ASCII_LETTERS_FOR_DETECTION = 4
MIN_SENTENCE_WORD_COUNT = 3
MIN_SENTENCE_UNCAPITALIZED_WORD_COUNT = 2
MIN_SENTENCE_UNSPACED_LETTER_COUNT = 8


def extract_words(text: str) -> list[str]:
    """Returns the words outside links, handles and codes."""
    return WORD.findall(IDENTIFIER.sub(" ", text))


def is_too_short_to_detect(words: list[str]) -> bool:
    letters = "".join(words)
    return letters.isascii() and len(letters) < MIN_ASCII_LETTERS_FOR_DETECTION


def is_sentence(words: list[str]) -> bool:
    """Tells prose from "OK", a name or a link, which a translation may leave as it is."""
    if len(UNSPACED_LETTER.findall("".join(words))) >= MIN_SENTENCE_UNSPACED_LETTER_COUNT:
        return True
    uncapitalized_words = {word for word in set(words) if not word.istitle()}
    return (
        len(words) >= MIN_SENTENCE_WORD_COUNT
        and len(uncapitalized_words) >= MIN_SENTENCE_UNCAPITALIZED_WORD_COUNT
        and not all(map(NAME_PARTICLE.fullmatch, uncapitalized_words))
    )


def starts_with_quote(text: str) -> bool:
    return LEADING_QUOTE.match(text) is not None


def has_list(text: str) -> bool:
    return len(BULLET_LINE.findall(text)) > 1 or len(FIRST_NUMBERED_LINE.findall(text)) > 1


def has_list_marker(text: str) -> bool:
    return ANY_MARKED_LINE.search(text) is not None
