import { formatCount, formatPrice } from '../format';
import '../i18n';

test.each([
  [0, '0'],
  [9_999, '9,999'],
  [10_000, '10K'],
  [999_999, '999K'],
  [1_290_000, '1.2M'],
])('formatCount writes %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  ['USD', '$24.05'],
  ['JPY', '¥2,405'],
])('formatPrice writes 2405 minor units of %s as %s', (currency, expected) => {
  expect(formatPrice(2405, currency)).toBe(expected);
});
