import type { Food } from '@recovery/contract';
import type { Queries } from '@/db/database';
import type { Api } from '@/platform/api';
import { unlessNotFound } from '@/platform/api/api-error';
import { NO_PRODUCT, rememberedProduct, type Meal, type Product } from './meal-store';
import { foodName, usualPortion } from './nutrition';

/** What the meal form starts from. */
export interface MealDraft extends Pick<Meal, 'method' | 'barcode'> {
  product: Product;
  /** The server's food, when the figures come from one. */
  food?: Food;
  /** Whether the figures are the member's own for this barcode, to be offered at its next scan. */
  remember?: boolean;
}

export const ESTIMATE: MealDraft = { method: 'estimate', barcode: null, product: NO_PRODUCT };

export function draftOfFood(food: Food, barcode: string | null = null): MealDraft {
  const product = { name: foodName(food), ...usualPortion(food) };
  return { method: barcode ? 'barcode' : 'search', barcode, product, food };
}

/** The member's own figures come before the server's. An unknown code gives an empty draft. */
export async function lookUpBarcode(
  db: Queries,
  api: Api,
  code: string,
  signal?: AbortSignal,
): Promise<MealDraft> {
  const own = { method: 'barcode', barcode: code, remember: true } as const;
  const product = await rememberedProduct(db, code);
  if (product) return { ...own, product };
  const food = await api.call('foodByBarcode', { params: { code }, signal }).catch(unlessNotFound);
  return food ? draftOfFood(food, code) : { ...own, product: NO_PRODUCT };
}
