const minus = '−';

/** Stands where there is no value. */
export const noValue = '–';

/** "1,240", "52.4", "−3": at most `decimals` places, with none that are zero. */
export function formatNumber(value: number, decimals = 0): string {
  const size = Number(Math.abs(value).toFixed(decimals));
  const digits = String(size).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && size > 0 ? minus + digits : digits;
}

/** "+4", "−3", "0". */
export function formatSigned(value: number, decimals = 0): string {
  const text = formatNumber(value, decimals);
  return value > 0 && text !== '0' ? `+${text}` : text;
}

/** "93%", from a share of 1. */
export const formatPercent = (share: number, decimals = 0) =>
  `${formatNumber(share * 100, decimals)}%`;

/** "50 + 12 − 3 = 59". */
export function formatSum(start: number, terms: readonly number[], total: number): string {
  const signed = terms.map((term) => `${term < 0 ? minus : '+'} ${Math.abs(term)}`);
  return `${start} ${signed.join(' ')} = ${total}`;
}

/** "3 above" or "14m below", for a difference other than 0. */
export const aboveOrBelow = (difference: number, format: (size: number) => string = formatNumber) =>
  `${format(Math.abs(difference))} ${difference > 0 ? 'above' : 'below'}`;

/** "1 night", "3 nights". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[], conjunction = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
