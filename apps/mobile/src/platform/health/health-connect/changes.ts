import type { RecordType } from 'react-native-health-connect';
import type { HealthChanges } from '../health-source';
import { codeOf, type HealthConnect } from './library';
import { type NativeRecord, spanOf } from './origin';

async function nextPage(connect: HealthConnect, changesToken: string) {
  try {
    const page = await connect.getChanges({ changesToken });
    return page.changesTokenExpired ? null : page;
  } catch (error) {
    // Clearing Health Connect's storage leaves a token that it does not know.
    if (codeOf(error) === 'ARGUMENT_VALIDATION_ERROR') return null;
    throw error;
  }
}

/** A deletion names only an id, so each of our types has a token of its own. */
export async function readChanges(
  connect: HealthConnect,
  recordTypes: RecordType[],
  cursor: string | null,
): Promise<HealthChanges> {
  const continued = cursor === null ? null : await nextPage(connect, cursor);
  const page = continued ?? (await connect.getChanges({ recordTypes }));
  const written = page.upsertionChanges.map(({ record }): NativeRecord => record);
  return {
    changed: written.map(spanOf),
    staleIds: [
      ...page.deletionChanges.map(({ recordId }) => recordId),
      ...written.flatMap(({ metadata }) => metadata?.id ?? []),
    ],
    cursor: page.nextChangesToken,
    hasMore: page.hasMore,
    expired: cursor !== null && !continued,
  };
}
