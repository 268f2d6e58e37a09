import { hasAccess, type Term } from '@recovery/contract/rules';
import { DAY } from '@recovery/core';

/** How long a paid term outlasts its end while the server has not said whether it renewed. */
const renewalLeewayMs = 3 * DAY;

export function mayUseApp(term: Term | null, now: number): boolean {
  return hasAccess(term, term?.status === 'active' ? now - renewalLeewayMs : now);
}
