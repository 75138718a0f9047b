"""The supported languages. The app's list is generated from this one, through openapi.yaml."""

import re

LANGUAGE_NAMES = {
    "ar": "Arabic",
    "bg": "Bulgarian",
    "bn": "Bengali",
    "ca": "Catalan",
    "cs": "Czech",
    "da": "Danish",
    "de": "German",
    "el": "Greek",
    "en": "English",
    "es": "Spanish",
    "et": "Estonian",
    "fa": "Persian",
    "fi": "Finnish",
    "fil": "Filipino",
    "fr": "French",
    "gu": "Gujarati",
    "he": "Hebrew",
    "hi": "Hindi",
    "hr": "Croatian",
    "hu": "Hungarian",
    "id": "Indonesian",
    "it": "Italian",
    "ja": "Japanese",
    "kn": "Kannada",
    "ko": "Korean",
    "lt": "Lithuanian",
    "lv": "Latvian",
    "ml": "Malayalam",
    "mr": "Marathi",
    "ms": "Malay",
    "nb": "Norwegian",
    "nl": "Dutch",
    "pa": "Punjabi",
    "pl": "Polish",
    "pt": "Portuguese",
    "ro": "Romanian",
    "ru": "Russian",
    "sk": "Slovak",
    "sl": "Slovenian",
    "sr": "Serbian",
    "sv": "Swedish",
    "sw": "Swahili",
    "ta": "Tamil",
    "te": "Telugu",
    "th": "Thai",
    "tr": "Turkish",
    "uk": "Ukrainian",
    "ur": "Urdu",
    "vi": "Vietnamese",
    "zh": "Chinese",
}
LANGUAGE_CHOICES = list(LANGUAGE_NAMES.items())

# Languages that write whole sentences alike.
NEAR_IDENTICAL_GROUPS = [{"da", "nb"}, {"hr", "sr"}, {"id", "ms"}]
# Languages that write short sentences alike, such as "Te amo tanto" and "Я не знаю".
RELATED_GROUPS = [
    {"bg", "ru", "sr", "uk"},
    {"ca", "es", "it", "pt"},
    {"cs", "hr", "sk", "sl", "sr"},
    {"da", "nb", "sv"},
]

_CODES_BY_ALIAS = {
    **{code: code for code in LANGUAGE_NAMES},
    **{name.lower(): code for code, name in LANGUAGE_NAMES.items()},
    **{"cmn": "zh", "mandarin": "zh", "farsi": "fa", "in": "id", "iw": "he"},
    **{"nn": "nb", "no": "nb", "tagalog": "fil", "tl": "fil"},
}


def normalize_language(label: str | None) -> str | None:
    """Maps a model's label ("pt-BR", "iw", "Spanish") to a supported code, or to None."""
    primary_subtag = re.split(r"[-_ ]", (label or "").strip().lower())[0]
    return _CODES_BY_ALIAS.get(primary_subtag)


def are_near_identical(first_code: str | None, second_code: str | None) -> bool:
    """Tells whether a text can be valid in both languages, so that a model may report either."""
    return any({first_code, second_code} <= group for group in NEAR_IDENTICAL_GROUPS)


def are_related(first_code: str | None, second_code: str | None) -> bool:
    return any({first_code, second_code} <= group for group in RELATED_GROUPS)
