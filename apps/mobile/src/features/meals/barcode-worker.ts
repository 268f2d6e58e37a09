import type { Database } from '@/db/database';
import type { Api } from '@/platform/api';
import type { Worker } from '@/platform/durable-queue';
import { lookUpBarcode } from './meal-draft';
import { completeLookup, mealWithId, pendingMealIds } from './meal-store';

/** Completes the meals that were scanned while the server was out of reach. */
export function barcodeWorker(db: Database, api: Api, onSettled: () => void): Worker {
  return {
    onSettled,
    outstanding: () => pendingMealIds(db),
    async run(id, signal) {
      const meal = await mealWithId(db, id);
      if (meal?.lookup !== 'pending' || !meal.barcode) return;
      const { product } = await lookUpBarcode(db, api, meal.barcode, signal);
      await completeLookup(db, id, product.kcal === null ? null : product);
    },
  };
}
