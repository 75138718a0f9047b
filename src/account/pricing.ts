import type { Product } from '../services/billing';

export const MONTHS_PER_YEAR = 12;

/** What the annual plan saves over a year of monthly payments, in whole percent; 0 if nothing. */
export function getAnnualSavingPercent(products: readonly Product[]): number {
  const monthly = products.find(({ productId }) => productId === 'proMonthly');
  const annual = products.find(({ productId }) => productId === 'proAnnual');
  if (monthly === undefined || annual === undefined) {
    return 0;
  }
  const saving = 1 - annual.price / (monthly.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.floor(saving * 100));
}
