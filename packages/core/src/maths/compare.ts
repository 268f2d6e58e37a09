/** Orders names by code point, where `<` would order them by UTF-16 unit. */
export function compareNames(a: string, b: string): number {
  if (a === b) return 0;
  let index = 0;
  while (index < a.length && a.charCodeAt(index) === b.charCodeAt(index)) index++;
  return (a.codePointAt(index) ?? -1) - (b.codePointAt(index) ?? -1);
}

/** The item that a sort with this order would put first. */
export function firstBy<T>(items: readonly T[], order: (a: T, b: T) => number): T | undefined {
  let best = items[0];
  for (let index = 1; index < items.length; index++) {
    if (order(items[index]!, best!) < 0) best = items[index];
  }
  return best;
}
