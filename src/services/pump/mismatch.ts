import type { Drug } from '@/services/clinical/drugSchema';
import {
  isSameConcentration,
  isSameDrug,
  labelOf,
  type DrugLabel,
} from '@/services/clinical/label';
import { amountUnitOf } from '@/services/clinical/units';
import { isRightWeight } from '@/services/clinical/weight';
import type { Bilingual } from '@/utils/bilingual';

import type { Container } from './line';
import type { Module, Segment } from './module';
import { prescriptionFor } from './orders';
import type { PumpState } from './pumpState';
import type { Hook, SegmentKind, Slot } from './slots';
import { log, type Turn } from './turn';

/** A difference between what was programmed and the truth. The learner is never told of one. */
export type Mismatch =
  /** A null `programmed` is a Basic infusion. */
  | { field: 'drug'; against: 'label' | 'order'; programmed: Bilingual | null; actual: Bilingual }
  | { field: 'concentration'; programmed: DrugLabel; actual: DrugLabel }
  | { field: 'weight' | 'syringeSize'; programmed: number; actual: number };

export function hookOf(segment: SegmentKind): Hook {
  return segment === 'secondary' ? 'secondary' : 'primary';
}

function stagedContainer(module: Module, hook: Hook): Container | null {
  const container = module.line[hook];
  return container && !container.followsProgram ? container : null;
}

/** The entry against the label, then against the order. A plain fluid may run as Basic. */
export function drugMismatch(
  pump: PumpState,
  module: Module,
  segment: SegmentKind,
  drug: Drug | null,
): Mismatch | null {
  const chosen = drug && labelOf(drug);
  const differs = (name: Bilingual, isPlainFluid: boolean): boolean =>
    chosen ? !isSameDrug(chosen.name, name) : !isPlainFluid;
  const programmed = drug?.name ?? null;

  const label = stagedContainer(module, hookOf(segment))?.label;
  if (label && differs(label.name, label.concentrationUnit === null)) {
    return { field: 'drug', against: 'label', programmed, actual: label.name };
  }
  if (label && chosen && !isSameConcentration(chosen, label)) {
    return { field: 'concentration', programmed: chosen, actual: label };
  }
  const ordered = prescriptionFor(pump.bedside.orders, module.slot, segment);
  if (ordered && differs(ordered.drugName, amountUnitOf(ordered.unit) === 'mL')) {
    return { field: 'drug', against: 'order', programmed, actual: ordered.drugName };
  }
  return null;
}

export function weightMismatch(pump: PumpState, programmed: number | null): Mismatch | null {
  const { patient } = pump.bedside;
  if (!patient || programmed === null || isRightWeight(programmed, patient)) return null;
  return { field: 'weight', programmed, actual: patient.weightKg };
}

export function syringeMismatch(module: Module, programmed: number | null): Mismatch | null {
  const actual = stagedContainer(module, 'primary')?.syringeSizeMl;
  if (!actual || programmed === null || programmed === actual) return null;
  return { field: 'syringeSize', programmed, actual };
}

/** All that is wrong with a segment as it stands. */
export function mismatchesOf(pump: PumpState, module: Module, segment: Segment): Mismatch[] {
  return [
    drugMismatch(pump, module, segment.kind, segment.program.drug),
    weightMismatch(pump, segment.program.weightKg),
    syringeMismatch(module, module.syringeSizeMl),
  ].filter((mismatch) => mismatch !== null);
}

export function logMismatch(turn: Turn, slot: Slot, mismatch: Mismatch | null): void {
  if (mismatch) log(turn, slot, { code: 'labelMismatch', mismatch });
}
