"""Ranks the inflected forms that a frequency list is too short to contain."""

from collections import defaultdict
from collections.abc import Mapping

# Each letter makes a form this much less likely, which favours the plainer inflections.
_LETTER_WEIGHT = 0.6


def rank_missing_forms(frequencies: Mapping[str, float], lemmas: Mapping[str, str]) -> list[str]:
    """Return the forms in `lemmas` that `frequencies` lacks, those of frequent lemmas first."""
    lemma_frequencies: dict[str, float] = defaultdict(float)
    for word, frequency in frequencies.items():
        if word in lemmas:
            lemma_frequencies[lemmas[word]] += frequency
    scores = {
        form: lemma_frequencies[lemma] * _LETTER_WEIGHT ** (len(form) - len(lemma))
        for form, lemma in lemmas.items()
        if lemma in lemma_frequencies and form not in frequencies
    }
    return sorted(scores, key=lambda form: (-scores[form], form))
