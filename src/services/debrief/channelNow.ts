import { roundDose } from '@/services/clinical/dose';
import type { DrugLabel } from '@/services/clinical/label';
import type { Prescription } from '@/services/pump/orderSchema';
import { deliveredDose, prescriptionFor } from '@/services/pump/orders';
import type { PumpState } from '@/services/pump/pumpState';
import { readChannel } from '@/services/pump/reading';
import type { Slot } from '@/services/pump/slots';

import type { Standing } from './courses';
import {
  believedSegment,
  flowingLabel,
  roleOf,
  shareOf,
  standingAt,
  trueWeightKg,
  unnamedFluid,
} from './flow';

/** Ordered against delivered on one channel, by the rules that the debrief will use. */
export interface ChannelNow {
  ordered: Prescription | null;
  /** What the fluid really is. */
  label: DrugLabel | null;
  flowMlH: number;
  /** In the order's own terms. Null with no order, no flow or another drug. */
  delivered: Prescription | null;
  /** Null with no order. */
  standing: Standing | null;
}

export function channelNow(pump: PumpState, slot: Slot): ChannelNow {
  const { orders, patient } = pump.bedside;
  const reading = readChannel(pump, slot);
  const { flowMlH } = reading;
  const label = flowingLabel(reading);
  const ordered = prescriptionFor(orders, slot, roleOf(reading) ?? believedSegment(reading));
  const now = { ordered, label, flowMlH, delivered: null };
  if (!ordered) return { ...now, standing: null };
  if (flowMlH === 0) return { ...now, standing: 'none' };

  const weightKg = trueWeightKg(reading, patient);
  const share = shareOf(reading, ordered, weightKg);
  const dose = deliveredDose(ordered, label ?? unnamedFluid(ordered), weightKg, flowMlH);
  if (share === null || dose === null) return { ...now, standing: 'wrongDrug' };
  return { ...now, delivered: { ...ordered, dose: roundDose(dose) }, standing: standingAt(share) };
}
