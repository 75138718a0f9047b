/** The string table is British English, so month names follow it. Numbers follow the phone. */
const DATE_LOCALE = 'en-GB';

const numberFormat = new Intl.NumberFormat();

export function formatCount(count: number): string {
  return numberFormat.format(count);
}

export function formatPrice(price: number, currencyCode: string): string {
  return price.toLocaleString(undefined, {
    style: 'currency',
    currency: currencyCode,
  });
}

/** Leaves out the year when it is the current one. */
export function formatDate(isoDateTime: string): string {
  const date = new Date(isoDateTime);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return date.toLocaleDateString(DATE_LOCALE, {
    day: 'numeric',
    month: 'long',
    year: isThisYear ? undefined : 'numeric',
  });
}

/** Formats as `m:ss`. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
