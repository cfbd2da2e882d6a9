import type { Bilingual } from '@/utils/bilingual';

import type { AlarmKind, InjectableAlarm } from './alarmPolicy';
import type { Cause } from './alarms';
import type { ClockSpeed } from './clock';
import type { OcclusionSite, SilentFault } from './commands';
import type { LimitBreach } from './guardrails';
import type { Container, LinePlace } from './line';
import type { Mismatch } from './mismatch';
import type { Order } from './orderSchema';
import type { PowerSource } from './power';
import type { Program } from './program';
import type { ChannelReading } from './reading';
import type { Hook, ModuleType, SegmentKind, Slot } from './slots';

/** The events that carry no figures. */
export const PLAIN_CODES = [
  'paused',
  'channelOff',
  'restarted',
  'doorOpened',
  'doorClosed',
  'clampClosed',
  'clampOpened',
  'secondaryClampClosed',
  'secondaryClampOpened',
  'secondaryLowered',
  'secondaryRaised',
  'mainsConnected',
  'mainsDisconnected',
  'airCleared',
  'lineChecked',
  'detachAcknowledged',
  'moduleReleased',
  'moduleDetached',
  'orderQuestioned',
] as const;
type PlainCode = (typeof PLAIN_CODES)[number];

/** A code and the figures that go with it. It is worded only when it is shown. */
export type PumpDetail =
  | { code: PlainCode }
  | {
      code: 'programmed' | 'started' | 'secondaryStarted' | 'bolusStarted';
      program: Program;
    }
  /** With no typed VTBI, what remained of the old one was kept. */
  | {
      code: 'titrated';
      segment: SegmentKind;
      from: Program;
      program: Program;
      typedVtbiMl: number | null;
    }
  | { code: 'secondaryEnded' | 'bolusEnded'; countedMl: number; early: boolean }
  | { code: 'holdStarted'; minutes: number }
  | {
      code: 'override' | 'hardLimitBlock';
      segment: SegmentKind;
      drugName: Bilingual;
      breach: LimitBreach;
    }
  | { code: 'labelMismatch'; mismatch: Mismatch }
  | { code: 'alarmRaised' | 'causeCleared' | 'alarmEnded' | 'faultRemoved'; kind: AlarmKind }
  | { code: 'silenced'; alarms: { slot: Slot | null; kind: AlarmKind }[] }
  | { code: 'restartRefused'; cause: Cause }
  | { code: 'lineInspected'; place: LinePlace; faultFound: boolean }
  | { code: 'lineFixed'; place: LinePlace | null }
  | { code: 'containerHung'; hook: Hook; container: Container }
  | { code: 'volumesCleared'; totalMl: number }
  | { code: 'careAreaChanged'; name: Bilingual }
  | { code: 'alarmInjected'; kind: InjectableAlarm; site: OcclusionSite | null }
  | { code: 'faultSet'; fault: SilentFault }
  | { code: 'powerSet'; source: PowerSource }
  | { code: 'batterySet'; batteryPct: number }
  | { code: 'speedSet'; speed: ClockSpeed }
  | { code: 'moduleAttached'; moduleType: ModuleType }
  | { code: 'orderGiven'; order: Order }
  | { code: 'cueShown'; text: Bilingual }
  | { code: 'reading'; reading: ChannelReading };

export interface PumpEvent {
  moduleSlot: Slot | null;
  detail: PumpDetail;
}
