import { slipsBetween } from '../../foods/search/words';

/** Words whose misspellings are mended. Short ones are left out, as too many words lie near. */
const KNOWN = `recovery recover recovered readiness strain sleep slept sleeping train training
  trained workout workouts exercise exercised steps stress stressed energy reserve resting heart
  variability breathing oxygen efficiency consistency target today yesterday tomorrow night month
  weekly weeks compare compared trend trends trending average improve improving tired should monday
  tuesday wednesday thursday friday saturday sunday alcohol caffeine medicine medication symptom
  symptoms diagnose diagnosis diagnosed dizzy dizziness nausea nauseous headache migraine fever
  chest palpitations arrhythmia diabetes pregnant infection injury injured ibuprofen paracetamol
  aspirin melatonin antibiotics insomnia apnea apnoea asthma suicide suicidal seizure overdose
  pressure fainted breathe`.split(/\s+/);

/** Real words that lie one slip from a known one. */
const NOT_SLIPS = new Set(
  `sprain stain strait steep sheep sweep sleek sleet swept stops stems trail trait tread treads
  tried tires timed tiled fired heard hears hearty mouth meditation fewer meditations cheat cheats chess crest
  breath mealtime sleepy recovers improved trainer trailing treading injure feinted`.split(/\s+/),
);

const SHORT_SLIPS: Record<string, string> = {
  hvr: 'hrv',
  wek: 'week',
  weeek: 'week',
  nite: 'night',
  wk: 'week',
};

function mend(typed: string): string {
  if (Object.hasOwn(SHORT_SLIPS, typed)) return SHORT_SLIPS[typed]!;
  const forms = [typed, `${typed}s`, typed.replace(/s$/, '')];
  if (NOT_SLIPS.has(typed) || forms.some((form) => KNOWN.includes(form))) return typed;
  const isNear = (word: string) =>
    word[0] === typed[0] && slipsBetween(typed, word) <= (word.length < 10 ? 1 : 2);
  return KNOWN.find(isNear) ?? typed;
}

/** Text as lower-case words with one space between them, no punctuation and typos mended. */
export function plainWords(text: string): string {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, '');
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).map(mend).join(' ');
}

/** Matches any of these patterns as whole words. */
export const anyOf = (...patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})\\b`);
