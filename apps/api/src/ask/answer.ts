import type { AskReply, AskRequest, User } from '@recovery/contract';
import { Refusal } from '../http/refusal';
import { type Answerer, type Draft, paragraph, plainly } from './answerer';
import { builtInAnswerer } from './built-in/built-in-answerer';
import { medicalConcern } from './question/medical';

const DISCLAIMER = 'For general wellness only, not medical advice.';

const referrals = {
  crisis:
    'I’m sorry you are going through this, and you deserve support from a person. If you might harm yourself, call your local emergency number or a crisis line now. Please also tell someone you trust, and see a doctor soon.',
  emergency:
    'This could be serious. If it is happening now, stop and call your local emergency number. If it has passed, see a doctor before you train again, whatever your scores say.',
  medical:
    'Please see a doctor about this. Your scores can’t judge symptoms, conditions or medicines. If you feel very unwell or it is getting worse, call your local emergency number.',
};

const finish = ({ paragraphs, used }: Draft, byline?: string): AskReply => ({
  text: [...paragraphs, paragraph(byline, DISCLAIMER)].join('\n\n'),
  usedMetrics: used,
});

/** The rules that hold whoever answers: consent, the medical guard and the disclaimer. */
export async function answer(
  member: User,
  request: AskRequest,
  answerer: Answerer = builtInAnswerer,
): Promise<AskReply> {
  if (!member.aiConsent) {
    throw new Refusal(
      'consent_required',
      'AI sharing is off. Turn it on in Settings, or send {"aiConsent": true} to PATCH /account.',
    );
  }
  const draft = medicalConcern(request.question) ?? (await answerer.draft(request));
  return typeof draft === 'string'
    ? finish(plainly(referrals[draft]))
    : finish(draft, answerer.byline);
}
