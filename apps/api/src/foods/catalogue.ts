import { barcodeKeys, type Food } from '@recovery/contract';
import { Refusal } from '../http/refusal';
import { toFood, type FoodRecord, type FoodSource } from './food-record';
import { queryWords, rankFoods, toCandidate } from './search/rank';
import { STARTER_FOODS } from './starter/starter-foods';

const starter = STARTER_FOODS.map(toCandidate);

/** An operator's own table corrects the public ones, and makers' figures beat crowd-sourced ones. */
const MOST_TRUSTED_FIRST: FoodSource[] = [
  'own',
  'usda',
  'open-food-facts',
  'open-food-facts-estimate',
];

/** The best matches among the starter list and any loaded foods that may match. */
export function searchFoods(query: string, loaded: FoodRecord[] = []): Food[] {
  return rankFoods(queryWords(query), [...starter, ...loaded.map(toCandidate)]).map(toFood);
}

/** The product with a barcode, among any loaded foods that may have it and the starter list. */
export function findProduct(code: string, loaded: FoodRecord[] = []): Food {
  const trust = (food: FoodRecord) => MOST_TRUSTED_FIRST.indexOf(food.source);
  const known = [...loaded, ...STARTER_FOODS];
  const [product] = barcodeKeys(code).flatMap((key) =>
    known.filter(({ gtin }) => gtin === key).sort((a, b) => trust(a) - trust(b)),
  );
  if (!product) throw new Refusal('not_found', 'This barcode is not in the food list.');
  return toFood(product);
}
