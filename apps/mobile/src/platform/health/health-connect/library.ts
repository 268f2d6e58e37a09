import { DAY, MINUTE } from '@recovery/core';
import type * as Library from 'react-native-health-connect';
import { type HealthFailure, HealthReadError } from '../health-source';

/** The part of the library that the app uses. It is passed in, since it loads only on Android. */
export type HealthConnect = Pick<
  typeof Library,
  | 'getChanges'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'openHealthConnectSettings'
  | 'readRecords'
  | 'requestPermission'
>;

// A spent quota has no code of its own: it comes as either of two general ones.
const FAILURES: Record<string, HealthFailure> = {
  PERMISSION_ERROR: 'denied',
  SERVICE_UNAVAILABLE: 'rateLimited',
  UNDERLYING_ERROR: 'rateLimited',
};

export const codeOf = (error: unknown): string =>
  error instanceof Object && 'code' in error ? String(error.code) : '';

export function explainFailure(cause: unknown): never {
  throw new HealthReadError(FAILURES[codeOf(cause)] ?? 'failed', { cause });
}

/** How far back an app may read without the history permission. */
export const alwaysReadableFrom = () => Date.now() - 30 * DAY + MINUTE;

async function readPages<Type extends Library.RecordType>(
  connect: HealthConnect,
  recordType: Type,
  from: number,
  to: number,
): Promise<Library.RecordResult<Type>[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: new Date(from).toISOString(),
    endTime: new Date(to).toISOString(),
  } as const;
  const records: Library.RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await connect.readRecords(recordType, {
      timeRangeFilter,
      ...(pageToken && { pageToken }),
    });
    records.push(...page.records);
    // The last page's token is null on some phones and empty on others.
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/**
 * Starts `reach` before `from`, since a record that began earlier can hold readings in the range.
 * Where that crosses the limit on history, it reaches back only as far as the limit.
 */
export async function readAll<Type extends Library.RecordType>(
  connect: HealthConnect,
  recordType: Type,
  from: number,
  to: number,
  reach = 0,
): Promise<Library.RecordResult<Type>[]> {
  try {
    return await readPages(connect, recordType, from - reach, to);
  } catch (error) {
    const allowed = Math.min(from, alwaysReadableFrom());
    if (codeOf(error) !== 'PERMISSION_ERROR' || allowed <= from - reach) throw error;
    return readPages(connect, recordType, allowed, to);
  }
}
