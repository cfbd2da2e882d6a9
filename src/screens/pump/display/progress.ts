import { MS_PER_SECOND } from '@/services/pump/clock';
import { activeSegment, type Infusion } from '@/services/pump/module';
import type { PumpState } from '@/services/pump/pumpState';
import type { Slot } from '@/services/pump/slots';
import { fromMl, shownMl, volumePerMs } from '@/services/pump/volume';

export function mlLeft(infusion: Infusion): number {
  return shownMl(activeSegment(infusion).remaining);
}

/** Rounded up: to the minute, and in the last minute to the second. */
export function secondsLeft(infusion: Infusion): number {
  const { remaining, program } = activeSegment(infusion);
  const seconds = Math.ceil(remaining / volumePerMs(program.rateMlH) / MS_PER_SECOND);
  return seconds > 60 ? Math.ceil(seconds / 60) * 60 : seconds;
}

export function percentDone(infusion: Infusion): number {
  const { remaining, program } = activeSegment(infusion);
  return Math.floor(100 - (100 * remaining) / fromMl(program.vtbiMl));
}

export function holdSecondsLeft({ modules, clock }: PumpState, slot: Slot): number | null {
  const until = modules[slot].infusion?.holdUntil;
  return until ? Math.ceil((until - clock.pumpMs) / MS_PER_SECOND) : null;
}
