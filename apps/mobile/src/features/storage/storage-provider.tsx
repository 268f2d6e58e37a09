import { QueryClientProvider, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { claimStorage } from '@/db/claim-storage';
import { closeAccountData } from '@/db/open-databases';
import { explainStorageError } from '@/db/storage-error';
import { DatabaseContext } from '@/db/use-database';
import { keepCurrent } from '@/features/health/keep-current';
import { HealthSessionContext } from '@/features/health/session-context';
import { type OpenAccount, openAccount } from './open-account';
import { OpenElsewhereScreen, OpeningScreen, StorageFailureScreen } from './storage-screens';

interface Props {
  accountId: string;
  birthYear: number;
  children: ReactNode;
}

type Progress =
  | { step: 'opening' | 'elsewhere' }
  | { step: 'failed'; error: unknown }
  | { step: 'open'; opened: OpenAccount };

/** Opens the account's data, and shows its children only while that is open. */
export function StorageProvider(props: Props) {
  const [attempt, setAttempt] = useState(0);
  const key = `${props.accountId} ${props.birthYear} ${attempt}`;
  return <AccountStorage key={key} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}

function AccountStorage({ accountId, birthYear, children, onRetry }: Props & { onRetry(): void }) {
  const appQueries = useQueryClient();
  const [progress, setProgress] = useState<Progress>({ step: 'opening' });

  useEffect(() => {
    const closing = new AbortController();
    const report = (next: Progress) => closing.signal.aborted || setProgress(next);
    claimStorage(() => report({ step: 'elsewhere' }))
      .then(() => openAccount({ accountId, birthYear }, appQueries, closing.signal))
      .then(
        (opened) => report({ step: 'open', opened }),
        (error: unknown) => report({ step: 'failed', error: explainStorageError(error) }),
      );
    return () => {
      closing.abort();
      void closeAccountData(accountId);
    };
  }, [accountId, birthYear, appQueries]);

  switch (progress.step) {
    case 'opening':
      return <OpeningScreen />;
    case 'elsewhere':
      return <OpenElsewhereScreen />;
    case 'failed':
      return (
        <StorageFailureScreen accountId={accountId} error={progress.error} onRetry={onRetry} />
      );
    case 'open':
      return <OpenStorage {...progress.opened}>{children}</OpenStorage>;
  }
}

function OpenStorage({
  account,
  session,
  queries,
  children,
}: OpenAccount & { children: ReactNode }) {
  useEffect(() => keepCurrent(session), [session]);
  return (
    <QueryClientProvider client={queries}>
      <DatabaseContext value={account}>
        <HealthSessionContext value={session}>{children}</HealthSessionContext>
      </DatabaseContext>
    </QueryClientProvider>
  );
}
