import { expect, it } from 'vitest';
import { announceAccessEnded } from '@/features/account/access-events';
import { useChosenFood } from './chosen-food';
import { ESTIMATE } from './meal-draft';

it('does not offer one member’s food to the next', async () => {
  useChosenFood.setState({ draft: ESTIMATE });
  await announceAccessEnded('signed-out', 'first');
  expect(useChosenFood.getState().draft).toBeUndefined();
});
