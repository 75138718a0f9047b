import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { getUsedCount } from '../../../account/usage';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FailureState, LoadingState } from '../../../components/EmptyState';
import { useAction } from '../../../components/hooks/useAction';
import { Section } from '../../../components/Section';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import { formatDate } from '../../format';
import { UsageMeter } from '../components/UsageMeter';

const FEATURES = ['translate', 'grammar', 'rewrite', 'ask'] as const;

export function UsageSection() {
  const { account } = useCore();
  const usage = useStore(account.state, state => state.usage);
  const { run, error } = useAction();
  const refreshUsage = useCallback(() => {
    run(account.refresh);
  }, [account, run]);
  useFocusEffect(refreshUsage);

  if (usage === null) {
    return (
      <Section title={t('usage.title')}>
        <Card>
          {error === null ? (
            <LoadingState />
          ) : (
            <FailureState
              title={t('usage.failed')}
              message={t('error.unreachable')}
              onRetry={refreshUsage}
            />
          )}
        </Card>
      </Section>
    );
  }

  const hasAllowance = FEATURES.some(feature => usage.limits[feature] > 0);
  return (
    <Section
      title={t('usage.title')}
      footer={hasAllowance ? undefined : t('usage.noAllowance')}
      accessory={
        hasAllowance && (
          <AppText size="caption" tone="mutedText" className="shrink">
            {t('usage.resetsOn', { date: formatDate(usage.resetsAt) })}
          </AppText>
        )
      }
    >
      <Card>
        {FEATURES.map(feature => (
          <UsageMeter
            key={feature}
            label={t(`feature.${feature}`)}
            usedCount={getUsedCount(usage, feature)}
            limit={usage.limits[feature]}
          />
        ))}
      </Card>
    </Section>
  );
}
