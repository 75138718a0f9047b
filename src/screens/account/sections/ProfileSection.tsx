import { View } from 'react-native';
import type { Account } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { t } from '../../../i18n';
import { formatDate } from '../../format';

interface ProfileSectionProps {
  account: Account;
}

export function ProfileSection({
  account: { email, plan, periodEnd },
}: ProfileSectionProps) {
  const isFree = plan === 'free';
  return (
    <Card>
      <View className="flex-row items-center gap-3 p-4">
        <View
          aria-hidden
          className="h-11 w-11 items-center justify-center rounded-full bg-accent"
        >
          <AppText weight="semibold" tone="onAccent" allowFontScaling={false}>
            {email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <View className="flex-1 gap-1">
          <AppText weight="medium">{email}</AppText>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Pill
              label={t(`plan.${plan}`)}
              tone={isFree ? 'mutedText' : 'success'}
            />
            {!isFree && periodEnd !== null && (
              <AppText size="caption" tone="mutedText" className="shrink">
                {t('account.activeUntil', { date: formatDate(periodEnd) })}
              </AppText>
            )}
          </View>
        </View>
      </View>
    </Card>
  );
}
