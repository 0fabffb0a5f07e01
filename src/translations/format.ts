import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import i18next, { t } from 'i18next';

export function formatPrice(minorUnits: number, currency: string): string {
  const formatter = new Intl.NumberFormat(i18next.language, { style: 'currency', currency });
  const fractionDigits = formatter.resolvedOptions().maximumFractionDigits ?? 2;
  return formatter.format(minorUnits / 10 ** fractionDigits);
}

/** Abbreviates from 10,000, rounding down. Hermes has no compact notation on iOS. */
export function formatCount(count: number): string {
  if (count >= 1_000_000) {
    return t('feed.count.millions', { value: Math.floor(count / 100_000) / 10 });
  }
  if (count >= 10_000) {
    return t('feed.count.thousands', { value: Math.floor(count / 1_000) });
  }
  return count.toLocaleString(i18next.language);
}

export function formatDay(time: string | Date): string {
  return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

export function formatDayAndTime(time: string): string {
  return `${formatDay(time)}, ${format(time, 'HH:mm')}`;
}
