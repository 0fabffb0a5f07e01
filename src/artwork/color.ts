import { clampNumber } from './math';

export const DARK_INK = '#1D1F23';
export const LIGHT_INK = '#FFFFFF';

/** sRGB channels in [0, 255]. */
type Rgb = [red: number, green: number, blue: number];

export function parseHexColor(hex: string): Rgb {
  const value = parseInt(hex.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

export function formatHexColor(channels: readonly number[]): string {
  const digits = channels.map(channel => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hex: string): number {
  const [red, green, blue] = parseHexColor(hex).map(linearizeChannel) as Rgb;
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstHex: string, secondHex: string): number {
  const ratio = (getLuminance(firstHex) + 0.05) / (getLuminance(secondHex) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the Euclidean distance in sRGB, from 0 to 442. */
export function getColorDistance(firstHex: string, secondHex: string): number {
  const [first, second] = [parseHexColor(firstHex), parseHexColor(secondHex)];
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

export function getContrastingInk(backgroundHex: string): string {
  return getContrastRatio(DARK_INK, backgroundHex) > getContrastRatio(LIGHT_INK, backgroundHex)
    ? DARK_INK
    : LIGHT_INK;
}

/** Applies a 4 x 5 colour `matrix`, with offsets in [0, 1], to an opaque colour. */
export function applyColorMatrix(hex: string, matrix: number[]): string {
  const inputs = [...parseHexColor(hex), 255, 255];
  const channels = [0, 5, 10].map(rowStart =>
    inputs.reduce((sum, input, index) => sum + input * (matrix[rowStart + index] ?? 0), 0),
  );
  return formatHexColor(channels.map(channel => clampNumber(channel, 0, 255)));
}
