import { getAnnualSavingPercent } from './pricing';

it.each([
  [4.99, 39.99, 33],
  [5, 60, 0],
  [5, 70, 0],
])(
  'rates %d a month against %d a year as a saving of %i%%',
  (monthlyPrice, annualPrice, expected) => {
    const products = [
      { productId: 'proMonthly', price: monthlyPrice },
      { productId: 'proAnnual', price: annualPrice },
    ];

    expect(getAnnualSavingPercent(products)).toBe(expected);
  },
);
