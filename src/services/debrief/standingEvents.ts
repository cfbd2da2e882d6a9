import type { EventCode, EventDetail, SessionEvent } from '@/services/session/eventLog';

export type EventOf<Code extends EventCode> = SessionEvent & {
  detail: EventDetail & { code: Code };
};

export function hasCode<Code extends EventCode>(
  ...codes: Code[]
): (event: SessionEvent) => event is EventOf<Code> {
  const wanted: EventCode[] = codes;
  return (event): event is EventOf<Code> => wanted.includes(event.detail.code);
}

/** The log without what Previous undid. */
export function standingEvents(log: readonly SessionEvent[]): SessionEvent[] {
  const standing: SessionEvent[] = [];
  for (const event of log) {
    const { detail } = event;
    if (detail.code === 'rewound') {
      while ((standing.at(-1)?.seq ?? 0) > detail.toSeq) standing.pop();
    }
    standing.push(event);
  }
  return standing;
}
