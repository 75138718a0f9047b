"""The rare-word filter. `src/prediction/dictionary/bloom-filter.ts` reads it."""

from collections.abc import Collection

_BITS_PER_KEY = 12
_PROBE_COUNT = 8
_FNV_PRIME = 0x01000193
_START_SEED = 0x811C9DC5
_STEP_SEED = 0x9747B28C


def build_bloom_filter(keys: Collection[str]) -> bytes:
    """Return a Bloom filter with a false-positive rate of about 0.3%."""
    bits = bytearray((len(keys) * _BITS_PER_KEY + 7) // 8)
    for key in keys:
        start, step = _hash_key(key, _START_SEED), _hash_key(key, _STEP_SEED)
        for probe in range(_PROBE_COUNT):
            index = (start + probe * step) % (len(bits) * 8)
            bits[index >> 3] |= 1 << (index & 7)
    return bytes(bits)


def _hash_key(key: str, seed: int) -> int:
    """FNV-1a over UTF-16 code units, with the high half mixed into its weak low bits."""
    value = seed
    for character in key:
        value = (value ^ ord(character)) * _FNV_PRIME & 0xFFFFFFFF
    return value ^ value >> 16
