import { roundDose, roundRate } from '@/services/clinical/dose';
import type { DrugLabel } from '@/services/clinical/label';
import type { Mismatch } from '@/services/pump/mismatch';
import type { Prescription } from '@/services/pump/orderSchema';
import { deliveredDose, orderedRate } from '@/services/pump/orders';
import type { Program } from '@/services/pump/program';
import type { SegmentKind, Slot, SyringeSize } from '@/services/pump/slots';

import { phasesAtOldRate } from './findings/doseFindings';
import type { Quantity } from './findings/finding';
import {
  activeProgram,
  flowingLabel,
  isDelivering,
  roleOf,
  standingAt,
  unnamedFluid,
} from './flow';
import type { Run } from './run';
import { missesSecondary, type ChannelState } from './stretches';
import { shownDoseOf, trueDose } from './trueDose';

/** What was ordered, what hung, what was programmed and what was delivered, at one moment. */
export interface Truths {
  segment: SegmentKind;
  atMs: number;
  /** They disagreed, and this is when they were furthest apart. If not, it is the last setting. */
  disagree: boolean;
  ordered: { prescription: Prescription; rateMlH: number | null } | null;
  hanging: DrugLabel | null;
  program: Program;
  syringeSizeMl: SyringeSize | null;
  mismatches: Mismatch[];
  delivered: { label: DrugLabel | null; dose: Quantity | null; rateMlH: number };
  isWrongDrug: boolean;
  isWrongDose: boolean;
}

function isOffOrder({ share }: ChannelState): boolean {
  return share !== null && standingAt(share) !== 'right';
}

function isOtherDrug(channel: ChannelState): boolean {
  return missesSecondary(channel) || (channel.order !== null && channel.share === null);
}

function isFlush(channel: ChannelState): boolean {
  return roleOf(channel.reading) === null && !missesSecondary(channel);
}

/** 0 where all four agree. Any mismatch is a little out, and another drug is furthest of all. */
function distance(channel: ChannelState): number {
  if (isOtherDrug(channel)) return Infinity;
  if (isOffOrder(channel)) return 1 + Math.abs(Math.log(channel.share ?? 1));
  return channel.reading.mismatches.length > 0 ? 1 : 0;
}

function doseGiven(run: Run, channel: ChannelState): Quantity | null {
  const { reading, order, weightKg, share } = channel;
  const label = flowingLabel(reading);
  if (!order || share === null) {
    if (reading.segment !== 'primary') return null;
    return reading.mismatches.length > 0 ? trueDose(run, channel) : shownDoseOf(channel);
  }
  const { prescription } = order;
  if (prescription.kind === 'timed') {
    const given = run.courses.find((course) => course.prescription === prescription)?.given ?? 0;
    return { value: roundDose(prescription.dose * given), unit: prescription.unit };
  }
  const exact = label && deliveredDose(prescription, label, weightKg, reading.flowMlH);
  if (!exact) return null;
  return { value: share === 1 ? prescription.dose : roundDose(exact), unit: prescription.unit };
}

function truthsAt(run: Run, channel: ChannelState, segment: SegmentKind): Truths | null {
  const { reading, weightKg } = channel;
  const program = activeProgram(reading);
  if (!program) return null;
  const prescription = channel.orders[segment]?.prescription;
  const hanging = reading.labels[segment === 'secondary' ? 'secondary' : 'primary'];
  const rate =
    prescription && orderedRate(prescription, hanging ?? unnamedFluid(prescription), weightKg);
  return {
    segment,
    atMs: Math.max(channel.sinceMs, channel.order?.atMs ?? 0),
    disagree: distance(channel) > 0,
    ordered: prescription ? { prescription, rateMlH: rate ? roundRate(rate) : null } : null,
    hanging,
    program,
    syringeSizeMl: reading.syringeSizeMl,
    mismatches: reading.mismatches,
    delivered: {
      label: flowingLabel(reading),
      dose: doseGiven(run, channel),
      rateMlH: reading.flowMlH,
    },
    isWrongDrug: isOtherDrug(channel),
    isWrongDose: isOffOrder(channel),
  };
}

/** One table for each of the primary, the secondary and the bolus that ran on a channel. */
export function truthsOf(run: Run, slot: Slot): Truths[] {
  const all = run.stretches.map(({ channels }) => channels[slot]);
  // The moments between a new order and the learner's answer to it are not a disagreement.
  const waiting = new Set(run.courses.flatMap(phasesAtOldRate).flatMap((phase) => phase.carriers));
  const lastChangeMs = all.at(-1)?.sinceMs;
  const settled = all.filter((state) => !waiting.has(state) || state.sinceMs === lastChangeMs);

  return (['primary', 'secondary', 'bolus'] as const).flatMap((segment) => {
    const states = settled.filter(
      (state) =>
        state.reading.segment === segment && isDelivering(state.reading) && !isFlush(state),
    );
    const last = states.at(-1);
    if (!last) return [];
    const worst = states.reduce(
      (most, each) => (distance(each) > distance(most) ? each : most),
      last,
    );
    return truthsAt(run, worst, segment) ?? [];
  });
}
