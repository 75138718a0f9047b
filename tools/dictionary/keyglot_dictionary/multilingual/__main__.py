"""Builds the non-English dictionaries: `uv run python -m keyglot_dictionary.multilingual`."""

import argparse
from pathlib import Path

from keyglot_dictionary.encoder import encode_dictionary
from keyglot_dictionary.multilingual.config import read_configs
from keyglot_dictionary.multilingual.notices import format_hunspell_notice
from keyglot_dictionary.multilingual.word_list import build_source

_DEFAULT_OUTPUT_DIRECTORY = Path(__file__).parents[4] / "assets/dictionaries"


def main() -> None:
    configs = read_configs()
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--languages", nargs="+", choices=configs, default=list(configs))
    parser.add_argument("--output-directory", type=Path, default=_DEFAULT_OUTPUT_DIRECTORY)
    arguments = parser.parse_args()

    notice_path = arguments.output_directory / "NOTICE-hunspell.txt"
    notice_path.write_text(format_hunspell_notice(configs.values()), encoding="utf-8")
    for language in arguments.languages:
        source = build_source(configs[language])
        output_path = arguments.output_directory / f"{language}.dict"
        byte_count = output_path.write_bytes(encode_dictionary(source))
        print(
            f"{output_path.name}: {byte_count:,} bytes, {len(source.words):,} words, "
            f"{len(source.rare_words):,} rare words"
        )


if __name__ == "__main__":
    main()
