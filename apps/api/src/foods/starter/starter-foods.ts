import { barcodeKeys } from '@recovery/contract';
import type { FoodRecord, FoodSource } from '../food-record';
import { EVERYDAY_FOODS } from './everyday-foods';

type ProductRow = [
  barcode: string,
  name: string,
  brand: string | null,
  kcal: number,
  protein: number,
  carbs: number,
  fat: number,
  servingGrams: number | null,
];

// Per 100 g or 100 ml, from Open Food Facts (https://world.openfoodfacts.org), under the Open
// Database Licence 1.0.
const FROM_LABELS: ProductRow[] = [
  ['3017620422003', 'Nutella', 'Ferrero', 539, 6.3, 57.5, 30.9, 15],
  ['009800895007', 'Nutella, US jar', 'Ferrero', 541, 5.41, 62.16, 32.43, 37],
  ['009800600106', 'Nutella B-ready', 'Ferrero', 500, 9.09, 63.64, 27.27, 22],
  ['025000044984', 'Simply Lemonade', null, 50, 0, 12.5, 0, 240],
  ['071464240608', 'Green Goodness smoothie', 'Bolthouse Farms', 58, 0.83, 13.75, 0, 240],
];

// The macros are the label's. The energy is 4, 4 and 9 kcal a gram of them, and is shown as such.
const ENERGY_ESTIMATED: ProductRow[] = [
  ['016000275287', 'Cheerios', null, 393, 10.7, 71.4, 7.1, null],
  ['5000159461122', 'Snickers', null, 480, 8.6, 60.2, 22.8, null],
  ['034000004157', 'Reese’s Big Cup, crunchy', null, 554, 12.7, 51.9, 32.9, null],
];

const everyday = EVERYDAY_FOODS.map(
  ([name, , kcal, protein, carbs, fat, servingGrams, servingLabel]): FoodRecord => ({
    source: 'starter',
    gtin: null,
    name,
    brand: null,
    kcal,
    protein,
    carbs,
    fat,
    servingGrams,
    servingLabel,
  }),
);

const products = (source: FoodSource, rows: ProductRow[]) =>
  rows.map(([barcode, name, brand, kcal, protein, carbs, fat, servingGrams]): FoodRecord => ({
    source,
    gtin: barcodeKeys(barcode)[0] ?? null,
    name,
    brand,
    kcal,
    protein,
    carbs,
    fat,
    servingGrams,
    servingLabel: null,
  }));

/** What a fresh install can find before any table is loaded. */
export const STARTER_FOODS = [
  ...everyday,
  ...products('open-food-facts', FROM_LABELS),
  ...products('open-food-facts-estimate', ENERGY_ESTIMATED),
];
