import { capitalise } from '@recovery/core/format';
import { healthKitActivity } from '@recovery/imports/activities';
import { type Glance, openAppFrom } from '@/platform/widget/glance';
import type { StateMessage } from './messages';

// The picker, as HealthKit's workout types: running, walking, cycling, strength training, interval
// training, rowing, hiking, yoga, pilates, stretching and other.
const PICKER = [37, 52, 13, 50, 63, 35, 24, 57, 66, 62, 3000];

export function watchState(glances: Glance[]): StateMessage {
  const activities = PICKER.map((healthKitType) => ({
    label: capitalise(healthKitActivity(healthKitType).activity),
    healthKitType,
  }));
  return { type: 'state', glances, activities };
}

/** No scores and no new workouts. Those already saved stay on the watch. */
export const CLOSED_STATE: StateMessage = {
  type: 'state',
  glances: [openAppFrom(0)],
  activities: [],
};
