import type { AiResult, Feature, Usage } from '../api/types';

export function getUsedCount(usage: Usage, feature: Feature): number {
  return usage[`${feature}Used`];
}

export function getRemainingCount(usage: Usage, feature: Feature): number {
  return Math.max(0, usage.limits[feature] - getUsedCount(usage, feature));
}

/** Returns `usage` with the counts that a successful AI request reported. */
export function applyAiResult(
  usage: Usage,
  feature: Feature,
  { limits, remaining }: AiResult,
): Usage {
  return { ...usage, limits, [`${feature}Used`]: limits[feature] - remaining };
}
