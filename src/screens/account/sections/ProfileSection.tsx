import { View } from 'react-native';
import type { Account } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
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
      <Row
        label={email}
        description={
          isFree || periodEnd === null
            ? t('account.verified')
            : t('account.activeUntil', { date: formatDate(periodEnd) })
        }
        leading={
          <View
            aria-hidden
            className="my-1 h-11 w-11 items-center justify-center rounded-full bg-accent"
          >
            <AppText weight="semibold" tone="onAccent" allowFontScaling={false}>
              {email.charAt(0).toUpperCase()}
            </AppText>
          </View>
        }
        status={
          <Pill
            label={t(`plan.${plan}`)}
            tone={isFree ? 'mutedText' : 'success'}
          />
        }
      />
    </Card>
  );
}
