import { hasAccess, type Entitlement } from '@recovery/contract';
import type { Purchase } from './schema';

/** The purchase that gives access for longest, or else the one that ended last. */
export function bestEntitlement(owned: Purchase[], nowMs: number): Entitlement | null {
  const trialUsed = owned.some(({ hadTrial }) => hadTrial);
  const longestFirst = [...owned]
    .sort((a, b) => b.expiresAt.getTime() - a.expiresAt.getTime())
    .map(({ userId, plan, status, expiresAt }) => {
      return { userId, plan, status, expiresAt: expiresAt.toISOString(), trialUsed };
    });
  const [last] = longestFirst;
  if (!last) return null;
  return longestFirst.find((term) => hasAccess(term, nowMs)) ?? { ...last, status: 'expired' };
}
