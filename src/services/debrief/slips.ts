import { limitedValue } from '@/services/pump/program';
import type { ChannelReading } from '@/services/pump/reading';
import { SLOTS } from '@/services/pump/slots';
import type { SessionEvent } from '@/services/session/eventLog';
import { roundSignificant } from '@/utils/ratio';

import { hasCode, type EventOf } from './standingEvents';

type SlipEvent = EventOf<'labelMismatch' | 'override'>;

/** A mismatch or an override of the learner's. Making it again before any delivery is one slip. */
export interface Slip {
  event: SlipEvent;
  /** If not, it was caught. */
  reachedPatient: boolean;
}

function carries(reading: ChannelReading | undefined, { detail }: SlipEvent): boolean {
  if (!reading?.flowMlH) return false;
  if (detail.code === 'labelMismatch') {
    const wanted = JSON.stringify(detail.mismatch);
    return reading.mismatches.some((mismatch) => JSON.stringify(mismatch) === wanted);
  }
  const program = reading.programs[detail.segment];
  if (reading.segment !== detail.segment || !program?.overridden) return false;
  const value = detail.segment === 'bolus' ? (program.doseValue ?? 0) : limitedValue(program);
  return roundSignificant(value, 3) === roundSignificant(detail.breach.value, 3);
}

function channelSlips(events: readonly SessionEvent[]): Slip[] {
  const readings = events.filter(hasCode('reading'));
  const slips: Slip[] = [];
  const pending = new Map<string, Slip>();
  /** Those that the learner has set running, or that are about to run by themselves. */
  const started = new Set<Slip>();
  let index = 0;
  for (const event of events) {
    if (hasCode('labelMismatch', 'override')(event) && event.by === 'learner') {
      const key = JSON.stringify(event.detail);
      if (pending.has(key)) continue;
      const slip = { event, reachedPatient: false };
      slips.push(slip);
      pending.set(key, slip);
    }
    if (event.detail.code !== 'reading') continue;
    const previous = readings[index - 1]?.detail.reading;
    const lasts = readings[index + 1]?.pumpMs !== event.pumpMs;
    index += 1;
    for (const [key, slip] of pending) {
      // An error that was already running is not delivered by a draft that only repeats it.
      if (!carries(event.detail.reading, slip.event)) started.delete(slip);
      else if (event.by === 'learner' || !carries(previous, slip.event)) started.add(slip);
      slip.reachedPatient = lasts && started.has(slip);
      const isCorrected = event.by === 'learner' && runsWithout(event.detail.reading, slip.event);
      if (slip.reachedPatient || isCorrected) pending.delete(key);
    }
  }
  return slips;
}

/** A primary that waits behind a secondary or a bolus may yet run with the slip. */
function runsWithout(reading: ChannelReading, event: SlipEvent): boolean {
  return reading.flowMlH > 0 && reading.segment === 'primary' && !carries(reading, event);
}

export function slipsOf(events: readonly SessionEvent[]): Slip[] {
  const slips = SLOTS.flatMap((slot) =>
    channelSlips(events.filter((event) => event.moduleSlot === slot)),
  );
  return slips.sort((a, b) => a.event.seq - b.event.seq);
}
