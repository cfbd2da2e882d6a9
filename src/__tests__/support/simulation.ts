import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { INJECTABLE_ALARMS } from '@/services/pump/alarmPolicy';
import { HARD_KEYS, OCCLUSION_SITES, SILENT_FAULTS, SOFT_KEYS } from '@/services/pump/commands';
import { newContainer } from '@/services/pump/containers';
import { LINE_PLACES } from '@/services/pump/line';
import { isOffered } from '@/services/pump/openDraft';
import { HOOKS, SLOTS, SYRINGE_SIZES_ML } from '@/services/pump/slots';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import { seededRandom } from '@/utils/seededRandom';

import { idle, playing } from './bedside';
import { checkInvariants } from './invariants';

export const COMMANDS_PER_SESSION = 400;

const drugs = builtInDrugs();
const careAreas = builtInCareAreas();
const scenarios = builtInScenarios();

const key = (name) => ({ type: 'key', key: name });
const softKey = (name) => ({ type: 'softKey', key: name });

/** A figure near a limit, or ten times off one, as keys and ENTER. */
function figureKeys({ pick }, { step, segment, drug }) {
  const limits = segment === 'bolus' ? drug.bolus : drug;
  const nearLimit = limits?.[pick(['hardMin', 'softMin', 'softMax', 'hardMax'])] ?? 50;
  const figure = {
    weight: pick([0.8, 3, 20, 70, 154]),
    dose: nearLimit * pick([1, 1, 1, 0.99, 1.01, 10]),
    rate: pick([0, 0.1, 3, 12.34, 50, 125, 999]),
    vtbi: pick([0.5, 1, 9, 50, 100, 250]),
    duration: pick([0, 1, 7, 20, 30, 60, 120]),
    hold: pick([1, 5, 60]),
  }[step];
  const digits = [...String(Number(figure.toFixed(4)))];
  return [...digits.map((digit) => key(digit === '.' ? 'point' : digit)), key('enter')];
}

/** What a learner who follows the display might do. Blind keys alone would rarely start anything. */
function likelyCommands(random, { pump, softKeys }) {
  const { pick, chance } = random;
  const { draft, bedside } = pump;
  if (bedside.task?.kind === 'traceLine' && chance(0.7)) {
    const place = pick(LINE_PLACES);
    return ['inspectLine', 'fixLine'].map((type) => ({ type, place }));
  }
  if (softKeys.length > 0 && (draft?.prompt || chance(draft?.touched ? 0.1 : 0.5))) {
    return [softKey(pick(softKeys))];
  }
  const openDoor = SLOTS.find((slot) => pump.modules[slot].attached && pump.modules[slot].doorOpen);
  if (openDoor) return [{ type: 'toggleDoor', slot: openDoor }];
  if (!draft) return [key(pick(['channelSelect', 'restart']))];
  switch (draft.step) {
    case 'load':
      return [{ type: 'toggleDoor', slot: draft.slot }];
    case 'syringeSize':
      return [{ type: 'chooseSyringeSize', sizeMl: pick(SYRINGE_SIZES_ML) }];
    case 'drug': {
      const inArea = drugs.filter((drug) => drug.careAreaId === pump.careArea.id);
      const listed = inArea.filter((drug) => isOffered(drug, draft.segment));
      return [{ type: 'chooseDrug', drug: pick([null, ...listed]) }];
    }
    case 'review':
      return [key('enter')];
    case 'ready':
      return [key(pick(['start', 'start', 'start', 'cancel']))];
    default:
      return chance(0.25) ? [key(pick(['enter', 'clear']))] : figureKeys(random, draft);
  }
}

function blindCommand({ pick, integer }, { pump }) {
  const slot = pick(SLOTS);
  const hook = pick(HOOKS);
  const alarm = pick([{ slot, kind: 'air' }, ...pump.alarms]);
  const container = newContainer(null, pick([1, 10, 50]), pick([null, 50]));
  return pick([
    key(pick(HARD_KEYS)),
    key(pick(HARD_KEYS)),
    softKey(pick(SOFT_KEYS)),
    { type: pick(['selectChannel', 'toggleDoor', 'releaseModule', 'detach']), slot },
    { type: pick(['toggleClamp', 'toggleSecondaryHeight']), slot, hook },
    { type: 'hangSpare', slot, hook, index: 0 },
    { type: 'hang', slot, hook, container },
    { type: 'chooseDrug', drug: pick(drugs) },
    { type: 'chooseCareArea', careArea: pick(careAreas) },
    { type: pick(['toggleMains', 'closeTask', 'readOrders', 'takeReadings']) },
    { type: pick(['nextStep', 'nextStep', 'previousStep', 'previousStep', 'stopScenario']) },
    { type: 'injectAlarm', slot, kind: pick(INJECTABLE_ALARMS), site: null },
    { type: 'injectAlarm', slot, kind: 'occlusionDown', site: pick(OCCLUSION_SITES) },
    { type: 'clearCause', slot: alarm.slot, kind: alarm.kind },
    { type: 'clearCause', slot: alarm.slot, kind: alarm.kind },
    { type: 'setFault', slot, fault: pick(SILENT_FAULTS) },
    { type: 'setPower', source: pick(['mains', 'mains', 'battery']) },
    { type: 'setBattery', batteryPct: integer(0, 100) },
    { type: 'setSpeed', speed: pick([1, 10, 60]) },
    { type: 'attach', slot, moduleType: pick(['pump', 'syringe']) },
  ]);
}

function nextCommands(random, bedside) {
  if (random.chance(0.15)) {
    return [{ type: 'elapse', realMs: random.integer(1, random.pick([250, 20_000, 900_000])) }];
  }
  return random.chance(0.2) ? [blindCommand(random, bedside)] : likelyCommands(random, bedside);
}

/** Runs one session of random commands, checks the invariants after each, and returns it. */
export function simulate(seed, commandCount = COMMANDS_PER_SESSION) {
  const random = seededRandom(seed);
  const bedside = random.chance(0.6)
    ? playing(random.pick(scenarios))
    : idle(random.pick(careAreas).id);
  const queue = [];
  for (let position = 1; position <= commandCount; position += 1) {
    if (queue.length === 0) queue.push(...nextCommands(random, bedside));
    const command = queue.shift();
    const before = bedside.state;
    try {
      checkInvariants(before, command, bedside.send(command));
    } catch (cause) {
      const where = `Seed ${seed}, command ${position}: ${JSON.stringify(command)}`;
      throw new Error(`${where}\n${cause.message}`, { cause });
    }
  }
  return bedside;
}
