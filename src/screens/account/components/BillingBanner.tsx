import type { BillingOutcome } from '../../../account/billing-flow';
import { Banner, type BannerKind } from '../../../components/Banner';
import { t } from '../../../i18n';

const BANNER_KINDS: Record<BillingOutcome, BannerKind> = {
  purchased: 'success',
  restored: 'success',
  cancelled: 'warning',
  nothingToRestore: 'warning',
  storeFailed: 'error',
  unavailable: 'warning',
  unreported: 'warning',
  rejected: 'error',
  ownedByOtherAccount: 'error',
};

interface BillingBannerProps {
  outcome: BillingOutcome;
}

export function BillingBanner({ outcome }: BillingBannerProps) {
  return (
    <Banner kind={BANNER_KINDS[outcome]} message={t(`billing.${outcome}`)} />
  );
}
