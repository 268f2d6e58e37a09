import * as z from 'zod/mini';

/** Energy and macros are per 100 g. */
export const food = z.object({
  name: z.string(),
  brand: z.nullable(z.string()),
  kcal: z.number(),
  protein: z.nullable(z.number()),
  carbs: z.nullable(z.number()),
  fat: z.nullable(z.number()),
  servingGrams: z.nullable(z.number()),
  servingLabel: z.nullable(z.string()),
  /** The credit that the figures' source asks for. */
  attribution: z.string(),
});
export type Food = z.infer<typeof food>;

export const foodQuery = z.object({
  q: z.string().check(z.trim(), z.minLength(1), z.maxLength(100)),
});

export const barcodeParams = z.object({
  code: z.string().check(z.regex(/^\d{6,14}$/, 'A barcode has 6 to 14 digits.')),
});

export const foodList = z.array(food);
