import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import { formatCount } from '../../format';

const WARNING_FRACTION = 0.9;

interface UsageMeterProps {
  label: string;
  usedCount: number;
  limit: number;
}

function getBarClass(fraction: number): string {
  if (fraction >= 1) {
    return 'bg-danger';
  }
  return fraction >= WARNING_FRACTION ? 'bg-warning' : 'bg-accent';
}

export function UsageMeter({ label, usedCount, limit }: UsageMeterProps) {
  const fraction = limit > 0 ? Math.min(1, usedCount / limit) : 0;
  const counts = { used: formatCount(usedCount), limit: formatCount(limit) };
  const isExhausted = fraction >= 1;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={limit}
      aria-valuenow={Math.min(usedCount, limit)}
      aria-valuetext={t('usage.spokenCount', counts)}
      className="gap-2 px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText weight="medium">{label}</AppText>
        <AppText
          size="caption"
          tone={isExhausted ? 'danger' : 'mutedText'}
          className="shrink"
        >
          {t(isExhausted ? 'usage.exhaustedCount' : 'usage.count', counts)}
        </AppText>
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-control">
        {fraction > 0 && (
          <View
            className={`h-full min-w-1.5 rounded-full ${getBarClass(fraction)}`}
            style={{ width: `${fraction * 100}%` }}
          />
        )}
      </View>
    </View>
  );
}
