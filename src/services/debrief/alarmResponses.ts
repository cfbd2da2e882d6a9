import { ALARM_POLICY, type AlarmKind } from '@/services/pump/alarmPolicy';
import type { LinePlace } from '@/services/pump/line';
import type { Slot } from '@/services/pump/slots';
import type { SessionEvent } from '@/services/session/eventLog';

/** How one alarm was answered. Its times are real ms since it was raised; null is never. */
export interface AlarmResponse {
  kind: AlarmKind;
  slot: Slot | null;
  raised: SessionEvent;
  silencedAfterMs: number | null;
  fixedAfterMs: number | null;
  restartedAfterMs: number | null;
  /** The instructor or the script took the cause away. */
  fixedForLearner: boolean;
  refusedRestarts: number;
  /** Where the learner looked along the line, in order. */
  looked: LinePlace[];
  ended: SessionEvent | null;
}

export function needsRestart(kind: AlarmKind): boolean {
  return ALARM_POLICY[kind].delivery === 'stops';
}

function newResponse(raised: SessionEvent, kind: AlarmKind): AlarmResponse {
  return {
    kind,
    slot: raised.moduleSlot,
    raised,
    silencedAfterMs: null,
    fixedAfterMs: null,
    restartedAfterMs: null,
    fixedForLearner: false,
    refusedRestarts: 0,
    looked: [],
    ended: null,
  };
}

function noteFix(response: AlarmResponse, event: SessionEvent): void {
  if (response.fixedAfterMs !== null) return;
  response.fixedAfterMs = event.realMs - response.raised.realMs;
  response.fixedForLearner = event.by !== 'learner';
}

/** Adds what an event says of an alarm, and says whether its story is over. */
function follow(response: AlarmResponse, event: SessionEvent): boolean {
  const { detail, moduleSlot } = event;
  const { kind, slot } = response;
  const afterMs = event.realMs - response.raised.realMs;
  if (detail.code === 'silenced') {
    const covers = detail.alarms.some((alarm) => alarm.slot === slot && alarm.kind === kind);
    if (covers) response.silencedAfterMs ??= afterMs;
  }
  if (slot !== null && moduleSlot !== slot) return false;
  if ('kind' in detail && (detail.kind !== kind || moduleSlot !== slot)) return false;
  switch (detail.code) {
    case 'causeCleared':
      // The reminder at the end of a hold has no cause, so nobody fixes it.
      if (event.by !== 'pump') noteFix(response, event);
      return false;
    case 'alarmEnded':
      response.ended = event;
      // One that a worse alarm replaced was not fixed.
      if (ALARM_POLICY[kind].endedBy === null && event.by !== 'pump') noteFix(response, event);
      return !needsRestart(kind);
    case 'restartRefused':
      if (ALARM_POLICY[kind].delivery !== 'goesOn') response.refusedRestarts += 1;
      return false;
    case 'lineInspected':
      if (kind === 'occlusionUp' || kind === 'occlusionDown') response.looked.push(detail.place);
      return false;
    case 'restarted':
      if (needsRestart(kind)) response.restartedAfterMs ??= afterMs;
      return response.ended !== null;
    case 'started':
      // The channel was switched off and programmed afresh.
      if (response.ended) response.restartedAfterMs ??= afterMs;
      return response.ended !== null;
    default:
      return detail.code === 'alarmRaised';
  }
}

export function alarmResponses(events: readonly SessionEvent[]): AlarmResponse[] {
  const responses: AlarmResponse[] = [];
  const following = new Set<AlarmResponse>();
  for (const event of events) {
    for (const response of following) {
      const isOver = follow(response, event);
      if (isOver || (response.ended && response.restartedAfterMs !== null)) {
        following.delete(response);
      }
    }
    if (event.detail.code !== 'alarmRaised') continue;
    const response = newResponse(event, event.detail.kind);
    responses.push(response);
    following.add(response);
  }
  return responses;
}
