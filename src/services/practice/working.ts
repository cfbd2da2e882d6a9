import { roundRate } from '@/services/clinical/dose';
import {
  amountUnitOf,
  convertAmount,
  isWeightBased,
  MINUTES_IN,
  timeUnitOf,
  type AmountUnit,
  type BolusUnit,
  type DoseUnit,
  type TimeUnit,
} from '@/services/clinical/units';
import { POUNDS_PER_KG, wristbandWeight } from '@/services/clinical/weight';
import { doseUnitOf } from '@/services/pump/program';
import { compare, divide, type Exact } from '@/utils/ratio';

import { answerTo, doseStep, type Brief } from './brief';
import {
  fractionOf,
  product,
  type Factor,
  type Measure,
  type Purpose,
  type WorkedLine,
} from './unitCancelling';

/** The lines that lead to one figure of the program. */
interface WorkedPart {
  goal: 'weight' | 'dose' | 'rate';
  lines: WorkedLine[];
}

type Step = [Purpose, Factor];

const measure = (value: Exact, unit: string): Measure => ({ value, unit });

/** So many of the upper unit to one of the lower, written with whole numbers: 1 mg over 1000 mcg. */
function equivalence(upper: string, lower: string, upperPerLower: Exact): Factor {
  return compare(upperPerLower, 1) >= 0
    ? [measure(upperPerLower, upper), measure(1, lower)]
    : [measure(1, upper), measure(divide(1, upperPerLower), lower)];
}

function weightSteps({ patient, prescription }: Brief, toPerKg: boolean): Step[] {
  if (isWeightBased(prescription.unit) === toPerKg) return [];
  const weight = measure(patient.weightKg, 'kg');
  return [toPerKg ? ['perKg', [measure(1, ''), weight]] : ['forPatient', [weight]]];
}

function timeSteps({ prescription }: Brief, to: TimeUnit): Step[] {
  const from = prescription.kind === 'continuous' ? timeUnitOf(prescription.unit) : to;
  if (from === to) return [];
  return [['time', equivalence(from, to, divide(MINUTES_IN[to], MINUTES_IN[from]))]];
}

function amountSteps({ prescription }: Brief, to: AmountUnit): Step[] {
  const from = amountUnitOf(prescription.unit);
  return from === to ? [] : [['amount', equivalence(to, from, convertAmount(1, from, to))]];
}

function volumeSteps(brief: Brief): Step[] {
  const { concentrationAmount: amount, concentrationUnit: unit, diluentMl } = brief.entry;
  if (amountUnitOf(brief.prescription.unit) === 'mL' || !amount || !unit) return [];
  const label: Factor = [measure(diluentMl, 'mL'), measure(amount, unit)];
  return [...amountSteps(brief, unit), ['volume', label]];
}

/** Each line starts from the result of the one before, and the first from the order. */
function fromOrder({ prescription }: Brief, steps: Step[]): WorkedLine[] {
  let reached = measure(prescription.dose, prescription.unit);
  return steps.map(([purpose, factor]) => {
    const line = product(purpose, [reached], factor);
    reached = line.result;
    return line;
  });
}

function weightLines({ patient, entry, prescription }: Brief): WorkedLine[] {
  const isNeeded = isWeightBased(prescription.unit) || isWeightBased(entry.doseUnit);
  if (patient.weightUnit !== 'lb' || !isNeeded) return [];
  const pounds = measure(wristbandWeight(patient), 'lb');
  return [product('kilograms', [pounds], [measure(1, 'kg'), measure(POUNDS_PER_KG, 'lb')])];
}

function stepLine(brief: Brief, fromDose: number): WorkedLine {
  const { dose, unit } = brief.prescription;
  const step = doseStep(brief);
  return {
    purpose: 'newDose',
    operands: [fromDose, Math.abs(step)].map((value) => fractionOf([measure(value, unit)])),
    operator: step > 0 ? '+' : '−',
    result: measure(dose, unit),
    shown: dose,
  };
}

function doseLines(brief: Brief): WorkedLine[] {
  const { entry, prescription, twist, fromDose } = brief;
  if (twist === 'byStep' && fromDose !== null) return [stepLine(brief, fromDose)];
  if (twist !== 'otherUnit') return [];
  const bolusUnit = prescription.segment === 'bolus' && entry.bolus?.unit;
  const unit: DoseUnit | BolusUnit = bolusUnit || doseUnitOf(entry);
  return fromOrder(brief, [
    ...amountSteps(brief, amountUnitOf(unit)),
    ...timeSteps(brief, timeUnitOf(doseUnitOf(entry))),
    ...weightSteps(brief, isWeightBased(unit)),
  ]);
}

function overTime(volumeMl: number, minutes: number): WorkedLine {
  const volume = measure(volumeMl, 'mL');
  if (minutes % MINUTES_IN.h === 0) {
    return product('overTime', [volume, measure(minutes / MINUTES_IN.h, 'h')]);
  }
  const anHour = equivalence('min', 'h', MINUTES_IN.h);
  return product('overTime', [volume, measure(minutes, 'min')], anHour);
}

function rateLines(brief: Brief): WorkedLine[] {
  const { prescription } = brief;
  const { volumeMl } = answerTo(brief);
  const lines = fromOrder(brief, [
    ...weightSteps(brief, false),
    ...timeSteps(brief, 'h'),
    ...volumeSteps(brief),
  ]);
  if (prescription.kind === 'timed') lines.push(overTime(volumeMl, prescription.minutes));
  // A volume and a rate are written as the pump rounds them.
  return lines.map((line) => {
    const { value, unit } = line.result;
    if (unit === 'mL') return { ...line, shown: volumeMl };
    return unit === 'mL/h' ? { ...line, shown: roundRate(value) } : line;
  });
}

/** The arithmetic from the order to the rate, one conversion to a line. */
export function workingOf(brief: Brief): WorkedPart[] {
  const parts: WorkedPart[] = [
    { goal: 'weight', lines: weightLines(brief) },
    { goal: 'dose', lines: doseLines(brief) },
    { goal: 'rate', lines: rateLines(brief) },
  ];
  return parts.filter(({ lines }) => lines.length > 0);
}
