import { DAY } from '@recovery/core';
import { sampleMember } from '@recovery/imports/sample';
import type { HealthSource } from './health-source';
import { playbackSource, type Recording } from './playback';

const allDays = 120;
/** A sync that only asks for the last days is spared making the rest. */
const fewDays = 7;
const daysPerTask = 15;

async function record(zone: string, now: number, count: number): Promise<Recording> {
  const { zones, days } = sampleMember({ now, zone, days: count });
  const recording: Recording = { zones, samples: [], sleep: [], workouts: [] };
  let made = 0;
  for (const { samples, sleep, workouts } of days) {
    recording.samples.push(...samples);
    recording.sleep.push(...sleep);
    recording.workouts.push(...workouts);
    if (++made % daysPerTask === 0) await new Promise((resume) => setTimeout(resume));
  }
  return recording;
}

/** The made-up member who lives in `zone`, up to `now`. */
export function sampleSource(zone: string, now: number): HealthSource {
  let recent: Promise<Recording> | undefined;
  let all: Promise<Recording> | undefined;
  return playbackSource(
    (from) =>
      from >= now - (fewDays - 2) * DAY
        ? (recent ??= record(zone, now, fewDays))
        : (all ??= record(zone, now, allDays)),
    now,
  );
}
