// Writes records as an Apple Health export does: grouped by type, in one printed offset.
import {
  CYCLE_FLOWS,
  DAY,
  type DayPack,
  HOUR,
  MINUTE,
  type SampleRun,
  type SampleType,
  type SleepStage,
  type Span,
} from '@recovery/core';
import { APPLE_WATCH } from '../src/apple/sources';
import { Dice } from '../src/sample/dice';
import type { ZoneChange } from '../src/zones';

export interface ExportContent {
  packs: DayPack[];
  zones: ZoneChange[];
  birthYear: number;
  now: number;
}

const PRINTED = { text: '+0200', ms: 2 * HOUR };
const WATCH_NAME = 'Wearer’s Apple\u00a0Watch';

const printed = (instant: number): string =>
  `${new Date(instant + PRINTED.ms).toISOString().slice(0, 19).replace('T', ' ')} ${PRINTED.text}`;

export const watchDevice = (address = 0): string =>
  `&lt;&lt;HKDevice: 0x30${address.toString(16)}&gt;, name:Apple Watch, manufacturer:Apple Inc., model:Watch, hardware:Watch6,2, software:10.2&gt;`;

const QUANTITIES: Record<Exclude<SampleType, 'cycle'>, [identifier: string, unit: string]> = {
  hr: ['HeartRate', 'count/min'],
  steps: ['StepCount', 'count'],
  spo2: ['OxygenSaturation', '%'],
  glucose: ['BloodGlucose', 'mg/dL'],
  bp_sys: ['BloodPressureSystolic', 'mmHg'],
  bp_dia: ['BloodPressureDiastolic', 'mmHg'],
  resp: ['RespiratoryRate', 'count/min'],
  rhr: ['RestingHeartRate', 'count/min'],
  hrv: ['HeartRateVariabilitySDNN', 'ms'],
};

const STAGES: Record<SleepStage, string> = {
  inBed: 'InBed',
  asleep: 'AsleepUnspecified',
  awake: 'Awake',
  light: 'AsleepCore',
  deep: 'AsleepDeep',
  rem: 'AsleepREM',
};

const ACTIVITIES: Record<string, string> = { 'strength training': 'TraditionalStrengthTraining' };

/** Types that we do not read, with their records a day. With beat lists they are 2/3 of the XML. */
const UNREAD: [identifier: string, unit: string, perDay: number, metadata?: string][] = [
  ['ActiveEnergyBurned', 'kcal', 480],
  ['BasalEnergyBurned', 'kcal', 130],
  ['DistanceWalkingRunning', 'km', 100],
  ['PhysicalEffort', 'kcal/hr·kg', 90, 'HKWeatherTemperature'],
  ['AppleExerciseTime', 'min', 40],
  ['AppleStandTime', 'min', 40],
  ['WalkingSpeed', 'km/hr', 30, 'HKMetadataKeyDevicePlacementSide'],
];

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);
const metadata = (key: string, value: string) =>
  `  <MetadataEntry key="${key}" value="${value}"/>\n`;

class ExportWriter {
  private readonly dice = new Dice(1);

  constructor(private readonly content: ExportContent) {}

  *pieces(): Generator<string> {
    const { packs, birthYear, now } = this.content;
    yield `<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE HealthData [\n<!ELEMENT HealthData ANY>\n]>\n`;
    yield `<HealthData locale="en_GB">\n <ExportDate value="${printed(now)}"/>\n`;
    yield ` <Me HKCharacteristicTypeIdentifierDateOfBirth="${birthYear}-04-02"/>\n`;
    for (const type of [...Object.keys(QUANTITIES), 'cycle']) {
      for (const { runs } of packs) {
        yield runs.flatMap((run) => (run.type === type ? this.samples(run) : [])).join('');
      }
    }
    for (const unread of UNREAD) for (const pack of packs) yield this.unread(pack, ...unread);
    for (const pack of packs) yield this.sleep(pack) + this.workouts(pack);
    yield '</HealthData>\n';
  }

