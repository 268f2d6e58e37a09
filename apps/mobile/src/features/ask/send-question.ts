import type { AskReply } from '@recovery/contract';
import { ApiError } from '@/platform/api/api-error';
import type { Api } from '@/platform/api/client';
import type { HealthSession } from '../health/health-session';
import { onConsentWithdrawn } from './consent';
import { readDailyAggregates } from './daily-aggregates';

interface Sending {
  api: Api;
  session: Pick<HealthSession, 'state'>;
  now: number;
  signal: AbortSignal;
}

const SAMPLE_LABEL = { label: 'Source', value: 'Sample data' };

/**
 * The only caller of the AI route. It sends nothing without consent, and hangs up the moment that
 * consent is withdrawn or the signal aborts. In those cases it gives null.
 */
export async function sendQuestion(
  question: string,
  { api, session, now, signal: cancelled }: Sending,
): Promise<AskReply | null> {
  const state = session.state.getState();
  if (!state.profile.aiConsent) return null;
  const withdrawn = new AbortController();
  const stopWatching = onConsentWithdrawn(session, () => withdrawn.abort());
  const signal = AbortSignal.any([cancelled, withdrawn.signal]);
  try {
    const body = { question, days: await readDailyAggregates(state, now) };
    const ask = () => api.call('ask', { body, signal });
    const reply = await ask().catch(async (error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'consent_required')) throw error;
      // The server has not yet heard of the consent given on this device.
      await api.call('updateAccount', { body: { aiConsent: true }, signal });
      return ask();
    });
    const fromSample = state.profile.sampleZone !== null && reply.usedMetrics.length > 0;
    return fromSample ? { ...reply, usedMetrics: [SAMPLE_LABEL, ...reply.usedMetrics] } : reply;
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  } finally {
    stopWatching();
  }
}
