import { poolFolder } from './poolFolder';

/**
 * expo-sqlite keeps a database in a pool of files, which it makes one by one, and only if it finds
 * none. A first launch that dies after one file leaves none for a journal, and every later write
 * would fail. The library takes any empty file into its pool.
 */
export async function completeFilePool(): Promise<void> {
  const pool = await poolFolder();
  const names: string[] = [];
  for await (const name of pool.keys()) names.push(name);
  if (names.length === 1) await pool.getFileHandle('spare', { create: true });
}

/**
 * A page that is left in the middle of a long write keeps the pool for seconds after its lock has
 * gone, and expo-sqlite cannot try a second time to open it.
 */
export async function filePoolFreed(): Promise<void> {
  const watch = new Worker(new URL('./filePoolWatch', window.location.href));
  await new Promise((answered) => (watch.onmessage = watch.onerror = answered));
  watch.terminate();
}
