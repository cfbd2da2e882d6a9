import { isSameConcentration, isSameDrug } from '@/services/clinical/label';
import { isRightWeight } from '@/services/clinical/weight';
import { shownRate, type Program } from '@/services/pump/program';
import type { ChannelReading } from '@/services/pump/reading';
import type { SessionEvent } from '@/services/session/eventLog';
import { roundHalfUp, subtract } from '@/utils/ratio';

import type { Run } from '../run';
import { isSetAsOrdered } from './asOrdered';
import type { CheckOf, Difference } from './checkResult';

export type SetCheck = CheckOf<'set'>;

/** What the channel was doing from an event on. `wrong` is null while the segment is not running. */
export interface Attempt {
  event: SessionEvent;
  wrong: Difference[] | null;
}

const STARTED_BY = { primary: 'started', secondary: 'secondaryStarted', bolus: 'bolusStarted' };

/** A scenario keeps its own copy of an entry, so the library's may have another id. */
function isEntry(run: Run, drugId: string, { drug }: Program): boolean {
  const wanted = run.scenario?.drugs.find(({ id }) => id === drugId);
  if (!drug || !wanted) return false;
  const isNamed = drug.id === wanted.id || isSameDrug(drug.name, wanted.name);
  return isNamed && isSameConcentration(drug, wanted);
}

/** Typing the rate that the pump would have computed from the dose is setting that dose. */
function isDose(check: SetCheck, dose: number, program: Program): boolean {
  if (program.basis.field === 'dose' || check.segment === 'bolus')
    return program.doseValue === dose;
  return shownRate({ ...program, basis: { field: 'dose', dose } }) === program.rateMlH;
}

function isWeight({ patient }: Run, wanted: number, { weightKg }: Program): boolean {
  if (weightKg === null) return false;
  return patient?.weightKg === wanted ? isRightWeight(weightKg, patient) : weightKg === wanted;
}

/** A primary that is set during a bolus is set, though it has to wait for the bolus to end. */
function isRunning({ segment, asOrdered }: SetCheck, reading: ChannelReading): boolean {
  const waits = segment === 'primary' && reading.segment === 'bolus' && !asOrdered;
  return reading.run === 'running' && (reading.segment === segment || waits);
}

function differences(
  run: Run,
  check: SetCheck,
  reading: ChannelReading,
  vtbiMl: number,
): Difference[] | null {
  const program = reading.programs[check.segment];
  if (!program || !isRunning(check, reading)) return null;
  const { drugId, rateMlH, doseValue, weightKg, syringeSizeMl } = check;
  const wrong: Difference[] = reading.mismatches.map((mismatch) => ({
    field: 'mismatch',
    mismatch,
  }));
  const isTold = (...fields: string[]): boolean =>
    reading.mismatches.some(({ field }) => fields.includes(field));

  if (drugId !== null && !isEntry(run, drugId, program) && !isTold('drug', 'concentration')) {
    wrong.push({ field: 'entry', drug: program.drug });
  }
  if (weightKg !== null && !isWeight(run, weightKg, program) && !isTold('weight')) {
    wrong.push({ field: 'weight', value: program.weightKg });
  }
  if (doseValue !== null && !isDose(check, doseValue, program)) {
    wrong.push({ field: 'dose', value: program.doseValue, unit: program.doseUnit });
  }
  const isOffOrder = check.asOrdered && !isSetAsOrdered(run, check, reading);
  if (isOffOrder || (rateMlH !== null && program.rateMlH !== rateMlH)) {
    wrong.push({ field: 'rate', value: program.rateMlH });
  }
  if (vtbiMl < (check.vtbiMinMl ?? 0) || vtbiMl > (check.vtbiMaxMl ?? Infinity)) {
    wrong.push({ field: 'vtbi', value: vtbiMl });
  }
  if (syringeSizeMl !== null && reading.syringeSizeMl !== syringeSizeMl && !isTold('syringeSize')) {
    wrong.push({ field: 'syringeSize', value: reading.syringeSizeMl });
  }
  return wrong;
}

/** Until the learner types a VTBI, it is what was left at handover. */
function stagedVtbi({ scenario }: Run, { slot, segment }: SetCheck): number {
  const module = scenario?.initialState.modules.find((each) => each.slot === slot);
  const staged = segment === 'secondary' ? module?.secondary?.programmed : module?.programmed;
  return staged ? roundHalfUp(subtract(staged.vtbiMl, staged.infusedMl), 3) : 0;
}

export function attemptsAt(run: Run, check: SetCheck): Attempt[] {
  const attempts: Attempt[] = [];
  let vtbiMl = stagedVtbi(run, check);
  let reading: ChannelReading | null = null;
  for (const event of run.events.filter(({ moduleSlot }) => moduleSlot === check.slot)) {
    const { detail } = event;
    let isChange = detail.code === 'reading';
    if (detail.code === 'reading') {
      reading = detail.reading;
    } else if (detail.code === 'titrated' && detail.segment === check.segment) {
      vtbiMl = detail.typedVtbiMl ?? vtbiMl;
      // Typing the same VTBI again refills it and changes no reading.
      isChange = JSON.stringify(detail.from) === JSON.stringify(detail.program);
    } else if (detail.code === STARTED_BY[check.segment] && 'program' in detail) {
      vtbiMl = detail.program.vtbiMl;
    }
    if (isChange && reading)
      attempts.push({ event, wrong: differences(run, check, reading, vtbiMl) });
  }
  return attempts;
}
