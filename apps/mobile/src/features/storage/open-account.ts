import { deviceZone } from '@recovery/imports/zones';
import { QueryClient } from '@tanstack/react-query';
import { accountFile, deleteDatabase, openDatabase, sampleFile } from '@/db/open-databases';
import { openHealthSession } from '@/features/health/health-session';
import { reloadScores } from '@/features/scores/use-scores';
import { deviceHealthSource } from '@/platform/health/device-source';

export type OpenAccount = Awaited<ReturnType<typeof openAccount>>;

/** The account gets a query cache of its own, so that nothing it read outlives its sign-in. */
export async function openAccount(
  { accountId, birthYear }: { accountId: string; birthYear: number },
  appQueries: QueryClient,
  signal: AbortSignal,
) {
  function open(file: string) {
    // Opening creates the file, which must not happen once the account has been deleted.
    if (signal.aborted) throw new Error('The account is closed.');
    return openDatabase(file);
  }

  const queries = new QueryClient({ defaultOptions: appQueries.getDefaultOptions() });
  const account = await open(accountFile(accountId));
  const session = await openHealthSession({
    account,
    birthYear,
    sample: {
      open: () => open(sampleFile(accountId)),
      delete: () => deleteDatabase(sampleFile(accountId)),
    },
    device: deviceHealthSource(),
    now: () => Date.now(),
    zone: deviceZone,
    onScored: () => reloadScores(queries),
  });
  signal.addEventListener('abort', session.stop);
  return { account, session, queries };
}
