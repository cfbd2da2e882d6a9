import { builtInScenarios } from '@/services/scenario/builtInScenarios';

import { idle, libraryDrug, minutes, playing } from './bedside';

const icu = (key) => libraryDrug(`ICU:${key}`);

export function inScenario(id) {
  return playing(builtInScenarios().find((scenario) => scenario.id === id));
}

export function onNorepinephrine() {
  return idle().program({ drug: icu('norepinephrine-4mg'), weightKg: 80, dose: 0.1 });
}

export function onSaline() {
  return idle().program({ drug: icu('sodium-chloride'), rate: 125, vtbi: 1000 });
}

/** Three bags and a syringe, an hour and a half in. */
export function fourChannels() {
  return onSaline()
    .attach('B')
    .attach('C')
    .attach('D', 'syringe')
    .program({ slot: 'B', drug: icu('norepinephrine-4mg'), weightKg: 80, dose: 0.1 })
    .program({ slot: 'C', drug: icu('heparin-by-weight'), weightKg: 80, dose: 18 })
    .program({
      slot: 'D',
      syringeSizeMl: 50,
      drug: icu('dexmedetomidine'),
      weightKg: 80,
      dose: 0.5,
      vtbi: 48,
    })
    .wait(minutes(90));
}

function withSecondary(bedside) {
  bedside.select('A').soft('secondary').choose(icu('vancomycin'));
  return bedside.enter().enter(120).confirmAndStart().accepted();
}

/** Four bags flowing at 60x, with a secondary, a bolus and a high alarm. It lasts 20 real minutes. */
export function underFullLoad() {
  const bedside = onSaline().attach('B').attach('C').attach('D');
  bedside.program({
    slot: 'B',
    drug: icu('norepinephrine-4mg'),
    weightKg: 80,
    dose: 0.1,
    vtbi: 700,
  });
  bedside.program({ slot: 'C', drug: icu('heparin-by-weight'), weightKg: 80, dose: 18 });
  bedside.program({ slot: 'D', rate: 100 }).inject('D', 'complete');
  bedside.select('A').soft('secondary').choose(null).enter(20).enter(500).confirmAndStart();
  bedside.accepted().select('C').soft('bolus').enter(80).enter(1200).confirmAndStart();
  return bedside.accepted().speed(60);
}

/** The Pump screen at its fullest, a page of the display at a time. */
export const SCENES = {
  idle: () => idle(),
  loading: () => idle().attach('B', 'syringe').door('A'),
  drugList: () => idle().load('A'),
  syringeSizes: () => fourChannels().press('channelOff').load('D').inject('C', 'air'),
  running: () => onNorepinephrine().wait(minutes(84)),
  titrating: () => fourChannels().inject('C', 'air').select('B').type('0.15'),
  softLimit: () => fourChannels().inject('C', 'doorOpen').select('B').enter('0.5'),
  review: () => fourChannels().inject('A', 'nearEnd').select('D').enter('1.45').soft('yes').enter(),
  mistyped: () => fourChannels().inject('A', 'complete').select('C').type('12345678.9.0'),
  bolus: () => withSecondary(fourChannels()).inject('B', 'air').select('C').soft('bolus').type(60),
  bolusRunning: () =>
    idle()
      .program({ drug: icu('heparin-by-weight'), weightKg: 75, dose: 18 })
      .soft('bolus')
      .enter(80)
      .enter()
      .confirmAndStart()
      .inject(null, 'lowBattery'),
  overview: () =>
    withSecondary(fourChannels())
      .select('C')
      .soft('hold')
      .enter(90)
      .wait(minutes(20))
      .inject('B', 'occlusionDown', 'shutClamp')
      .inject(null, 'lowBattery')
      .press('silence'),
  detached: () =>
    fourChannels().inject('B', 'moduleDetached').select('C').press('pause').select('C'),
  volumes: () => fourChannels().inject('D', 'syringeEmpty').soft('volumeInfused'),
  obstetrics: () =>
    inScenario('magnesium-and-oxytocin').load('D').choose(libraryDrug('OB:oxytocin-induction')),
  spares: () => inScenario('septic-shock'),
};
