import { useStore } from 'zustand';

import { useRuntime } from './hooks';
import type { Lock } from './lockStore';

export function useLock<Part>(select: (lock: Lock) => Part): Part {
  return useStore(useRuntime().lock, select);
}
