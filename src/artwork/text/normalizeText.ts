const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Matches a surrogate only when it is unpaired. */
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER = /[\u0000-\u0009\u000B-\u001F\u007F-\u009F\uD800-\uDFFF]/gu;

/** Returns `text` as the server stores it: NFC, trimmed, with LF as its only control character. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replaceAll('\t', ' ')
    .replace(CONTROL_CHARACTER, '')
    .normalize('NFC')
    .trim();
}
