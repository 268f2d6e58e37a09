import { expect, it } from 'vitest';
import { formatRelativeDate, shiftMonth } from './dates';

it('names and shifts dates across months and years', () => {
  const named = ['2026-01-01', '2025-12-31', '2025-12-30', '2026-01-05'].map((date) =>
    formatRelativeDate(date, '2026-01-01'),
  );
  expect(named).toEqual(['Today', 'Yesterday', 'Tue 30 Dec 2025', 'Mon 5 Jan']);

  expect(shiftMonth('2026-01', -13)).toBe('2024-12');
});
