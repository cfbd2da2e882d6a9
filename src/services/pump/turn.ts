import type { PumpDetail, PumpEvent } from './events';
import type { PumpState } from './pumpState';
import type { Slot } from './slots';

/** One transition in the making. Its state is an Immer draft, so handlers change it in place. */
export interface Turn {
  pump: PumpState;
  events: PumpEvent[];
}

export function log(turn: Turn, moduleSlot: Slot | null, detail: PumpDetail): void {
  turn.events.push({ moduleSlot, detail });
}
