import { useStore } from 'zustand';

import type { Lock } from './data/lockStore';
import { useRuntime } from './hooks';

export function useLock<Part>(select: (lock: Lock) => Part): Part {
  return useStore(useRuntime().lock, select);
}
