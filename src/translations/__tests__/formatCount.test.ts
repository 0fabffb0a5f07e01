import '../i18n';
import { formatCount } from '../formatCount';

test.each([
  [0, '0'],
  [9_999, '9,999'],
  [10_000, '10K'],
  [999_999, '999K'],
  [1_290_000, '1.2M'],
])('formatCount writes %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});
