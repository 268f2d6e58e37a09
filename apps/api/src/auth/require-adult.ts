import { AGE_MESSAGES, judgeAge } from '@recovery/contract';
import { Refusal } from '../http/refusal';

/** The new year starts this much earlier in the furthest zone than in UTC. */
const EARLIEST_ZONE_MS = 14 * 3_600_000;

/** In the year of an eighteenth birthday the app asks the member, and the server takes its word. */
export function requireAdult(birthYear: number, nowMs: number): void {
  const verdict = judgeAge(birthYear, new Date(nowMs + EARLIEST_ZONE_MS).getUTCFullYear());
  if (verdict === 'adult' || verdict === 'turns-18') return;
  const code = verdict === 'too-young' ? 'too_young' : 'invalid_request';
  throw new Refusal(code, AGE_MESSAGES[verdict], 'birthYear');
}
