import { useEffect, useState, type ComponentType } from 'react';
import { onAccessEnded } from '@/features/account/access-events';
import { useOnline } from '@/platform/api';
import { forgetCopies } from '@/platform/attachment-files/forget-copies';

onAccessEnded(forgetCopies);

/** Long enough for the first screen to have painted. */
const START_DELAY_MS = 1500;

/** Loads the queues' code after launch, and tries again on reconnecting if that fails. */
export function LogQueues() {
  const online = useOnline();
  const [loaded, setLoaded] = useState<{ default: ComponentType }>();

  useEffect(() => {
    if (!online || loaded) return;
    const load = () => import('./queue-runner').then(setLoaded, () => undefined);
    const timer = setTimeout(load, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [online, loaded]);

  return loaded ? <loaded.default /> : null;
}
