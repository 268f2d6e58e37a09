import { DAY, MINUTE } from '@recovery/core';

const TODAY = Date.parse('2026-03-18');
const source = 'Watch';

/** An instant on the member's last day, or `daysAgo` before it. The member lives on UTC. */
export function at(clock: string, daysAgo = 0): string {
  return new Date(TODAY - daysAgo * DAY + Date.parse(`1970-01-01T${clock}Z`)).toISOString();
}

export function run(minutesInZone2: number, start: string) {
  const end = new Date(Date.parse(start) + minutesInZone2 * MINUTE).toISOString();
  const zoneMinutes = [0, minutesInZone2, 0, 0, 0];
  return { activity: 'running', category: 'endurance', start, end, source, zoneMinutes };
}

/**
 * A member whose figures can be checked by hand, at 12:30 on 18 March 2026. Over 30 days the usual
 * HRV is 50 ms, resting heart rate 55 bpm and sleep 7h 30m. Each earlier day has a run of 20
 * minutes, plus one for every day ago.
 */
export function steadyMember(days: number, today = { hrv: 50, rhr: 55 }) {
  const daysAgo = Array.from({ length: days }, (_, ago) => ago);
  const swing = (ago: number) => [0, 1, -1][ago % 3]!;
  const health = {
    birthYear: 1990,
    zones: [{ from: at('00:00', days), zone: 'UTC' }],
    samples: daysAgo.flatMap((ago) => [
      {
        type: 'hrv',
        unit: 'ms',
        source,
        start: at('03:00', ago),
        value: ago ? 50 + 4 * swing(ago) : today.hrv,
      },
      {
        type: 'rhr',
        unit: 'bpm',
        source,
        start: at('07:00', ago),
        value: ago ? 55 + 2 * swing(ago) : today.rhr,
      },
    ]),
    sleep: daysAgo.map((ago) => ({
      stage: 'asleep',
      source,
      start: at('23:00', ago + 1),
      end: at(`06:${30 + 20 * swing(ago)}`, ago),
    })),
    workouts: daysAgo.slice(1).map((ago) => run(20 + ago, at('17:00', ago))),
  };
  return { health, now: at('12:30'), zone: 'UTC' };
}
