import { redactError } from '../redactError';

test.each([
  ['No account for Ana.Silva+shirts@example.com', 'No account for <email>'],
  ['GET https://inkloom.example/media/1.webp?signature=abc failed', 'GET <url> failed'],
  ['Cannot open inkloom://sign-in?code=abc', 'Cannot open <url>'],
  ['ENOENT: /storage/emulated/0/DCIM/ana.jpg', 'ENOENT: <path>'],
  ['Unknown user 0b0e6a0c-8f0f-4c5e-9d53-1f6a4a3c2b1d', 'Unknown user <id>'],
  ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl', 'Bearer <id>'],
  ['Card 4242 4242 4242 4242 was declined', 'Card <number> was declined'],
  ['Cannot lay out "Happy "6th"\nbirthday, Mia"', 'Cannot lay out <text>'],
])('%p becomes %p', (message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

test.each([
  "Cannot read property 'layers' of undefined",
  'fontSize must be in [8, 200], got 4000',
  'Download returned status 503',
])('%p is kept', message => {
  expect(redactError(new Error(message)).message).toBe(message);
});

test('an oversized message is replaced by its length', () => {
  expect(redactError(new Error('a'.repeat(5000))).message).toBe('<message of 5000 characters>');
});

test('a Hermes stack keeps its frames and loses the original message', () => {
  const frame = '    at saveDesign (address at index.android.bundle:1:12345678)';
  const error = new TypeError('ana@example.com');
  error.stack = `TypeError: ana@example.com\n${frame}`;

  expect(redactError(error).stack).toBe(`TypeError: <email>\n${frame}`);
});

test("an error's other properties are dropped", () => {
  const error = Object.assign(new Error('Failed'), { config: { data: 'password' } });

  expect(redactError(error)).not.toHaveProperty('config');
});

test('a thrown value that is not an Error is described by its type', () => {
  expect(redactError({ name: 'Ana' }).message).toBe('A value of type object was thrown');
});
