import { readFileSync } from 'node:fs';
import { NativeModules } from 'react-native';

const fontBytes = Uint8Array.from(readFileSync('src/assets/fonts/Inter-Regular.ttf'));

delete globalThis.Buffer;
delete globalThis.TextDecoder;
delete globalThis.crypto;
delete Intl.PluralRules;
globalThis.RN$Bridgeless = true;
NativeModules.RNGetRandomValues = { getRandomBase64: () => btoa('\x01\x02\x03') };
require('../polyfills');
const fontkit = require('fontkit');

test("fontkit decodes a font's UTF-16 names", () => {
  expect(fontkit.create(fontBytes).postscriptName).toBe('Inter-Regular');
});

test('fontkit lays out text', () => {
  const { glyphs } = fontkit.create(fontBytes).layout('Hi');

  expect(glyphs.map(glyph => glyph.name)).toEqual(['H', 'i']);
});

test('TextDecoder decodes Mac Roman', () => {
  expect(new TextDecoder('x-mac-roman').decode(Uint8Array.of(0x8e))).toBe('é');
});

test('Intl.PluralRules selects English plural forms', () => {
  const rules = new Intl.PluralRules('en');

  expect([rules.select(1), rules.select(2)]).toEqual(['one', 'other']);
});

test("crypto.getRandomValues returns the system's random bytes", () => {
  expect([...crypto.getRandomValues(new Uint8Array(3))]).toEqual([1, 2, 3]);
});
