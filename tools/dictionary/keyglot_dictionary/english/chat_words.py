"""Reads the model-labelled list of chat words and product names."""

import tomllib
from pathlib import Path

from keyglot_dictionary.source import WordEntry

_MIN_FREQUENCIES = {"frequent": 1e-5, "occasional": 1e-6}


def read_chat_words() -> dict[str, WordEntry]:
    """Return each word's display form and minimum frequency, by its lower-case spelling."""
    groups = tomllib.loads(Path(__file__).with_name("chat_words.toml").read_text("utf-8"))
    return {
        text.lower(): WordEntry(text, frequency)
        for group, frequency in _MIN_FREQUENCIES.items()
        for text in groups[group].split()
    }
