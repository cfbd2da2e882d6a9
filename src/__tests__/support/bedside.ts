import { builtInCareAreas, builtInDrugs } from '@/services/clinical/builtInLibrary';
import { soundingPriority } from '@/services/pump/alarmPolicy';
import { draftFigures } from '@/services/pump/draftValues';
import { activeSegment, channelRate } from '@/services/pump/module';
import { moduleState } from '@/services/pump/reading';
import { offeredFix, pageKeys } from '@/services/pump/softKeys';
import { toMl } from '@/services/pump/volume';
import { applyCommand, newSession, startScenario } from '@/services/session/session';

export const seconds = (count) => count * 1000;
export const minutes = (count) => count * 60_000;
export const hours = (count) => count * 3_600_000;

function byId(records, id) {
  const record = records.find((each) => each.id === id);
  if (!record) throw new Error(`No built-in record has the id ${id}`);
  return record;
}

const drugs = builtInDrugs();
export const libraryDrug = (id) => byId(drugs, id);
export const careArea = (id) => byId(builtInCareAreas(), id);

/** Drives a session through its keys, as a learner and an instructor would. */
export class Bedside {
  constructor(state, events = []) {
    this.state = state;
    this.events = [...events];
    this.refusal = null;
  }

  get pump() {
    return this.state.pump;
  }

  send(command) {
    const outcome = applyCommand(this.state, command);
    this.state = outcome.state;
    this.refusal = outcome.refusal;
    this.events.push(...outcome.events);
    return this;
  }

  press(...keys) {
    for (const key of keys) this.send({ type: 'key', key });
    return this;
  }

  type(value) {
    return this.press(...[...String(value)].map((key) => (key === '.' ? 'point' : key)));
  }

  /** Types a value, if there is one, and presses ENTER. */
  enter(value = '') {
    return this.type(value).press('enter');
  }

  soft(key) {
    return this.send({ type: 'softKey', key });
  }

  select(slot) {
    return this.send({ type: 'selectChannel', slot });
  }

  door(slot) {
    return this.send({ type: 'toggleDoor', slot });
  }

  clamp(slot, hook = 'primary') {
    return this.send({ type: 'toggleClamp', slot, hook });
  }

  hangSpare(slot, index = 0, hook = 'primary') {
    return this.send({ type: 'hangSpare', slot, hook, index });
  }

  load(slot, syringeSizeMl) {
    this.select(slot).door(slot).door(slot);
    return syringeSizeMl ? this.send({ type: 'chooseSyringeSize', sizeMl: syringeSizeMl }) : this;
  }

  choose(drug) {
    return this.send({ type: 'chooseDrug', drug });
  }

  confirmAndStart() {
    return this.press('enter', 'start');
  }

  /** The whole flow, from selecting the channel to START. It throws if the pump refuses. */
  program({ slot = 'A', syringeSizeMl, drug = null, weightKg, dose, rate, override, vtbi = 250 }) {
    this.load(slot, syringeSizeMl).choose(drug);
    if (weightKg) this.enter(weightKg);
    if (rate && this.pump.draft.step !== 'rate') this.soft('rate');
    this.enter(dose ?? rate);
    if (override) this.soft('yes');
    return this.enter(vtbi).confirmAndStart().accepted();
  }

  /** Changes the dose, or a fluid's rate, and keeps the VTBI unless one is given. */
  titrate(slot, value, { override, vtbi } = {}) {
    this.select(slot).enter(value);
    if (override) this.soft('yes');
    return this.enter(vtbi).confirmAndStart().accepted();
  }

  accepted() {
    if (this.refusal) throw new Error(`The pump refused: ${JSON.stringify(this.refusal)}`);
    return this;
  }

  attach(slot, moduleType = 'pump') {
    return this.send({ type: 'attach', slot, moduleType });
  }

  inject(slot, kind, site = null) {
    return this.send({ type: 'injectAlarm', slot, kind, site });
  }

  speed(speed) {
    return this.send({ type: 'setSpeed', speed });
  }

  /** Lets real time pass. */
  wait(realMs) {
    return this.send({ type: 'elapse', realMs });
  }

  /** Lets time pass until the pump clock reads `pumpMs`, whatever the speed does meanwhile. */
  waitUntil(pumpMs) {
    while (this.pump.clock.pumpMs < pumpMs) this.wait((pumpMs - this.pump.clock.pumpMs) / 60);
    return this;
  }

  channel(slot) {
    const { infusion, line, delivered } = this.pump.modules[slot];
    const ml = (volume) => (volume === undefined ? null : toMl(volume, 3));
    return {
      state: moduleState(this.pump, slot),
      segment: infusion && activeSegment(infusion).kind,
      rateMlH: infusion && channelRate(infusion),
      dose: infusion && activeSegment(infusion).program.doseValue,
      vtbiLeftMl: infusion && ml(activeSegment(infusion).remaining),
      volumeInfusedMl: ml(infusion?.infused),
      deliveredMl: ml(delivered),
      bagMl: ml(line.primary?.remaining),
      secondaryBagMl: ml(line.secondary?.remaining),
      alarms: this.pump.alarms.filter((alarm) => alarm.slot === slot).map((alarm) => alarm.kind),
    };
  }

  get display() {
    const { draft, modules } = this.pump;
    if (!draft) return null;
    const { step, entry, prompt } = draft;
    const figures = draftFigures(draft, modules[draft.slot]);
    return { step, entry, prompt: prompt?.breach ?? null, ...figures };
  }

  get softKeys() {
    return [...pageKeys(this.pump), offeredFix(this.pump)?.key].filter(Boolean);
  }

  get tone() {
    return soundingPriority(this.pump.alarms);
  }

  logged(code) {
    return this.events.filter((event) => event.detail.code === code);
  }

  /** The pump seconds at which an alarm was raised, each time. */
  alarmTimes(kind) {
    return this.logged('alarmRaised')
      .filter((event) => event.detail.kind === kind)
      .map((event) => event.simTime / 1000);
  }
}

export function idle(careAreaId = 'ICU') {
  return new Bedside(newSession(careArea(careAreaId)));
}

export function running(program) {
  return idle(program.drug?.careAreaId).program(program);
}

export function playing(scenario) {
  const { state, events } = startScenario(scenario);
  return new Bedside(state, events);
}
