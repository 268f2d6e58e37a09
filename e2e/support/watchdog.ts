import type { BrowserContext } from '@playwright/test';

const isForeign = ({ protocol, hostname }: URL) =>
  protocol.startsWith('http') && hostname !== '127.0.0.1';

/** Collects uncaught errors and requests to other hosts from every page of the context. */
export function watchForFaults(context: BrowserContext): string[] {
  const faults: string[] = [];
  context.on('weberror', (event) => {
    const error = event.error();
    faults.push(`Uncaught: ${error.stack || error.message}`);
  });
  context.on('request', (request) => {
    if (isForeign(new URL(request.url()))) faults.push(`Request to another host: ${request.url()}`);
  });
  return faults;
}
