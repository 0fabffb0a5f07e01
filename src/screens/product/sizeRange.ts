const AGE_SIZE = /^(\d+)-(\d+)([MY])$/;

/** Returns the span of `sizes`, which are in ascending order: "S–3XL", or "7–14Y" for ages. */
export function formatSizeRange(sizes: readonly string[]): string {
  const first = sizes[0] ?? '';
  const last = sizes.at(-1) ?? '';
  const [, minAge, , minUnit] = AGE_SIZE.exec(first) ?? [];
  const [, , maxAge, maxUnit] = AGE_SIZE.exec(last) ?? [];
  if (minAge && maxAge) {
    return `${minAge}${minUnit === maxUnit ? '' : minUnit}–${maxAge}${maxUnit}`;
  }
  return first === last ? first : `${first}–${last}`;
}
