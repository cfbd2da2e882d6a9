import { minutesAtRate, roundRate } from '@/services/clinical/dose';
import { rightWeights } from '@/services/clinical/weight';
import type { Prescription } from '@/services/pump/orderSchema';
import { orderedRate, prescriptionFor } from '@/services/pump/orders';
import { shownDose, type Program } from '@/services/pump/program';
import type { ChannelReading } from '@/services/pump/reading';
import { compare, roundHalfUp, type Ratio } from '@/utils/ratio';

import { flowingLabel, unnamedFluid } from '../flow';
import type { Run } from '../run';
import { hasCode } from '../standingEvents';
import type { CheckOf } from './checkResult';

/** Nurses are taught to round a rate to a tenth, and a fast one to a whole mL/h. */
const TAUGHT_ROUNDINGS = [
  { fromMlH: 1, decimals: 1 },
  { fromMlH: 20, decimals: 0 },
];

function givesRate(program: Program, prescription: Prescription, rate: Ratio): boolean {
  const { basis } = program;
  const isRate = program.rateMlH === roundRate(rate);
  if (basis.field === 'dose' && program.doseUnit === prescription.unit) {
    return isRate && basis.dose === prescription.dose;
  }
  if (isRate) return true;
  switch (basis.field) {
    case 'dose': {
      const rateMlH = roundHalfUp(rate, 9);
      return basis.dose === shownDose({ ...program, basis: { field: 'rate', rateMlH } });
    }
    case 'rate':
      return TAUGHT_ROUNDINGS.some(
        ({ fromMlH, decimals }) =>
          compare(rate, fromMlH) >= 0 && basis.rateMlH === roundHalfUp(rate, decimals),
      );
    case 'duration': {
      const minutes = roundHalfUp(minutesAtRate(basis.volumeMl, rate), 0);
      return prescription.kind === 'continuous' && roundHalfUp(basis.minutes, 0) === minutes;
    }
  }
}

/** Whether a segment gives its order from what hangs, whichever figure the learner typed. */
export function isSetAsOrdered(
  { events, patient }: Run,
  { slot, segment }: CheckOf<'set'>,
  reading: ChannelReading,
): boolean {
  const orders = events.filter(hasCode('orderGiven')).map(({ detail }) => detail.order);
  const prescription = prescriptionFor(orders, slot, segment);
  const program = reading.programs[segment];
  if (!prescription || !program) return false;
  const label = flowingLabel(reading) ?? unnamedFluid(prescription);
  const weights = patient ? rightWeights(patient) : [program.weightKg];
  return weights.some((weight) => {
    const rate = orderedRate(prescription, label, weight);
    return rate !== null && givesRate(program, prescription, rate);
  });
}
