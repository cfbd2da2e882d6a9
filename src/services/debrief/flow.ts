import { roundRate } from '@/services/clinical/dose';
import type { DrugLabel } from '@/services/clinical/label';
import type { Patient, Prescription } from '@/services/pump/orderSchema';
import { orderedRate } from '@/services/pump/orders';
import type { Program } from '@/services/pump/program';
import type { ChannelReading } from '@/services/pump/reading';
import type { SegmentKind } from '@/services/pump/slots';
import { divide, roundHalfUp, type Exact } from '@/utils/ratio';

/** A dose within 5% of the order is neither an excess nor a shortfall. */
export const HIGHEST_SHARE = 1.05;
export const LOWEST_SHARE = 0.95;

export function standingAt(share: number): 'high' | 'low' | 'right' {
  if (share > HIGHEST_SHARE) return 'high';
  return share < LOWEST_SHARE ? 'low' : 'right';
}

/** Fine enough that only a dose exactly 5% from the order lands on the limit. */
export function roundShare(share: Exact): number {
  return roundHalfUp(share, 9);
}

/** What the pump believes it is delivering. KVO is the tail of the primary. */
export function believedSegment({ segment }: ChannelReading): SegmentKind {
  return segment === 'kvo' || segment === null ? 'primary' : segment;
}

export function activeProgram(reading: ChannelReading): Program | null {
  return reading.programs[believedSegment(reading)];
}

/** The label of the container that the fluid comes from. */
export function flowingLabel({ labels, source }: ChannelReading): DrugLabel | null {
  return labels[source ?? 'primary'];
}

/** The pump counts a secondary while the primary bag feeds it. */
export function isFromWrongBag({ segment, source }: ChannelReading): boolean {
  return segment === 'secondary' && source === 'primary';
}

/**
 * Which of a channel's orders its fluid answers to. A plain fluid that runs in place of a secondary
 * answers to none, but a drug that does so is still that drug, at the wrong rate.
 */
export function roleOf(reading: ChannelReading): SegmentKind | null {
  if (reading.segment === 'bolus') return 'bolus';
  const isPlainFluid = !reading.labels.primary?.concentrationUnit;
  return isFromWrongBag(reading) && isPlainFluid ? null : (reading.source ?? 'primary');
}

/** KVO keeps a vein open and treats nobody, unless it is as fast as the program was. */
export function isDelivering({ flowMlH, segment, programs }: ChannelReading): boolean {
  return flowMlH > 0 && (segment !== 'kvo' || flowMlH === programs.primary?.rateMlH);
}

/** With no wristband, the typed weight is the only one there is. */
export function trueWeightKg(reading: ChannelReading, patient: Patient | null): number | null {
  return patient?.weightKg ?? activeProgram(reading)?.weightKg ?? null;
}

/** The part of an order that a channel gives: 1 is as ordered. Null for another drug. */
export function shareOf(
  reading: ChannelReading,
  prescription: Prescription,
  weightKg: number | null,
): number | null {
  const label = flowingLabel(reading) ?? unnamedFluid(prescription);
  const rate = orderedRate(prescription, label, weightKg);
  if (!rate) return null;
  return reading.flowMlH === roundRate(rate) ? 1 : roundShare(divide(reading.flowMlH, rate));
}

export const PLAIN_FLUID = { concentrationAmount: null, concentrationUnit: null, diluentMl: 0 };

/** A bag that nobody named is taken to be the plain fluid that was ordered. */
export function unnamedFluid({ drugName }: Prescription): DrugLabel {
  return { name: drugName, ...PLAIN_FLUID };
}
