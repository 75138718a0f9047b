import { combineCosts } from './costs';

/** One interpretation of the typed characters. */
export interface Candidate {
  /** The lookup key. */
  key: string;
  /** The word in its usual letter case. */
  text: string;
  /** The cost of the keystrokes given the word, plus that of the word given the context. */
  cost: number;
  /** False when the keystrokes cover only a prefix, so that Space must not commit it. */
  isComplete: boolean;
  isOffensive: boolean;
}

export function compareCosts(
  first: { cost: number },
  second: { cost: number },
): number {
  return first.cost - second.cost;
}

/**
 * Returns one candidate per key, best first. The probabilities of a repeated
 * key add up, and its likeliest entry supplies the other fields.
 */
export function mergeCandidates(candidates: readonly Candidate[]): Candidate[] {
  const merged = new Map<string, Candidate>();
  for (const candidate of [...candidates].sort(compareCosts)) {
    const better = merged.get(candidate.key);
    merged.set(
      candidate.key,
      better
        ? { ...better, cost: combineCosts(better.cost, candidate.cost) }
        : candidate,
    );
  }
  return [...merged.values()].sort(compareCosts);
}
