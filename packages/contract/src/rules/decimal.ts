const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^([+-]?[1-9]\d{0,2}([\s'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Every number that a person may mean by some text, with a point or a comma as the decimal mark.
 * "1,5" has one reading and "abc" none; "1,250" has two, the decimal one first.
 */
export function numberReadings(text: string): number[] {
  const typed = text
    .trim()
    .replace('−', '-')
    .replace(/[，-９]/g, (wide) => wide.normalize('NFKC'));
  const readings = PLAIN.test(typed) ? [Number(typed.replace(',', '.'))] : [];
  const [, whole, , fraction = '0'] = GROUPED.exec(typed) ?? [];
  if (whole) readings.push(Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}`));
  return readings.filter(Number.isFinite);
}
