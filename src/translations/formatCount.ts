import i18next, { t } from 'i18next';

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
