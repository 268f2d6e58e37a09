import type { Span } from '@recovery/core';
import type { Metadata } from 'react-native-health-connect';

/**
 * What every record has, as the native side sends it. The library's types differ: they leave the
 * offsets off most intervals, call a period an instant, and say absent where null arrives.
 */
export interface NativeRecord {
  time?: string;
  startTime?: string;
  endTime?: string;
  startZoneOffset?: { id: string } | null;
  metadata?: Metadata;
}

const APP_NAMES: Record<string, string> = {
  android: 'This phone',
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.strava': 'Strava',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'fi.polar.polarflow': 'Polar Flow',
};

export function spanOf({ time, startTime, endTime }: NativeRecord): Span {
  return { start: Date.parse(startTime ?? time ?? ''), end: Date.parse(endTime ?? time ?? '') };
}

export function origin(record: NativeRecord) {
  const app = record.metadata?.dataOrigin ?? 'Health Connect';
  return { ...spanOf(record), id: record.metadata?.id, source: APP_NAMES[app] ?? app };
}

/** Apps that do not know where the member was write UTC, so that offset says nothing. */
export function zoneOf({ startZoneOffset }: NativeRecord): { zone?: string } {
  return startZoneOffset && startZoneOffset.id !== 'Z' ? { zone: startZoneOffset.id } : {};
}
