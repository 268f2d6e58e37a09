import { accountValue } from '@/platform/account-storage';
import { DurableQueue } from '@/platform/durable-queue';
import { useAccountId } from './session';

const queues = new Map<string, DurableQueue>();

function queueFor(accountId: string, name: string): DurableQueue {
  const key = `${accountId}/${name}`;
  const queue = queues.get(key) ?? new DurableQueue(accountValue(accountId, `${name}-queue`));
  queues.set(key, queue);
  return queue;
}

/** The signed-in account's one queue of this name. */
export function useAccountQueue(name: 'barcode' | 'attachment'): DurableQueue {
  return queueFor(useAccountId(), name);
}
