import cardValidator from 'card-validator';

const DEFAULT_GAPS = [4, 8, 12, 16];
const MAX_NUMBER_LENGTH = 19;
const MAX_CVC_LENGTH = 4;
const EXPIRY_SEPARATOR = ' / ';

/** Converts the full-width, Arabic and Persian digits that those keypads type. */
function toAsciiDigits(text: string): string {
  return text.normalize('NFKC').replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16));
}

export function extractDigits(text: string): string {
  return toAsciiDigits(text).replace(/\D/g, '');
}

export function formatCardNumber(text: string): string {
  const digits = extractDigits(text).slice(0, MAX_NUMBER_LENGTH);
  const gaps = cardValidator.number(digits).card?.gaps ?? DEFAULT_GAPS;
  return [...digits].map((digit, index) => (gaps.includes(index) ? ` ${digit}` : digit)).join('');
}

export function formatCvc(text: string): string {
  return extractDigits(text).slice(0, MAX_CVC_LENGTH);
}

/** Formats a partly typed, pasted or autofilled date as `MM / YY`. */
export function formatExpiry(text: string): string {
  const monthFirst = toAsciiDigits(text).replace(/^\s*(\d{4})\D(\d{1,2})\s*$/, '$2/$1');
  const [, month = '', separator = '', year = ''] =
    /(1[0-2]|0?\d)(\D*)(\d*)/.exec(monthFirst) ?? [];
  // A single digit before the formatted separator is a month that is being edited.
  const isMonthComplete =
    Number(month) > 1 || (month === '1' && separator !== EXPIRY_SEPARATOR && !!(separator + year));
  const fullMonth = isMonthComplete ? month.padStart(2, '0') : month;
  const shortYear = /^20\d$/.test(year) ? year : year.replace(/^20(?=\d\d)/, '').slice(0, 2);
  return shortYear ? fullMonth + EXPIRY_SEPARATOR + shortYear : fullMonth;
}
