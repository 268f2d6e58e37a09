import type { Plan } from '@recovery/contract';
import { PLANS, PRODUCT_IDS } from '@recovery/contract/rules';
import type { StoreOffer } from '../../../modules/store-billing';
import type { PlanOffer } from './billing';

const DAYS_IN: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

function periodDays(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (days, [, count, unit = '']) => days + Number(count) * (DAYS_IN[unit] ?? 0),
    0,
  );
}

function describe(plan: Plan, { token, phases }: StoreOffer) {
  const recurring = phases.at(-1);
  if (!recurring) return [];
  const trial = phases.filter(({ free }) => free);
  const trialDays = trial.reduce((days, { period }) => days + periodDays(period), 0);
  return [{ plan, price: recurring.price, trialDays, token }];
}

/** For each plan on sale, the offer with the longest trial that this member may take. */
export function bestOffers(offers: StoreOffer[]): (PlanOffer & { token: string })[] {
  return PLANS.flatMap((plan) =>
    offers
      .filter(({ productId }) => productId === PRODUCT_IDS[plan])
      // Among equal trials the simplest is taken, since the paywall shows one price.
      .sort((a, b) => a.phases.length - b.phases.length)
      .flatMap((offer) => describe(plan, offer))
      .sort((a, b) => b.trialDays - a.trialDays)
      .slice(0, 1),
  );
}
