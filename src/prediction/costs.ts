/**
 * A cost is a negative natural logarithm of a probability, in hundredths.
 * Costs are integers because an interpreter allocates every fractional number.
 */
export const COST_PER_NAT = 100;

/** Exceeds every real cost, and sums of a few stay small integers. */
export const IMPOSSIBLE = 1_000_000;

export function convertToCost(probability: number): number {
  return Math.round(-Math.log(probability) * COST_PER_NAT);
}

function convertToProbability(cost: number): number {
  return Math.exp(-cost / COST_PER_NAT);
}

/** Returns the cost of either of two events: their probabilities add. */
export function combineCosts(first: number, second: number): number {
  return (
    Math.min(first, second) +
    convertToCost(1 + convertToProbability(Math.abs(first - second)))
  );
}
