import i18next from 'i18next';

export function formatPrice(minorUnits: number, currency: string): string {
  const formatter = new Intl.NumberFormat(i18next.language, { style: 'currency', currency });
  const fractionDigits = formatter.resolvedOptions().maximumFractionDigits ?? 2;
  return formatter.format(minorUnits / 10 ** fractionDigits);
}
