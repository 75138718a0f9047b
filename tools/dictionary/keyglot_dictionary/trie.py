"""The word trie, as parallel arrays in depth-first order. Node 0 is the root."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from keyglot_dictionary.costs import NO_WORD

ROOT = 0
_MAX_SUBTREE_SIZE = 0xFFFF


@dataclass
class Trie:
    symbols: list[int] = field(default_factory=lambda: [0])
    subtree_sizes: list[int] = field(default_factory=lambda: [0])
    subtree_costs: list[int] = field(default_factory=lambda: [NO_WORD])
    word_costs: list[int] = field(default_factory=lambda: [NO_WORD])
    nodes_by_key: dict[str, int] = field(default_factory=dict)


def build_trie(costs_by_key: Mapping[str, int], symbols: Mapping[str, int]) -> Trie:
    """Build the trie. The root's subtree size stays 0: its subtree is the whole array."""
    trie = Trie()
    path = [ROOT]
    previous_key = ""
    for key in sorted(costs_by_key):
        shared_length = _count_shared_prefix(previous_key, key)
        del path[shared_length + 1 :]
        for character in key[shared_length:]:
            path.append(len(trie.symbols))
            trie.symbols.append(symbols[character])
            trie.subtree_sizes.append(0)
            trie.subtree_costs.append(NO_WORD)
            trie.word_costs.append(NO_WORD)
        cost = costs_by_key[key]
        trie.word_costs[path[-1]] = cost
        trie.nodes_by_key[key] = path[-1]
        for node in path[1:]:
            trie.subtree_sizes[node] = len(trie.symbols) - node
            trie.subtree_costs[node] = min(trie.subtree_costs[node], cost)
        previous_key = key
    trie.subtree_costs[ROOT] = min(costs_by_key.values())

    largest_size = max(trie.subtree_sizes)
    if largest_size > _MAX_SUBTREE_SIZE:
        raise ValueError(f"subtree size {largest_size} exceeds {_MAX_SUBTREE_SIZE}")
    return trie


def _count_shared_prefix(first: str, second: str) -> int:
    length = 0
    while length < min(len(first), len(second)) and first[length] == second[length]:
        length += 1
    return length
