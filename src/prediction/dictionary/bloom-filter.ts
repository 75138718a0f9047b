/* eslint-disable no-bitwise -- Hashing and bit lookup. */

// These values match the builder's `bloom_filter.py`.
const BITS_PER_KEY = 12;
const PROBE_COUNT = 8;
const FNV_PRIME = 0x01000193;
const START_SEED = 0x811c9dc5;
const STEP_SEED = 0x9747b28c;

export class BloomFilter {
  readonly keyCount: number;

  constructor(private readonly bits: Uint8Array) {
    this.keyCount = Math.floor((bits.length * 8) / BITS_PER_KEY);
  }

  /** True for every key in the filter, and for about 0.3% of other keys. */
  has(key: string): boolean {
    const { bits } = this;
    const start = hashKey(key, START_SEED);
    const step = hashKey(key, STEP_SEED);
    for (let probe = 0; probe < PROBE_COUNT; probe++) {
      const index = (start + probe * step) % (bits.length * 8);
      if (bits.length === 0 || (bits[index >> 3] & (1 << (index & 7))) === 0) {
        return false;
      }
    }
    return true;
  }
}

/** FNV-1a over UTF-16 code units, with the high half mixed into its weak low bits. */
function hashKey(key: string, seed: number): number {
  let hash = seed;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  }
  return (hash ^ (hash >>> 16)) >>> 0;
}
