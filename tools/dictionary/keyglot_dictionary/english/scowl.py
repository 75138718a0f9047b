"""Reads SCOWL, the spelling lists that say which English words exist and in what case."""

from dataclasses import dataclass
from pathlib import Path

_SPELLINGS = ("english", "american", "british", "variant_1", "variant_2")
_MAX_SIZE = 80
_ABBREVIATION_SIZE_PENALTY = 20


@dataclass(frozen=True)
class Spelling:
    """`size` is the smallest SCOWL list with the word: 10 is very common and 80 is obscure."""

    text: str
    size: int
    is_abbreviation: bool


def read_spellings(scowl_directory: Path) -> dict[str, list[Spelling]]:
    """Return the case variants of each lower-case word, the most ordinary one first."""
    paths = [path for name in _SPELLINGS for path in scowl_directory.glob(f"{name}-*")]
    if not paths:
        raise FileNotFoundError(f"no SCOWL lists in {scowl_directory}; run fetch-sources.sh")
    spellings: dict[str, list[Spelling]] = {}
    for path in paths:
        size = int(path.suffix[1:])
        if size <= _MAX_SIZE:
            for text in path.read_text(encoding="utf-8").split():
                spelling = Spelling(text, size, "abbreviations" in path.name)
                spellings.setdefault(text.lower(), []).append(spelling)
    return {word: sorted(variants, key=_rank_spelling) for word, variants in spellings.items()}


def _rank_spelling(spelling: Spelling) -> tuple[int, int, str]:
    size = spelling.size + _ABBREVIATION_SIZE_PENALTY * spelling.is_abbreviation
    return size, sum(map(str.isupper, spelling.text)), spelling.text
