import { HOUR, MINUTE } from '@recovery/core';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { onForeground } from '@/platform/clock';

/** Keeps the request and its schemas from competing with the first screen. */
const launchQuietMs = 1500;

/**
 * Runs `check` after launch, hourly, on reconnecting and on each return to the app. An `urgent`
 * check is one that the screen is waiting for, so it starts at once.
 */
export function useServerCheck(
  queryKey: QueryKey,
  check: (signal: AbortSignal) => Promise<void>,
  { urgent = false } = {},
) {
  const [settled, setSettled] = useState(false);
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => check(signal).then(() => true),
    enabled: urgent || settled,
    staleTime: MINUTE,
    gcTime: 0,
    refetchInterval: HOUR,
    refetchOnReconnect: 'always',
  });
  const { refetch } = query;

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), launchQuietMs);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => onForeground(() => void refetch({ cancelRefetch: false })), [refetch]);

  return query;
}
