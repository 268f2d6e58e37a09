import { create } from 'zustand';
import { onAccessEnded } from '@/features/account/access-events';
import type { MealDraft } from './meal-draft';

/** Hands a found food to the form's screen, so that what is eaten never enters an address. */
export const useChosenFood = create<{ draft?: MealDraft }>(() => ({}));

onAccessEnded(() => useChosenFood.setState({ draft: undefined }));
