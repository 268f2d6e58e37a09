import { useEffect } from 'react';
import { useStoredMutation } from '@/db/use-database';
import { useHealthSession } from '../health/session-context';
import { CHAT, clearUnanswered } from './chat-store';
import { onConsentWithdrawn } from './consent';

/** Clears the questions that await an answer when AI sharing is switched off, on any screen. */
export function useClearPendingQuestions(): void {
  const session = useHealthSession();
  const { mutate } = useStoredMutation(CHAT, clearUnanswered);
  useEffect(() => onConsentWithdrawn(session, () => mutate()), [session, mutate]);
}
