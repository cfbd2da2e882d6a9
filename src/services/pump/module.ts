import { newLine, type Line } from './line';
import type { Program } from './program';
import type { ModuleType, SegmentKind, Slot, SyringeSize } from './slots';
import { fromMl, type Volume } from './volume';

export interface Segment {
  kind: SegmentKind;
  program: Program;
  /** What is left of the VTBI. */
  remaining: Volume;
  nearEndWarned: boolean;
}

export interface Infusion {
  /** `stopped` is by an alarm; the learner pauses or holds. */
  run: 'running' | 'paused' | 'held' | 'stopped';
  /** The queue: a bolus, then a secondary, then the primary, then KVO. */
  bolus: Segment | null;
  secondary: Segment | null;
  primary: Segment;
  /** The primary's VTBI has been reached. */
  complete: boolean;
  /** The pump time at which a hold ends. */
  holdUntil: number | null;
  /** What the pump has counted since this infusion started, or since Clear. */
  infused: Volume;
}

export interface Module {
  slot: Slot;
  type: ModuleType;
  attached: boolean;
  doorOpen: boolean;
  /** A set or a syringe is in it. */
  loaded: boolean;
  switchedOff: boolean;
  /** The size that the learner confirmed, which may not be the true one. */
  syringeSizeMl: SyringeSize | null;
  infusion: Infusion | null;
  /** What the pump has counted on this channel since Clear, over all its infusions. */
  counted: Volume;
  /** What has really reached the patient through this slot. */
  delivered: Volume;
  line: Line;
}

const KVO_RATE_ML_H = 1;

export function newModule(slot: Slot, type: ModuleType, attached: boolean): Module {
  return {
    slot,
    type,
    attached,
    doorOpen: false,
    loaded: false,
    switchedOff: false,
    syringeSizeMl: null,
    infusion: null,
    counted: 0,
    delivered: 0,
    line: newLine(),
  };
}

export function newSegment(kind: SegmentKind, program: Program): Segment {
  return { kind, program, remaining: fromMl(program.vtbiMl), nearEndWarned: false };
}

export function newInfusion(primary: Segment): Infusion {
  return {
    run: 'running',
    bolus: null,
    secondary: null,
    primary,
    complete: false,
    holdUntil: null,
    infused: 0,
  };
}

export function activeSegment(infusion: Infusion): Segment {
  return infusion.bolus ?? infusion.secondary ?? infusion.primary;
}

/** The rate that the channel shows, and pumps while it runs. */
export function channelRate(infusion: Infusion): number {
  const { rateMlH } = activeSegment(infusion).program;
  const keepsVeinOpen = infusion.complete && infusion.run === 'running';
  return keepsVeinOpen ? Math.min(KVO_RATE_ML_H, rateMlH) : rateMlH;
}

export function isRunning(module: Module): module is Module & { infusion: Infusion } {
  return module.infusion?.run === 'running';
}
