import { useStore } from 'zustand';

import { useRuntime } from '../hooks';
import type { DeskState } from './deskState';
import { practiceDeskOf, type PracticeDesk } from './practiceDesk';
import type { PracticeRecordsState } from './practiceRecords';

export function usePracticeDesk(): PracticeDesk {
  return practiceDeskOf(useRuntime());
}

export function useDeskState<Part>(select: (state: DeskState) => Part): Part {
  return useStore(usePracticeDesk().store, select);
}

export function usePracticeRecords(): PracticeRecordsState {
  return useStore(usePracticeDesk().records.store);
}
