import { expect, it } from 'vitest';
import { strainInputs, stressInputs } from './day-inputs';

const day = (workoutLoad, activityLoad, counts = true) => ({
  load: workoutLoad + activityLoad,
  workoutLoad,
  activityLoad,
  counts,
});

it('sets workouts against training days only, and leaves unworn days out', () => {
  const earlier = [day(0, 10), day(100, 20), day(0, 30), day(120, 40), day(0, 0, false)];
  const { load, workouts, activity } = strainInputs(day(200, 25), [10, 30, 120, 160], earlier);
  expect(load).toMatchObject({ today: 225, usual: 75, status: 'above' });
  expect(workouts).toMatchObject({ today: 200, usual: 110, lowest: 100, status: 'above' });
  expect(activity).toMatchObject({ today: 25, usual: 25, lowest: 10, status: 'usual' });
});

it('has no usual load on the first day', () => {
  expect(strainInputs(day(50, 5), [], [])).toEqual({ load: null, workouts: null, activity: null });
});

it('averages only the hours that were scored for stress', () => {
  const hours = [
    { hr: 70, hrv: 30, stress: 50 },
    { hr: 80, hrv: null, stress: 70 },
    { hr: null, hrv: 90, stress: null },
  ];
  const stressBaseline = { hr: { usual: 65, spread: 5 }, hrv: { usual: 45, spread: 10 } };
  expect(stressInputs({ hours, stressBaseline })).toMatchObject({
    hr: { today: 75, status: 'above' },
    hrv: { today: 30, status: 'below' },
  });
  expect(stressInputs({ hours: [], stressBaseline })).toEqual({ hr: null, hrv: null });
});
