/** Where expo-sqlite keeps its pool of files. */
export async function poolFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('expo-sqlite', { create: true });
}
