import { endAlarms, obstacleOn } from './alarms';
import { refuseRestart, resume } from './channelKeys';
import { askForSpare, followProgram } from './containers';
import { bolusRuleOf, goTo, titratedSegment, type Draft } from './draft';
import { settingOf } from './draftValues';
import { hookOf } from './mismatch';
import { newInfusion, newSegment, type Infusion, type Module, type Segment } from './module';
import { askForSyringeSize, checkQueue } from './openDraft';
import { newProgram, type Program } from './program';
import { NOT_AVAILABLE, type Refusal } from './refusals';
import { log, type Turn } from './turn';
import { fromMl, toMl } from './volume';

/** A bolus comes out of the primary's VTBI. */
export function checkBolusFits(module: Module, volumeMl: number): Refusal | undefined {
  const left = module.infusion?.primary.remaining ?? 0;
  if (fromMl(volumeMl) > left) return { code: 'bolusTooLarge', volumeMl, leftMl: toMl(left, 3) };
}

function programOf(draft: Draft, vtbiMl: number): Program | null {
  const setting = settingOf(draft);
  if (!setting) return null;
  const program = newProgram(setting, vtbiMl, draft.overridden);
  const rule = bolusRuleOf(draft);
  if (!rule) return program;
  return { ...program, drug: draft.drug, doseValue: draft.bolusDose, doseUnit: rule.unit };
}

/** START on a confirmed draft. The channel may have moved on since its values were checked. */
export function startDraft(turn: Turn, draft: Draft): Refusal | undefined {
  const { pump } = turn;
  const module = pump.modules[draft.slot];
  const { infusion } = module;
  const titrated = titratedSegment(draft, module);
  const program = programOf(draft, draft.vtbiMl ?? titrated?.program.vtbiMl ?? 0);
  if (!program) return NOT_AVAILABLE;

  const obstacle = obstacleOn(pump, module);
  if (obstacle && infusion) return refuseRestart(turn, module, obstacle);
  if (obstacle) return { code: 'stillWrong', cause: obstacle };
  if (draft.vtbiMl === null && !titrated?.remaining) {
    goTo(draft, 'vtbi');
    return { code: 'stillWrong', cause: 'needsVtbi' };
  }
  if (draft.segment !== 'primary') {
    const refusal = infusion ? checkQueue(module, infusion, draft.segment) : NOT_AVAILABLE;
    if (refusal) return refusal;
  }
  const tooLarge = draft.segment === 'bolus' && checkBolusFits(module, program.vtbiMl);
  if (tooLarge) return tooLarge;
  if (askForSpare(pump, module, hookOf(draft.segment))) return { code: 'hangFirst' };
  if (!draft.syringeSizeMl && askForSyringeSize(pump, module)) return { code: 'finishStep' };

  module.syringeSizeMl = draft.syringeSizeMl;
  module.switchedOff = false;
  // Titrating an older channel must not bring back a weight that has since been corrected.
  if (program.weightKg !== infusion?.primary.program.weightKg) {
    pump.weightKg = program.weightKg ?? pump.weightKg;
  }
  const segment = newSegment(draft.segment, program);
  if (infusion && titrated) titrate(turn, module, infusion, titrated, segment, draft.vtbiMl);
  else if (infusion && segment.kind !== 'primary') queue(turn, module, infusion, segment);
  else startPrimary(turn, module, segment);
  pump.draft = null;
  resume(turn, module);
}

function startPrimary(turn: Turn, module: Module, segment: Segment): void {
  const { program } = segment;
  // A program that replaces a stopped one is also that channel's restart.
  module.infusion = { ...newInfusion(segment), run: module.infusion?.run ?? 'running' };
  followProgram(module, segment, true);
  if (module.line.secondary?.followsProgram) module.line.secondary = null;
  endAlarms(turn, module.slot, 'nearEnd', 'complete');
  log(turn, module.slot, { code: 'programmed', program });
  log(turn, module.slot, { code: 'started', program });
}

function queue(turn: Turn, module: Module, infusion: Infusion, segment: Segment): void {
  const { kind, program } = segment;
  infusion[kind] = segment;
  if (kind === 'secondary') followProgram(module, segment, true);
  log(turn, module.slot, { code: kind === 'bolus' ? 'bolusStarted' : 'secondaryStarted', program });
}

function titrate(
  turn: Turn,
  module: Module,
  infusion: Infusion,
  old: Segment,
  segment: Segment,
  typedVtbiMl: number | null,
): void {
  const { kind, program } = segment;
  if (typedVtbiMl === null) segment.remaining = old.remaining;
  // Only a larger VTBI rearms the near-end warning, which the other bag may have raised too.
  const other = kind === 'primary' ? infusion.secondary : infusion.primary;
  if (segment.remaining <= old.remaining) segment.nearEndWarned = old.nearEndWarned;
  else if (!other?.nearEndWarned) endAlarms(turn, module.slot, 'nearEnd', 'complete');
  infusion[kind] = segment;
  infusion.complete = false;
  if (typedVtbiMl !== null || module.type === 'syringe') followProgram(module, segment, false);
  log(turn, module.slot, {
    code: 'titrated',
    segment: kind,
    from: old.program,
    program,
    typedVtbiMl,
  });
}
