import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Database } from '@/db/database';
import { useDatabase } from '@/db/use-database';
import { useAccountQueue } from '@/features/account/use-account-queue';
import { attachmentWorker } from '@/features/blood/attachment-worker';
import { barcodeWorker } from '@/features/meals/barcode-worker';
import { useApi, useOnline, type Api } from '@/platform/api';
import { onForeground } from '@/platform/clock';
import type { DurableQueue, Worker } from '@/platform/durable-queue';

type MakeWorker = (db: Database, api: Api, onSettled: () => void) => Worker;

function useRunning(queue: DurableQueue, makeWorker: MakeWorker, subject: string) {
  const [db, api, online, queries] = [useDatabase(), useApi(), useOnline(), useQueryClient()];
  useEffect(() => {
    if (!online) return;
    const refresh = () => void queries.invalidateQueries({ queryKey: [subject] });
    const stop = queue.start(makeWorker(db, api, refresh));
    const stopWatching = onForeground(() => void queue.drain());
    return () => {
      stop();
      stopWatching();
    };
  }, [queue, makeWorker, subject, db, api, online, queries]);
}

/** Drains the barcode and attachment queues whenever there is a connection. */
export default function QueueRunner() {
  useRunning(useAccountQueue('barcode'), barcodeWorker, 'meals');
  useRunning(useAccountQueue('attachment'), attachmentWorker, 'blood');
  return null;
}
