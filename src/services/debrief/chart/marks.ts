import type { Slot } from '@/services/pump/slots';
import type { EventCode, SessionEvent } from '@/services/session/eventLog';
import { hasText } from '@/utils/bilingual';

export const MARK_KINDS = ['alarm', 'silence', 'limit', 'order', 'moment', 'action'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

export interface Mark {
  kind: MarkKind;
  event: SessionEvent;
}

const KIND_OF_CODE: Partial<Record<EventCode, MarkKind>> = {
  alarmRaised: 'alarm',
  silenced: 'silence',
  override: 'limit',
  hardLimitBlock: 'limit',
  orderGiven: 'order',
  stepApplied: 'order',
  cueShown: 'order',
  faultSet: 'order',
  marked: 'moment',
};

/** These follow from an action that has a mark of its own. */
const ECHOES: readonly EventCode[] = ['reading', 'programmed', 'causeCleared', 'alarmEnded'];

function bearsOn({ detail, moduleSlot, pumpMs }: SessionEvent, slot: Slot): boolean {
  switch (detail.code) {
    case 'silenced':
      return detail.alarms.some((alarm) => (alarm.slot ?? slot) === slot);
    case 'orderGiven':
      return pumpMs > 0 && (detail.order.prescription?.slots.includes(slot) ?? true);
    case 'stepApplied':
      return hasText(detail.cue);
    default:
      return (moduleSlot ?? slot) === slot;
  }
}

function kindOf({ detail, by }: SessionEvent): MarkKind | null {
  const isAction = by === 'learner' && !ECHOES.includes(detail.code);
  return KIND_OF_CODE[detail.code] ?? (isAction ? 'action' : null);
}

/** The instructor's marked moments. One that Previous went back past stands where it went back to. */
export function markedMoments(log: readonly SessionEvent[], endMs: number): SessionEvent[] {
  const moments: SessionEvent[] = [];
  let latestMs = endMs;
  for (const event of [...log].reverse()) {
    latestMs = Math.min(latestMs, event.pumpMs);
    if (event.detail.code === 'marked') moments.push({ ...event, pumpMs: latestMs });
  }
  return moments.reverse();
}

/** The events to show along a channel's timeline, in order. */
export function marksOn(
  slot: Slot,
  events: readonly SessionEvent[],
  moments: readonly SessionEvent[],
): Mark[] {
  return [...events.filter(({ detail }) => detail.code !== 'marked'), ...moments]
    .flatMap((event) => {
      const kind = bearsOn(event, slot) && kindOf(event);
      return kind ? { kind, event } : [];
    })
    .sort((a, b) => a.event.pumpMs - b.event.pumpMs || a.event.seq - b.event.seq);
}
