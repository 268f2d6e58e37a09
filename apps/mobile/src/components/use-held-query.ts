import { useState } from 'react';

/** Keeps a query's last answer while the next one loads, so that stepping a day does not blink. */
export function useHeldQuery<T>(query: {
  data: T | undefined;
  isError: boolean;
  refetch: () => unknown;
}) {
  const { data, isError, refetch } = query;
  const [held, hold] = useState(data);
  if (data !== undefined && data !== held) hold(data);
  return { data: data !== undefined || isError ? data : held, isError, refetch };
}
