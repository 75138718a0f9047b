"""Separates Croatian from Serbian in wordfreq's joint list, which is in the Latin script."""

import re
from collections.abc import Mapping

from keyglot_dictionary.multilingual.lexicons import Lexicon

_OTHER_STANDARD_WEIGHT = 0.01


def favor_standard(
    frequencies: Mapping[str, float], language: str, croatian: Lexicon, serbian: Lexicon
) -> dict[str, float]:
    """Return `frequencies` with the other standard's words scaled down."""

    def belongs_to_other_standard(word: str) -> bool:
        if language == "hr":
            return serbian(word) and not croatian(word)
        # The Serbian word list also accepts Ijekavian forms: `vrijeme` beside `vreme`.
        ekavian = re.sub("i?je", "e", word, count=1)
        return croatian(word) and (
            not serbian(word)
            or (ekavian in frequencies and serbian(ekavian) and not croatian(ekavian))
        )

    return {
        word: frequency * (_OTHER_STANDARD_WEIGHT if belongs_to_other_standard(word) else 1)
        for word, frequency in frequencies.items()
    }
