import type { PumpDetail } from '@/services/pump/events';

type Codes = readonly PumpDetail['code'][];

/** What a step can wait for. Each is the code of the event that the action logs. */
export const AWAITED_ACTIONS = [
  'started',
  'titrated',
  'override',
  'bolusStarted',
  'holdStarted',
] as const satisfies Codes;

/** What a check can ask for. */
export const LEARNER_ACTIONS = [
  ...AWAITED_ACTIONS,
  'secondaryStarted',
  'paused',
  'channelOff',
  'restarted',
  'silenced',
  'doorClosed',
  'clampClosed',
  'clampOpened',
  'secondaryClampOpened',
  'secondaryRaised',
  'airCleared',
  'lineChecked',
  'lineFixed',
  'containerHung',
  'mainsConnected',
  'orderQuestioned',
] as const satisfies Codes;

/** What a check can count. */
export const COUNTED_EVENTS = [
  'hardLimitBlock',
  'labelMismatch',
  'restartRefused',
  ...LEARNER_ACTIONS,
] as const satisfies Codes;

export type AwaitedAction = (typeof AWAITED_ACTIONS)[number];
export type LearnerAction = (typeof LEARNER_ACTIONS)[number];
export type CountedEvent = (typeof COUNTED_EVENTS)[number];
