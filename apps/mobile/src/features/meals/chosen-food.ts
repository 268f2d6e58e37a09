import { create } from 'zustand';
import type { MealDraft } from './meal-draft';

/** Hands a found food to the form's screen, so that what is eaten never enters an address. */
export const useChosenFood = create<{ draft?: MealDraft }>(() => ({}));
