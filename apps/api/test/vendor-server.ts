import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';

/** A loopback stand-in for a vendor, with a folder for the key files that go with it. */
export async function startVendor() {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const folder = mkdtempSync(join(tmpdir(), 'recovery-vendor-'));
  const vendor = {
    app,
    url: `http://127.0.0.1:${server.address().port}`,
    down: false,
    file(name, content) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
    stop() {
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };
  app.use((_request, response, next) => (vendor.down ? response.sendStatus(503) : next()));
  return vendor;
}

export const privatePem = (key) => key.export({ type: 'pkcs8', format: 'pem' });
