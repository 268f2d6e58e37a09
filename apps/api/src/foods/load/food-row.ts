import { barcodeKeys, numberReadings } from '@recovery/contract';
import type { FoodRecord, FoodSource } from '../food-record';

const KJ_PER_KCAL = 4.184;
/** Pure fat has 900 kcal in 100 g, and labels round up. */
const MOST_KCAL = 950;
const MOST_SERVING_GRAMS = 5000;
const LONGEST_TEXT = 200;
const NO_VALUE = /^(|-|–|—|n\/?a|#n\/a|null|none|nan)$/i;
const TRACE = /^tr(ace)?$/i;
const UNIT = /\s*(g|ml|kcal|kj)$/i;

export type FoodField =
  | 'name'
  | 'brand'
  | 'barcode'
  | 'kcal'
  | 'kj'
  | 'protein'
  | 'carbs'
  | 'fat'
  | 'servingGrams'
  | 'servingLabel';

/** A food, or why a row is left out. */
export type RowOutcome = FoodRecord | { skipped: string };

/** Turns the text of a row, from any source, into a checked food. */
export function readFood(source: FoodSource, cell: (field: FoodField) => string): RowOutcome {
  const name = tidy(cell('name'));
  if (name === null) return { skipped: 'it has no name' };
  if (`${name}${cell('brand')}${cell('servingLabel')}`.includes('\uFFFD')) {
    return { skipped: 'its text is garbled; save the file as CSV UTF-8' };
  }

  const barcode = cell('barcode').replace(/^['="]+|"$|\.0$/g, '');
  const [gtin = null] = barcodeKeys(barcode);
  if (gtin === null && !NO_VALUE.test(barcode)) {
    return { skipped: `"${tidy(barcode)}" is not a barcode; keep that column as text` };
  }

  const kj = amount(cell('kj'), MOST_KCAL * KJ_PER_KCAL);
  const kcal = amount(cell('kcal'), MOST_KCAL) ?? (kj === null ? null : round(kj / KJ_PER_KCAL));
  if (kcal === null) return { skipped: 'it has no energy value' };
  const [protein, carbs, fat] = [
    amount(cell('protein'), 100),
    amount(cell('carbs'), 100),
    amount(cell('fat'), 100),
  ];
  const wrong = Object.entries({ kcal, protein, carbs, fat }).find(([, n]) => Number.isNaN(n));
  if (wrong) {
    const field = wrong[0] as FoodField;
    return { skipped: `${field} "${tidy(cell(field) || cell('kj'))}" is not an amount per 100 g` };
  }

  const servingGrams = amount(cell('servingGrams'), MOST_SERVING_GRAMS, 1) || null;
  const servingLabel = servingGrams === null ? null : tidy(cell('servingLabel'));
  const brand = tidy(cell('brand'));
  return { source, gtin, name, brand, kcal, protein, carbs, fat, servingGrams, servingLabel };
}

/** Null for an empty cell and NaN for a wrong one. Of "1,250" the larger reading that fits wins. */
function amount(text: string, most: number, least = 0): number | null {
  if (NO_VALUE.test(text)) return null;
  if (TRACE.test(text)) return 0;
  const fitting = numberReadings(text.replace(UNIT, '')).filter((n) => n >= least && n <= most);
  return round((text.includes(',') ? fitting.at(-1) : fitting[0]) ?? NaN);
}

const round = (value: number) => Math.round(value * 100) / 100;

function tidy(text: string): string | null {
  const words = text.normalize().replace(/[\s\p{Cc}]+/gu, ' ');
  return NO_VALUE.test(words.trim()) ? null : [...words.trim()].slice(0, LONGEST_TEXT).join('');
}
