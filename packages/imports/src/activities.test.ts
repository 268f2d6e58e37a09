import { expect, test } from 'vitest';
import { exportedActivity, healthConnectActivity, healthKitActivity } from './activities';

test.each([
  ['Running', 37, 57, 'running', 'endurance'],
  ['TraditionalStrengthTraining', 50, 70, 'strength training', 'strength'],
  ['Flexibility', 62, 71, 'stretching', 'mobility'],
  ['Other', 3000, 0, 'other', 'endurance'],
])(
  '%s is one activity in an export and in both stores',
  (name, apple, android, activity, category) => {
    expect(exportedActivity(`HKWorkoutActivityType${name}`)).toEqual({ activity, category });
    expect(healthKitActivity(apple)).toEqual({ activity, category });
    expect(healthConnectActivity(android)).toEqual({ activity, category });
  },
);

test('guided breathing is no workout', () => {
  expect(healthConnectActivity(33)).toBeUndefined();
});
