import { useState } from 'react';
import type { Query } from './join-queries';

/** Keeps a query's last answer while the next one loads, so that stepping a day does not blink. */
export function useHeldQuery<T>({ data, isError, refetch }: Query<T>): Query<T> {
  const [held, hold] = useState(data);
  if (data !== undefined && data !== held) hold(data);
  return { data: data !== undefined || isError ? data : held, isError, refetch };
}
