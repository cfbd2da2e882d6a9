const POOL_FOLDER = 'expo-sqlite';

/**
 * expo-sqlite keeps a database in a pool of files, which it makes one by one, and only if it finds
 * none. A first launch that dies after one file leaves none for a journal, and every later write
 * would fail. The library takes any empty file into its pool.
 */
export async function completeFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  const names: string[] = [];
  for await (const name of pool.keys()) names.push(name);
  if (names.length === 1) await pool.getFileHandle('spare', { create: true });
}
