import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { Account } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LinkRow, Row } from '../../../components/Row';
import { Spinner } from '../../../components/Spinner';
import { t } from '../../../i18n';
import { BillingBanner } from '../components/BillingBanner';
import { useBilling } from '../hooks/useBilling';
import { ProfileSection } from './ProfileSection';
import { UsageSection } from './UsageSection';

interface SignedInSectionProps {
  account: Account;
  onSignOut: () => void;
}

export function SignedInSection({ account, onSignOut }: SignedInSectionProps) {
  const navigation = useNavigation();
  const { restore, busyAction, outcome } = useBilling();
  const isFree = account.plan === 'free';
  const openPlans = () => navigation.navigate('Plans');

  return (
    <>
      <ProfileSection account={account} />
      {isFree && (
        <Button
          glyph={Sparkles}
          label={t('account.upgrade')}
          onPress={openPlans}
        />
      )}
      <UsageSection />
      {outcome !== null && <BillingBanner outcome={outcome} />}
      <Card>
        {!isFree && (
          <LinkRow label={t('account.changePlan')} onPress={openPlans} />
        )}
        <Row
          label={t('account.restore')}
          trailing={busyAction === 'restore' && <Spinner />}
          onPress={restore}
        />
        <Row label={t('account.signOut')} onPress={onSignOut} />
        <Row
          label={t('account.delete')}
          tone="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </>
  );
}
