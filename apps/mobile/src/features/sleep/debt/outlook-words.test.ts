import { expect, it } from 'vitest';
import { outlookWords } from './outlook-words';

function outlook(debts, clearsOn, usual = 450) {
  const days = debts.map((debt, index) => ({
    date: `2026-03-0${index + 2}`,
    debt,
    nights: [{ usual }],
  }));
  return { days, clearsOn };
}

it('names the day on which the debt clears', () => {
  const words = outlookWords(outlook([30, 0], '2026-03-03'), 30, 450);
  expect(words.headline).toBe('Clears on Tuesday 3 Mar');
  expect(words.reasons).not.toContain('rises');
});

it('explains a debt that remains by the rising usual', () => {
  const words = outlookWords(outlook([60, 14], null, 452), 60, 450);
  expect(words.headline).toBe('Down to 14m by Tuesday 3 Mar');
  expect(words.reasons).toContain('Your usual rises to 7h 32m');
});

it('says little when there is no debt', () => {
  expect(outlookWords(outlook([0, 0], '2026-03-02'), 0, 450)).toEqual({
    headline: 'No debt to clear',
    condition: 'It stays that way if you sleep your usual 7h 30m each night.',
    reasons: '',
  });
});
