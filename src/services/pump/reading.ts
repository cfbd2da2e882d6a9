import type { DrugLabel } from '@/services/clinical/label';

import { alarmsOn, stopsDelivery } from './alarmPolicy';
import { occlusionOf, sourceOf } from './line';
import { mismatchesOf, type Mismatch } from './mismatch';
import { activeSegment, channelRate, isRunning, type Infusion, type Module } from './module';
import type { Program } from './program';
import type { PumpState } from './pumpState';
import type { Hook, SegmentKind, Slot, SyringeSize } from './slots';
import type { Volume } from './volume';

type ModuleState = 'idle' | 'programming' | 'running' | 'paused' | 'alarm' | 'kvo' | 'off';

/** Derived from delivery, the editor and the alarms, which are each kept apart. */
export function moduleState(pump: PumpState, slot: Slot): ModuleState {
  const { infusion, switchedOff } = pump.modules[slot];
  if (alarmsOn(pump.alarms, slot).some(stopsDelivery)) return 'alarm';
  if (infusion?.run === 'running') return infusion.complete ? 'kvo' : 'running';
  if (infusion) return infusion.run === 'stopped' ? 'alarm' : 'paused';
  if (pump.draft?.slot === slot) return 'programming';
  return switchedOff ? 'off' : 'idle';
}

/** The rate at which fluid really reaches the patient. */
export function trueFlow(module: Module): number {
  return isRunning(module) && !occlusionOf(module.line) ? channelRate(module.infusion) : 0;
}

/**
 * The whole truth of one channel. One is logged whenever any of it changes other than the volume,
 * so each holds until the channel's next.
 */
export interface ChannelReading {
  /** Null where there is no program. */
  run: Infusion['run'] | null;
  /** What the pump believes it is delivering. */
  segment: SegmentKind | 'kvo' | null;
  programs: Record<SegmentKind, Program | null>;
  /** As confirmed on the pump. */
  syringeSizeMl: SyringeSize | null;
  labels: Record<Hook, DrugLabel | null>;
  /** Which container the fluid comes from. */
  source: Hook | null;
  /** What really reaches the patient: none while the pump pushes against a blocked line. */
  flowMlH: number;
  /** What is wrong with the segment being delivered. */
  mismatches: Mismatch[];
  /** All that has reached the patient through this slot since the session began. */
  delivered: Volume;
}

export function readChannel(pump: PumpState, slot: Slot): ChannelReading {
  const module = pump.modules[slot];
  const { infusion, line } = module;
  const active = infusion && activeSegment(infusion);
  return {
    run: infusion?.run ?? null,
    segment: infusion?.complete ? 'kvo' : (active?.kind ?? null),
    programs: {
      bolus: infusion?.bolus?.program ?? null,
      secondary: infusion?.secondary?.program ?? null,
      primary: infusion?.primary.program ?? null,
    },
    syringeSizeMl: module.syringeSizeMl,
    labels: { primary: line.primary?.label ?? null, secondary: line.secondary?.label ?? null },
    source: sourceOf(line),
    flowMlH: trueFlow(module),
    mismatches: active ? mismatchesOf(pump, module, active) : [],
    delivered: module.delivered,
  };
}

export function hasReadingChanged(before: PumpState, after: PumpState, slot: Slot): boolean {
  const untouched =
    before.modules[slot] === after.modules[slot] && before.bedside.orders === after.bedside.orders;
  const picture = (pump: PumpState): string =>
    JSON.stringify({ ...readChannel(pump, slot), delivered: 0 });
  return !untouched && picture(before) !== picture(after);
}
