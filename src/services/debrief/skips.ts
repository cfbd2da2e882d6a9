import { MS_PER_SECOND } from '@/services/pump/clock';
import type { AwaitedTrigger } from '@/services/scenario/checkSchema';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { SessionEvent } from '@/services/session/eventLog';

import { hasCode } from './standingEvents';

/** A press of Next. */
export interface Skip {
  event: SessionEvent;
  /** How far it moved the scenario clock: not at all, if the step's trigger had not come. */
  ms: number;
}

export function firstAction(
  events: readonly SessionEvent[],
  { action, slot }: AwaitedTrigger,
): SessionEvent | undefined {
  return events.find(
    ({ detail, moduleSlot }) => detail.code === action && moduleSlot === (slot ?? moduleSlot),
  );
}

export function skipsAfter(skips: readonly Skip[], { seq }: SessionEvent): Skip[] {
  return skips.filter(({ event }) => event.seq > seq);
}

export function skipsOf(events: readonly SessionEvent[], scenario: Scenario | null): Skip[] {
  const skips: Skip[] = [];
  for (const event of events.filter(hasCode('stepApplied'))) {
    const step = scenario?.steps[event.detail.position - 1];
    if (!step || !event.detail.forced) continue;
    const trigger = step.waitFor ? firstAction(events, step.waitFor) : events[0];
    const hadCome = trigger && trigger.seq < event.seq;
    const dueMs = hadCome ? scriptedMs(skips, trigger, step.offsetSec) : event.pumpMs;
    skips.push({ event, ms: Math.max(0, dueMs - event.pumpMs) });
  }
  return skips;
}

/** The pump time at which the scenario clock is so many seconds past an event. */
export function scriptedMs(skips: readonly Skip[], from: SessionEvent, plusSec: number): number {
  let atMs = from.pumpMs + plusSec * MS_PER_SECOND;
  for (const { event, ms } of skipsAfter(skips, from)) {
    if (event.pumpMs < atMs) atMs = Math.max(event.pumpMs, atMs - ms);
  }
  return atMs;
}
