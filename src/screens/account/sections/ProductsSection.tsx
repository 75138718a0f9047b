import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { getAnnualSavingPercent } from '../../../account/pricing';
import type { Plan } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FailureState, LoadingState } from '../../../components/EmptyState';
import { useCore } from '../../../core/CoreProvider';
import { t } from '../../../i18n';
import type { Billing, ProductId } from '../../../services/billing';
import { BillingBanner } from '../components/BillingBanner';
import { ProductOption } from '../components/ProductOption';
import type { useBilling } from '../hooks/useBilling';
import { useProducts } from '../hooks/useProducts';

interface ProductsSectionProps {
  billing: Billing;
  currentPlan: Plan;
  actions: ReturnType<typeof useBilling>;
}

export function ProductsSection({
  billing,
  currentPlan,
  actions,
}: ProductsSectionProps) {
  const isOnline = useStore(useCore().services.device.isOnline);
  const { products, hasFailed, loadProducts } = useProducts(billing);
  const [selectedId, setSelectedId] = useState<ProductId>(
    currentPlan === 'proAnnual' ? 'proMonthly' : 'proAnnual',
  );

  if (hasFailed) {
    return (
      <Card>
        <FailureState
          title={t('plans.failed')}
          message={t('plans.failedMessage')}
          onRetry={loadProducts}
        />
      </Card>
    );
  }
  if (products === null) {
    return <LoadingState />;
  }

  const percent = getAnnualSavingPercent(products);
  function getBadge(productId: ProductId): string | null {
    if (productId === currentPlan) {
      return t('plans.current');
    }
    return productId === 'proAnnual' && percent > 0
      ? t('plans.saving', { percent })
      : null;
  }

  // After an unreported purchase the user has paid; a second one would charge again.
  const canPurchase =
    isOnline && selectedId !== currentPlan && actions.outcome !== 'unreported';
  return (
    <>
      <View role="radiogroup" aria-label={t('plans.choose')} className="gap-2">
        {products.map(product => (
          <ProductOption
            key={product.productId}
            product={product}
            badge={getBadge(product.productId)}
            isSelected={product.productId === selectedId}
            onSelect={() => setSelectedId(product.productId)}
          />
        ))}
      </View>
      {actions.outcome !== null && <BillingBanner outcome={actions.outcome} />}
      <View className="gap-1">
        <Button
          label={t(currentPlan === 'free' ? 'plans.subscribe' : 'plans.switch')}
          isDisabled={!canPurchase}
          isBusy={actions.busyAction === 'purchase'}
          onPress={() => actions.purchase(selectedId)}
        />
        <Button
          variant="link"
          label={t('account.restore')}
          isBusy={actions.busyAction === 'restore'}
          onPress={actions.restore}
        />
      </View>
      <AppText size="caption" tone="mutedText" className="px-1 text-center">
        {t('plans.terms')}
      </AppText>
    </>
  );
}
