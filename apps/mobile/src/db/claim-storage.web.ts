const lockName = 'recovery-tracker-storage';
/** A page that is reloading lets go of the lock within this time. */
const handoverMs = 700;
const poolHeaderBytes = 4096;
const spareFiles = 6;

const holdLock = () =>
  new Promise<void>((granted, refused) => {
    navigator.locks
      .request(lockName, () => {
        granted();
        return new Promise(() => {});
      })
      .catch(refused);
  });

/**
 * expo-sqlite keeps databases and their logs in a pool of six files that it never grows, which a
 * few accounts would fill. It adopts any empty file that it finds there when it starts.
 */
async function topUpFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const reads: Promise<File>[] = [];
  for await (const entry of pool.values()) {
    if (entry instanceof FileSystemFileHandle) reads.push(entry.getFile());
  }
  if (reads.length === 0) return;
  const spare = (await Promise.all(reads)).filter((file) => file.size <= poolHeaderBytes).length;
  for (let count = spare; count < spareFiles; count++) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

let locked: Promise<void> | undefined;
let claimed: Promise<void> | undefined;

/** Resolves once this is the only tab with the files open; `onWait` hears that another has them. */
export async function claimStorage(onWait?: () => void): Promise<void> {
  if (!window.isSecureContext) {
    throw new Error('The browser only stores data for an https or localhost address.');
  }
  const timer = onWait && setTimeout(onWait, handoverMs);
  await (locked ??= holdLock()).finally(() => clearTimeout(timer));
  await (claimed ??= topUpFilePool().then(() => void navigator.storage.persist()));
}
