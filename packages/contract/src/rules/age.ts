export const MINIMUM_AGE = 18;
const OLDEST_AGE = 120;

/** `turns-18` is the one year in which a birth year cannot tell, so the member is asked. */
export type AgeVerdict = 'adult' | 'turns-18' | 'too-young' | 'not-a-birth-year';

export function judgeAge(birthYear: number, thisYear: number): AgeVerdict {
  const age = thisYear - birthYear;
  if (!Number.isInteger(age) || age < 0 || age > OLDEST_AGE) return 'not-a-birth-year';
  if (age < MINIMUM_AGE) return 'too-young';
  return age === MINIMUM_AGE ? 'turns-18' : 'adult';
}

export const AGE_MESSAGES = {
  'too-young': `Recovery Tracker is for adults aged ${MINIMUM_AGE} and over.`,
  'not-a-birth-year': 'Enter the year you were born, such as 1990.',
} as const;
