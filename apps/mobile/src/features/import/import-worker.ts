import { ImportError, readHealthData } from '@recovery/imports';
import type { WorkerMessage } from './worker-messages';

/** The page unpacks each message in one go, so each is kept small. */
const PACKS_A_MESSAGE = 30;

const send = (message: WorkerMessage) => self.postMessage(message);

async function read(file: Blob): Promise<void> {
  let percent = 0;
  const { packs, ...facts } = await readHealthData(file, {
    onProgress(share) {
      if (share * 100 < percent + 1) return;
      percent = Math.floor(share * 100);
      send({ kind: 'progress', share });
    },
  });
  for (let at = 0; at < packs.length; at += PACKS_A_MESSAGE) {
    send({ kind: 'packs', packs: packs.slice(at, at + PACKS_A_MESSAGE) });
  }
  send({ kind: 'done', facts });
}

self.onmessage = ({ data }: MessageEvent<Blob>) => {
  read(data).catch((error: unknown) => {
    const message =
      error instanceof ImportError ? error.message : `The file could not be read (${error}).`;
    send({ kind: 'failed', message });
  });
};
