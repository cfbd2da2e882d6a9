import type { PumpDetail } from '@/services/pump/events';
import type { Slot } from '@/services/pump/slots';
import type { Scenario } from '@/services/scenario/scenarioShape';
import type { Bilingual } from '@/utils/bilingual';

export const EVENT_TYPES = [
  'program',
  'titrate',
  'start',
  'pause',
  'off',
  'override',
  'hardLimitBlock',
  'labelMismatch',
  'alarm',
  'silence',
  'restart',
  'instructor',
  'bedside',
  'delivery',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** Whose action an event came of. `pump` is what the passing of time brought about. */
export const ACTORS = ['learner', 'instructor', 'scenario', 'pump'] as const;
export type Actor = (typeof ACTORS)[number];

export type EventDetail =
  | PumpDetail
  /** It carries the whole scenario, so a result keeps the checks that it was run with. */
  | { code: 'scenarioStarted'; scenario: Scenario }
  /** `position` counts from 1. A forced step came by Next. */
  | { code: 'stepApplied'; stepId: string; position: number; cue: Bilingual; forced: boolean }
  /** Previous undid what the events after `toSeq` tell of. */
  | { code: 'rewound'; position: number; toSeq: number }
  | { code: 'scenarioEnded' | 'scenarioStopped' | 'newPatient' | 'sessionEnded' }
  | { code: 'marked'; note: string }
  /** The latest rating of an observed check stands. Null takes it back. */
  | { code: 'observed'; checkId: string; text: Bilingual; met: boolean | null };

export type EventCode = EventDetail['code'];

export interface SessionEvent {
  /** Counts from 1 within the session. */
  seq: number;
  /** Pump ms since the session began. It never goes back. */
  simTime: number;
  /** The world's clocks, which Previous sets back with the rest of the world. */
  pumpMs: number;
  realMs: number;
  by: Actor;
  type: EventType;
  moduleSlot: Slot | null;
  detail: EventDetail;
}

/** An event as it is stored. */
export interface EventLogEntry extends SessionEvent {
  sessionId: string;
  wallTime: number;
}

export const TYPE_OF_CODE: Record<EventCode, EventType> = {
  programmed: 'program',
  volumesCleared: 'program',
  careAreaChanged: 'program',
  titrated: 'titrate',
  started: 'start',
  secondaryStarted: 'start',
  bolusStarted: 'start',
  paused: 'pause',
  holdStarted: 'pause',
  channelOff: 'off',
  moduleReleased: 'off',
  secondaryEnded: 'off',
  bolusEnded: 'off',
  override: 'override',
  hardLimitBlock: 'hardLimitBlock',
  labelMismatch: 'labelMismatch',
  alarmRaised: 'alarm',
  causeCleared: 'alarm',
  alarmEnded: 'alarm',
  detachAcknowledged: 'alarm',
  silenced: 'silence',
  restarted: 'restart',
  restartRefused: 'restart',
  doorOpened: 'bedside',
  doorClosed: 'bedside',
  clampClosed: 'bedside',
  clampOpened: 'bedside',
  secondaryClampClosed: 'bedside',
  secondaryClampOpened: 'bedside',
  secondaryLowered: 'bedside',
  secondaryRaised: 'bedside',
  mainsConnected: 'bedside',
  mainsDisconnected: 'bedside',
  airCleared: 'bedside',
  lineChecked: 'bedside',
  lineInspected: 'bedside',
  lineFixed: 'bedside',
  containerHung: 'bedside',
  orderQuestioned: 'bedside',
  alarmInjected: 'instructor',
  faultSet: 'instructor',
  faultRemoved: 'instructor',
  powerSet: 'instructor',
  batterySet: 'instructor',
  speedSet: 'instructor',
  moduleAttached: 'instructor',
  moduleDetached: 'instructor',
  orderGiven: 'instructor',
  cueShown: 'instructor',
  scenarioStarted: 'instructor',
  stepApplied: 'instructor',
  rewound: 'instructor',
  scenarioEnded: 'instructor',
  scenarioStopped: 'instructor',
  newPatient: 'instructor',
  sessionEnded: 'instructor',
  marked: 'instructor',
  observed: 'instructor',
  reading: 'delivery',
};
