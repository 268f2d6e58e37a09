import * as z from 'zod/mini';

const figure = z.optional(z.number());

const dailyAggregates = z.strictObject({
  date: z.iso.date(),
  recovery: figure,
  strain: figure,
  hrv: figure,
  rhr: figure,
  sleepMin: figure,
  steps: figure,
});

/** Strict, so that nothing but the question and daily aggregates can travel. */
export const askRequest = z.strictObject({
  question: z.string().check(z.trim(), z.minLength(1), z.maxLength(500)),
  days: z.array(dailyAggregates).check(z.maxLength(60)),
});

export const askReply = z.object({ text: z.string(), usedMetrics: z.array(z.string()) });
