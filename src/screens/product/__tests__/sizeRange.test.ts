import { formatSizeRange } from '../sizeRange';

test.each([
  [['S', 'M', '3XL'], 'S–3XL'],
  [['7-8Y', '9-10Y', '13-14Y'], '7–14Y'],
  [['12-18M', '3-4Y'], '12M–4Y'],
  [['M'], 'M'],
])('the sizes %j span %s', (sizes, expected) => {
  expect(formatSizeRange(sizes)).toBe(expected);
});
