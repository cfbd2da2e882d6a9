import { labelOf, type DrugLabel } from '@/services/clinical/label';

import type { Container } from './line';
import { drugMismatch, hookOf, logMismatch, syringeMismatch } from './mismatch';
import { isRunning, type Module, type Segment } from './module';
import { openProgram, openTitration } from './openDraft';
import type { PumpState } from './pumpState';
import { NOT_AVAILABLE, type Refusal } from './refusals';
import type { Hook, ModuleType, SyringeSize } from './slots';
import { log, type Turn } from './turn';
import { fromMl } from './volume';

/** What a bag holds beyond its VTBI outside a scenario, so that KVO has fluid to run on. */
const OVERFILL_ML = 25;

/** A full container that a scenario or the instructor chose. */
export function newContainer(
  label: DrugLabel | null,
  volumeMl: number,
  syringeSizeMl: SyringeSize | null,
): Container {
  const full = fromMl(volumeMl);
  return { label, syringeSizeMl, full, remaining: full, followsProgram: false };
}

/** What hangs when nobody chose it: just what was programmed. */
export function containerFor({ kind, program }: Segment, size: SyringeSize | null): Container {
  const { drug, vtbiMl } = program;
  const bagMl = Math.max(drug?.diluentMl ?? 0, vtbiMl) + (kind === 'primary' ? OVERFILL_ML : 0);
  return { ...newContainer(drug && labelOf(drug), size ?? bagMl, size), followsProgram: true };
}

export function fits(
  container: Pick<Container, 'syringeSizeMl'>,
  type: ModuleType,
  hook: Hook,
): boolean {
  if (type === 'pump') return container.syringeSizeMl === null;
  return container.syringeSizeMl !== null && hook === 'primary';
}

export function hasSpareFor(pump: PumpState, module: Module, hook: Hook): boolean {
  return pump.bedside.spares.some((spare) => fits(spare, module.type, hook));
}

/** Asks the learner to choose a spare where a scenario has left the hook empty. */
export function askForSpare(pump: PumpState, module: Module, hook: Hook): boolean {
  const needed = !module.line[hook] && hasSpareFor(pump, module, hook);
  if (needed) pump.bedside.task = { kind: 'chooseSpare', slot: module.slot, hook };
  return needed;
}

function putOnHook({ line }: Module, hook: Hook, container: Container): void {
  if (hook === 'secondary' && !line.secondary) {
    line.secondaryClampOpen = true;
    line.secondaryRaised = true;
  }
  line[hook] = container;
}

/** Keeps what hangs in step with a segment that starts, unless somebody chose what hangs. */
export function followProgram(module: Module, segment: Segment, isNewProgram: boolean): void {
  const hook = hookOf(segment.kind);
  const hanging = module.line[hook];
  if (hanging && !hanging.followsProgram) return;
  const willDo =
    module.type === 'syringe'
      ? hanging?.syringeSizeMl === module.syringeSizeMl
      : hanging !== null && hanging.remaining > segment.remaining;
  if (isNewProgram || !willDo) putOnHook(module, hook, containerFor(segment, module.syringeSizeMl));
}

/** Hangs a container, and logs what no longer matches the program, or the one being typed. */
export function hang(turn: Turn, module: Module, hook: Hook, container: Container): void {
  const { pump } = turn;
  const { slot } = module;
  putOnHook(module, hook, { ...container });
  log(turn, slot, { code: 'containerHung', hook, container: { ...container } });

  const { draft } = pump;
  const isReprogramming = draft?.slot === slot && draft.segment === hook && !draft.isTitration;
  const isChosen = isReprogramming && !['load', 'syringeSize', 'drug'].includes(draft.step);
  const program = module.infusion?.[hook]?.program;
  if (isChosen && draft.step !== 'hold') {
    logMismatch(turn, slot, drugMismatch(pump, module, hook, draft.drug));
  }
  if (!program) return;
  logMismatch(turn, slot, drugMismatch(pump, module, hook, program.drug));
  logMismatch(turn, slot, syringeMismatch(module, module.syringeSizeMl));
}

/** The pump asks for the size of each syringe that the learner puts in. */
function putIn(turn: Turn, module: Module, hook: Hook, container: Container): void {
  const { pump } = turn;
  module.syringeSizeMl = null;
  hang(turn, module, hook, container);
  if (module.type !== 'syringe') return;
  if (module.infusion) openTitration(pump, module, module.infusion.primary);
  else if (pump.draft?.slot === module.slot) openProgram(pump, module);
}

export function hangSpare(turn: Turn, module: Module, hook: Hook, index: number): Refusal | void {
  const { bedside } = turn.pump;
  const spare = bedside.spares[index];
  if (!spare) return NOT_AVAILABLE;
  if (!fits(spare, module.type, hook)) return { code: 'doesNotFit' };
  if (module.type === 'syringe' && isRunning(module)) return { code: 'stopFirst' };
  const takenDown = module.line[hook];
  bedside.spares.splice(index, 1);
  // What comes down stays at hand, so that a wrong choice can be put right.
  if (takenDown?.remaining && !takenDown.followsProgram) bedside.spares.push(takenDown);
  bedside.task = null;
  putIn(turn, module, hook, spare);
}

function freshCopy(container: Container): Container {
  return { ...container, remaining: container.full };
}

/** Hangs a full container with the same label as the one that hangs. */
export function refill(turn: Turn, module: Module): void {
  const { primary } = module.line;
  if (primary) hang(turn, module, 'primary', freshCopy(primary));
}

/** The learner chooses among the scenario's spares. With none, another of the same is at hand. */
export function replaceContainer(turn: Turn, module: Module): void {
  const { pump } = turn;
  if (hasSpareFor(pump, module, 'primary')) {
    pump.bedside.task = { kind: 'chooseSpare', slot: module.slot, hook: 'primary' };
  } else if (module.line.primary) {
    putIn(turn, module, 'primary', freshCopy(module.line.primary));
  }
}
