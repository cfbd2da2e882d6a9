import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HardKey } from '@/services/pump/commands';

/** All that the pump knows of practice. The rest is loaded when the learner asks for it. */
export interface PracticeView {
  /** Null outside practice. On `order` the display is the pump's own. */
  page: 'skills' | 'code' | 'order' | 'answered' | null;
  /** The soft key that answers the order in hand without programming it. */
  answerKey: { id: 'question' | 'noError'; onPress: () => void } | null;
  /** The id of the control that the guided walk points at. */
  pointsAt: string | null;
  /** Offers a key to practice's own pages, and says whether it was used. */
  takeKey(key: HardKey): boolean;
  leaveOrder(): void;
}

export function createPracticeView(): StoreApi<PracticeView> {
  return createStore<PracticeView>(() => ({
    page: null,
    answerKey: null,
    pointsAt: null,
    takeKey: () => false,
    leaveOrder: () => undefined,
  }));
}

export function hasOrder({ page }: PracticeView): boolean {
  return page === 'order' || page === 'answered';
}

export function ownsDisplay({ page }: PracticeView): boolean {
  return page !== null && page !== 'order';
}
