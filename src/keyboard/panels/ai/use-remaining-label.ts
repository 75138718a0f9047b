import { useStore } from 'zustand';
import { getLowRemainingCount } from '../../../ai/access';
import type { Feature } from '../../../api/types';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';

/** Null unless few requests of `feature` are left. */
export function useRemainingLabel(feature: Feature): string | null {
  const { account } = useCore();
  const count = useStore(account.state, ({ usage }) =>
    getLowRemainingCount(usage, feature),
  );
  return count === null ? null : t('ai.remaining', { count });
}
