import { keyedModule } from './channelKeys';
import type { FixKey, SoftKey } from './commands';
import { replaceContainer } from './containers';
import { endSegment } from './delivery';
import { goTo, typeInstead, type Draft } from './draft';
import { answerPrompt } from './keypad';
import { checkLine, clearAir } from './lineActions';
import type { Module } from './module';
import { acknowledgeDetach } from './moduleActions';
import { goBack, openBolus, openHold, openProgram, openSecondary } from './openDraft';
import { totalCounted } from './pumpState';
import { NOT_AVAILABLE, type Refusal } from './refusals';
import { offeredFix, pageKeys } from './softKeys';
import { log, type Turn } from './turn';
import { shownMl } from './volume';

const FIXES: Record<FixKey, (turn: Turn, module: Module) => Refusal | void> = {
  checkLine,
  clearAir,
  replaceBag: replaceContainer,
  replaceSyringe: replaceContainer,
  acknowledge: acknowledgeDetach,
};

function setDurationUnit(draft: Draft, unit: Draft['durationUnit']): void {
  draft.durationUnit = unit;
}

const DRAFT_KEYS: Partial<Record<SoftKey, (draft: Draft, turn: Turn) => void>> = {
  back: (draft, turn) => goBack(turn.pump, draft),
  dose: (draft) => typeInstead(draft, 'dose'),
  rate: (draft) => typeInstead(draft, 'rate'),
  duration: (draft) => typeInstead(draft, 'duration'),
  hours: (draft) => setDurationUnit(draft, 'h'),
  minutes: (draft) => setDurationUnit(draft, 'min'),
  changeWeight: (draft) => goTo(draft, 'weight'),
  confirm: (draft) => goTo(draft, 'ready'),
  yes: (draft, turn) => answerPrompt(turn, draft, true),
  no: (draft, turn) => answerPrompt(turn, draft, false),
};

function clearVolumes(turn: Turn): void {
  log(turn, null, { code: 'volumesCleared', totalMl: shownMl(totalCounted(turn.pump)) });
  for (const module of Object.values(turn.pump.modules)) {
    module.counted = 0;
    if (module.infusion) module.infusion.infused = 0;
  }
}

function pressChannelKey(turn: Turn, key: SoftKey): Refusal | void {
  const { pump } = turn;
  const module = keyedModule(pump);
  if (!module?.infusion) return NOT_AVAILABLE;
  if (key === 'bolus') return openBolus(pump, module, module.infusion);
  if (key === 'secondary') return openSecondary(pump, module, module.infusion);
  if (key === 'hold') return openHold(pump, module, module.infusion);
  if (key === 'changeDrug') return openProgram(pump, module);
  return endSegment(turn, module, key === 'stopBolus' ? 'bolus' : 'secondary');
}

export function pressSoftKey(turn: Turn, key: SoftKey): Refusal | void {
  const { pump } = turn;
  const fix = offeredFix(pump);
  if (fix?.key === key) return FIXES[fix.key](turn, pump.modules[fix.slot]);
  if (!pageKeys(pump).includes(key)) return NOT_AVAILABLE;

  const pressDraftKey = DRAFT_KEYS[key];
  if (pump.draft && pressDraftKey) return pressDraftKey(pump.draft, turn);
  if (key === 'clearVolumes') return clearVolumes(turn);
  if (key !== 'back' && key !== 'careArea' && key !== 'volumeInfused') {
    return pressChannelKey(turn, key);
  }
  pump.draft = null;
  pump.page = ({ back: 'home', careArea: 'careArea', volumeInfused: 'volumes' } as const)[key];
}
