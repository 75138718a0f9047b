import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { ScreenScroll, StackScreen } from '../../components/Screen';
import { useCore } from '../../core/CoreProvider';
import { t } from '../../i18n';
import type { RouteProps } from '../navigation/routes';
import { OfflineBanner } from './components/OfflineBanner';
import { ProBenefits } from './components/ProBenefits';
import { useBilling } from './hooks/useBilling';
import { ProductsSection } from './sections/ProductsSection';

export function PlansScreen({ navigation }: RouteProps<'Plans'>) {
  const { account, services } = useCore();
  const plan = useStore(account.state, state => state.account?.plan);
  const actions = useBilling();
  const isSubscribed =
    actions.outcome === 'purchased' || actions.outcome === 'restored';
  useAnnouncement(isSubscribed ? t('plans.welcome') : null);

  useEffect(() => {
    if (plan === undefined) {
      navigation.goBack();
    }
  }, [navigation, plan]);

  if (isSubscribed) {
    return (
      <StackScreen title={t('plans.title')}>
        <ScreenScroll>
          <Card>
            <EmptyState
              glyph={BadgeCheck}
              title={t('plans.welcome')}
              message={t(
                actions.outcome === 'restored'
                  ? 'billing.restored'
                  : 'billing.purchased',
              )}
            />
          </Card>
          <ProBenefits />
          <Button
            label={t('companion.done')}
            onPress={() => navigation.goBack()}
          />
        </ScreenScroll>
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('plans.title')}>
      <ScreenScroll>
        <OfflineBanner />
        <AppText size="display" weight="bold" maxFontSizeMultiplier={1.5}>
          {t('plans.headline')}
        </AppText>
        <ProBenefits />
        {services.billing === null ? (
          <Card>
            <EmptyState
              glyph={Hourglass}
              title={t('plans.unavailable')}
              message={t('plans.unavailableMessage')}
            />
          </Card>
        ) : (
          <ProductsSection
            billing={services.billing}
            currentPlan={plan ?? 'free'}
            actions={actions}
          />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
