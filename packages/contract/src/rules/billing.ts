export const PLANS = ['monthly', 'annual'] as const;
export type Plan = (typeof PLANS)[number];

export const ENTITLEMENT_STATUSES = ['trial', 'active', 'grace', 'expired'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export const TRIAL_DAYS = 7;

/** The subscription products, which carry the same ids in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'recovery_monthly',
  annual: 'recovery_annual',
};

/** During grace, `expiresAt` is the end of the grace period. */
export interface Term {
  status: EntitlementStatus;
  expiresAt: string;
}

export function hasAccess(term: Term | null | undefined, nowMs: number): boolean {
  return !!term && term.status !== 'expired' && Date.parse(term.expiresAt) > nowMs;
}

const DAY_MS = 86_400_000;
const LOCAL_PLAN_DAYS: Record<Plan, number> = { monthly: 30, annual: 365 };

/** What a purchase through local billing grants: a trial the first time, then a whole period. */
export function localTerm(plan: Plan, trialUsed: boolean, nowMs: number): Term {
  const days = trialUsed ? LOCAL_PLAN_DAYS[plan] : TRIAL_DAYS;
  return {
    status: trialUsed ? 'active' : 'trial',
    expiresAt: new Date(nowMs + days * DAY_MS).toISOString(),
  };
}