  private common(source: string, { start, end }: Span, namesDevice = true): string {
    const isWatch = source === APPLE_WATCH;
    const device =
      isWatch && namesDevice ? ` device="${watchDevice(this.dice.whole(0, 4e6))}"` : '';
    const created = printed(end + this.dice.between(0, 5 * MINUTE));
    return `sourceName="${isWatch ? WATCH_NAME : source}" sourceVersion="10.2"${device} creationDate="${created}" startDate="${printed(start)}" endDate="${printed(end)}"`;
  }

  private record(attributes: string, children = ''): string {
    return children
      ? ` <Record ${attributes}>\n${children} </Record>\n`
      : ` <Record ${attributes}/>\n`;
  }

  private samples({ type, source, starts, ends, values }: SampleRun): string[] {
    return Array.from(values, (value, at) => {
      const common = this.common(source, { start: starts[at]!, end: ends[at]! }, type !== 'rhr');
      if (type === 'cycle') {
        const flow = `HKCategoryValueVaginalBleeding${capitalised(CYCLE_FLOWS[value]!)}`;
        return this.record(
          `type="HKCategoryTypeIdentifierMenstrualFlow" ${common} value="${flow}"`,
        );
      }
      const [identifier, unit] = QUANTITIES[type];
      const written = type === 'spo2' ? value / 100 : value;
      return this.record(
        `type="HKQuantityTypeIdentifier${identifier}" ${common} unit="${unit}" value="${written}"`,
        type === 'hr'
          ? metadata('HKMetadataKeyHeartRateMotionContext', '1')
          : type === 'hrv'
            ? this.beats()
            : '',
      );
    });
  }

  private beats(): string {
    const beat = (_: unknown, second: number) =>
      `   <InstantaneousBeatsPerMinute bpm="${this.dice.whole(48, 75)}" time="3:14:${second}.${this.dice.whole(10, 99)} AM"/>\n`;
    const beats = Array.from({ length: 56 }, beat).join('');
    return `  <HeartRateVariabilityMetadataList>\n${beats}  </HeartRateVariabilityMetadataList>\n`;
  }

  private unread(pack: DayPack, identifier: string, unit: string, perDay: number, key?: string) {
    return Array.from({ length: perDay }, (_, step) => {
      const start = (pack.utcDay + (step + this.dice.next()) / perDay) * DAY;
      const common = this.common(APPLE_WATCH, { start, end: start + MINUTE });
      const value = this.dice.between(0, 5).toFixed(3);
      const attributes = `type="HKQuantityTypeIdentifier${identifier}" ${common} unit="${unit}" value="${value}"`;
      return this.record(attributes, key && metadata(key, '1'));
    }).join('');
  }

  private zoneAt(instant: number): string {
    const { zones } = this.content;
    const { zone } = zones.findLast((change) => change.from <= instant) ?? zones[0]!;
    return metadata('HKTimeZone', zone);
  }

  private sleep({ sleep }: DayPack): string {
    const written = sleep.map((record) => {
      const common = this.common(record.source, record, false);
      const value = `HKCategoryValueSleepAnalysis${STAGES[record.stage]}`;
      const attributes = `type="HKCategoryTypeIdentifierSleepAnalysis" ${common} value="${value}"`;
      return this.record(attributes, this.zoneAt(record.start));
    });
    return written.join('');
  }

  private workouts({ workouts }: DayPack): string {
    const written = workouts.map((workout) => {
      const type = ACTIVITIES[workout.activity] ?? capitalised(workout.activity);
      const duration = workout.activeMinutes ?? (workout.end - workout.start) / MINUTE;
      const attributes = `workoutActivityType="HKWorkoutActivityType${type}" duration="${duration}" durationUnit="min" ${this.common(workout.source, workout)}`;
      return ` <Workout ${attributes}>\n${this.zoneAt(workout.start)} </Workout>\n`;
    });
    return written.join('');
  }
}

export const exportXml = (content: ExportContent): Iterable<string> =>
  new ExportWriter(content).pieces();
