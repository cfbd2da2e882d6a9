import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import type { Bilingual } from '@/utils/bilingual';

import type { AlarmKind, InjectableAlarm } from './alarmPolicy';
import type { ClockSpeed } from './clock';
import { DIGITS } from './entry';
import type { Container, LinePlace } from './line';
import type { Order } from './orderSchema';
import type { PowerSource } from './power';
import type { Hook, ModuleType, Slot, SyringeSize } from './slots';

/** The keys that change only the number being typed. */
export const TYPING_KEYS = [...DIGITS, 'point', 'backspace', 'clear'] as const;
export const HARD_KEYS = [
  ...TYPING_KEYS,
  'cancel',
  'enter',
  'channelSelect',
  'start',
  'pause',
  'channelOff',
  'silence',
  'restart',
] as const;
export type TypingKey = (typeof TYPING_KEYS)[number];
export type HardKey = (typeof HARD_KEYS)[number];

export const FIX_KEYS = [
  'checkLine',
  'clearAir',
  'replaceBag',
  'replaceSyringe',
  'acknowledge',
] as const;
export const SOFT_KEYS = [
  ...FIX_KEYS,
  'back',
  'dose',
  'rate',
  'duration',
  'hours',
  'minutes',
  'changeWeight',
  'changeDrug',
  'yes',
  'no',
  'confirm',
  'volumeInfused',
  'clearVolumes',
  'careArea',
  'secondary',
  'stopSecondary',
  'bolus',
  'stopBolus',
  'hold',
] as const;
export type FixKey = (typeof FIX_KEYS)[number];
export type SoftKey = (typeof SOFT_KEYS)[number];

/** Where an occlusion can be put. Only a kink can be upstream. */
export const OCCLUSION_SITES = ['shutClamp', 'kink', 'closedStopcock', 'blockedCannula'] as const;
export type OcclusionSite = (typeof OCCLUSION_SITES)[number];

/** Faults that raise no alarm when they are set. */
export const SILENT_FAULTS = [
  ...OCCLUSION_SITES,
  'shutSecondaryClamp',
  'lowSecondary',
  'deadOutlet',
] as const;
export type SilentFault = (typeof SILENT_FAULTS)[number];

export type LearnerCommand =
  | { type: 'key'; key: HardKey }
  | { type: 'softKey'; key: SoftKey }
  /** Puts back the entry that stood before the instructor's fingers landed on the keypad. */
  | { type: 'takeBackTyping'; entry: string | null; touched: boolean }
  | { type: 'selectChannel'; slot: Slot }
  | { type: 'chooseSyringeSize'; sizeMl: SyringeSize }
  /** Null is a Basic infusion. */
  | { type: 'chooseDrug'; drug: Drug | null }
  | { type: 'chooseCareArea'; careArea: CareArea }
  | { type: 'toggleDoor'; slot: Slot }
  | { type: 'releaseModule'; slot: Slot }
  | { type: 'toggleClamp'; slot: Slot; hook: Hook }
  | { type: 'toggleSecondaryHeight'; slot: Slot }
  | { type: 'toggleMains' }
  /** `index` is the spare's place in `bedside.spares`. */
  | { type: 'hangSpare'; slot: Slot; hook: Hook; index: number }
  | { type: 'inspectLine'; place: LinePlace }
  | { type: 'fixLine'; place: LinePlace }
  | { type: 'closeTask' }
  | { type: 'readOrders' }
  | { type: 'questionOrder' };

export type InstructorCommand =
  /** The battery's alarms are the unit's, whatever the slot. */
  | { type: 'injectAlarm'; slot: Slot | null; kind: InjectableAlarm; site: OcclusionSite | null }
  | { type: 'clearCause'; slot: Slot | null; kind: AlarmKind }
  | { type: 'setFault'; slot: Slot | null; fault: SilentFault }
  | { type: 'setPower'; source: PowerSource }
  | { type: 'setBattery'; batteryPct: number }
  | { type: 'setSpeed'; speed: ClockSpeed }
  | { type: 'attach'; slot: Slot; moduleType: ModuleType }
  | { type: 'detach'; slot: Slot }
  | { type: 'giveOrder'; order: Order }
  | { type: 'showCue'; text: Bilingual }
  | { type: 'hang'; slot: Slot; hook: Hook; container: Container };

export type PumpCommand = LearnerCommand | InstructorCommand;
