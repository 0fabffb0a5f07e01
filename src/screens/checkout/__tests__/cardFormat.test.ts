import { formatCardNumber, formatExpiry } from '../cardFormat';

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  [' 4242-4242-4242-4242\n', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['４２４２４', '4242 4'],
  ['٤٢٤٢۴', '4242 4'],
  ['4242 ', '4242'],
])('formatCardNumber turns %j into %j', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each(['08/29', '8/29', '0829', '829', '08/2029', '082029', '2029-08', ' 08 - 29 '])(
  'formatExpiry reads the pasted date %j',
  text => {
    expect(formatExpiry(text)).toBe('08 / 29');
  },
);

test.each([
  ['1229', '12 / 29'],
  ['1/29', '01 / 29'],
  ['131', '01 / 31'],
  ['8/2029', '08 / 29'],
])('formatExpiry turns the keystrokes %j into %j', (keystrokes, expected) => {
  expect([...keystrokes].reduce((text, key) => formatExpiry(text + key), '')).toBe(expected);
});

test('formatExpiry removes the separator with the last digit of the year', () => {
  expect(formatExpiry('08 / ')).toBe('08');
});

test('formatExpiry leaves a month that is being edited', () => {
  expect(formatExpiry('1 / 29')).toBe('1 / 29');
});
