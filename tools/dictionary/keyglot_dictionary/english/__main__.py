"""Builds the English dictionary: `uv run python -m keyglot_dictionary.english`."""

import argparse
from pathlib import Path

from keyglot_dictionary.encoder import encode_dictionary
from keyglot_dictionary.english.adaptation import adapt_ngrams
from keyglot_dictionary.english.conversation import read_sentences
from keyglot_dictionary.english.sphinx_model import read_sphinx_model
from keyglot_dictionary.english.vocabulary import build_vocabulary
from keyglot_dictionary.source import DictionarySource

_PROJECT_DIRECTORY = Path(__file__).parents[2]
_DEFAULT_OUTPUT = _PROJECT_DIRECTORY.parents[1] / "assets/dictionaries/en.dict"
_MAX_NGRAM_BYTES = 4_350_000


def build_english_dictionary() -> bytes:
    model = read_sphinx_model()
    vocabulary = build_vocabulary(_PROJECT_DIRECTORY / "sources", model.frequencies)
    ngrams = adapt_ngrams(model, vocabulary.words, read_sentences())
    return encode_dictionary(
        DictionarySource("en", vocabulary.words, vocabulary.rare_words, ngrams, _MAX_NGRAM_BYTES)
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output", type=Path, default=_DEFAULT_OUTPUT)
    output_path: Path = parser.parse_args().output
    byte_count = output_path.write_bytes(build_english_dictionary())
    print(f"{output_path}: {byte_count:,} bytes")
