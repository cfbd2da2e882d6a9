import { produce } from 'immer';

import { libraryDrug } from '@/__tests__/support/bedside';
import { SPAIN } from '@/__tests__/support/locales';
import { faultInWords } from '@/services/i18n/faultWords';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import { scenarioSchema } from '@/services/scenario/scenarioSchema';

const builtIns = builtInScenarios();

function issuesAfter(id, change) {
  const scenario = builtIns.find((each) => each.id === id);
  const changed = produce(scenario, (draft) => {
    change({ ...draft, ...draft.initialState, start: draft.initialState });
  });
  return scenarioSchema.safeParse(changed).error?.issues ?? [];
}

const set = Object.assign;
const A = 'initialState.modules.0';
const ORDER = 'initialState.orders.0.prescription';
const waitFor = (action, slot = 'A') => ({ waitFor: { action, slot } });
const bag = (drugId, volumeMl = null) => ({ drugId, volumeMl, syringeSizeMl: null });

const REFUSED = {
  'pressor-occlusion': [
    [
      'descending offsets, on both rows',
      ({ steps }) => set(steps[1], { offsetSec: 59 }),
      'steps.0.offsetSec laterThanStep',
      'steps.1.offsetSec earlierThanStep',
    ],
    [
      'a negative offset',
      ({ steps }) => set(steps[0], { offsetSec: -1 }),
      'steps.0.offsetSec outOfRange',
    ],
    ['a blank name', ({ name }) => set(name, { en: ' ', es: '' }), 'name required'],
    ['a name of 61 letters', ({ name }) => set(name, { en: 'x'.repeat(61) }), 'name.en tooLong'],
    ['51 steps', ({ steps }) => steps.unshift(...Array(48).fill(steps[0])), 'steps tooMany'],
    [
      'a step on an empty slot',
      ({ steps }) => set(steps[0], { moduleSlot: 'C' }),
      'steps.0.moduleSlot unknownSlot',
    ],
    [
      'an alarm with no module',
      ({ steps }) => set(steps[0], { moduleSlot: null }),
      'steps.0.moduleSlot needsModule',
    ],
    [
      'an alarm on a module that is not attached',
      ({ modules }) => set(modules[0], { attached: false }),
      'steps.0.moduleSlot notAttached',
    ],
    [
      'attaching a module twice',
      ({ steps }) => set(steps[1], { event: 'attach', moduleSlot: 'A' }),
      'steps.1.moduleSlot alreadyAttached',
    ],
    [
      'a place for air',
      ({ steps }) => set(steps[0], { event: 'air' }),
      'steps.0.site siteDoesNotFit',
    ],
    [
      'hanging nothing',
      ({ steps }) => set(steps[1], { event: 'hang', moduleSlot: 'A' }),
      'steps.1.container required',
    ],
    [
      'a step after the End',
      ({ steps }) => set(steps[1], { event: 'end' }),
      'steps.2.event afterEnd',
    ],
    [
      'two steps with one id',
      ({ steps }) => set(steps[1], { id: steps[0].id }),
      'steps.1.id duplicate',
    ],
    [
      'two modules in one slot',
      ({ modules }) => modules.push(modules[0]),
      'initialState.modules.1.slot duplicate',
    ],
    [
      'waiting for a bolus that no entry allows',
      ({ steps }) => set(steps[1], waitFor('bolusStarted', null)),
      'steps.1.waitFor noBolus',
    ],
    [
      'waiting for an override where each soft limit is also the hard one',
      ({ steps, drugs }) => {
        set(steps[1], waitFor('override'));
        set(drugs[0], { hardMin: 0.01, hardMax: 0.3 });
      },
      'steps.1.waitFor noSoftLimit',
    ],
    [
      'waiting for an override at a rate that the care area refuses',
      ({ steps, drugs, careArea }) => {
        set(steps[1], waitFor('override'));
        set(drugs[0], { softMin: null });
        set(careArea, { maxRateMlH: 90 });
      },
      'steps.1.waitFor noSoftLimit',
    ],
    [
      'a drug that it has no copy of',
      ({ spares }) => set(spares[0], { drugId: 'gone' }),
      'initialState.spares.0.drugId unknownDrug',
    ],
    [
      'a copy from another care area',
      ({ drugs }) => drugs.push(libraryDrug('NEO:dopamine')),
      'drugs.1.careAreaId otherCareArea',
    ],
    [
      'a program with no figure',
      ({ modules }) => set(modules[0].programmed, { rateMlH: null, doseValue: null }),
      `${A}.programmed.doseValue rateOrDose`,
    ],
    [
      'a program with both figures',
      ({ modules }) => set(modules[0].programmed, { rateMlH: 30, doseValue: 0.1 }),
      `${A}.programmed.doseValue rateOrDose`,
    ],
    [
      'a dose beyond a hard limit',
      ({ modules }) => set(modules[0].programmed, { rateMlH: null, doseValue: 1.01 }),
      `${A}.programmed.doseValue hardLimit`,
    ],
    [
      'a rate beyond a hard limit',
      ({ modules }) => set(modules[0].programmed, { rateMlH: 300.1, doseValue: null }),
      `${A}.programmed.rateMlH hardLimit`,
    ],
    [
      'a rate finer than the pump’s',
      ({ modules }) => set(modules[0].programmed, { rateMlH: 30.004, doseValue: null }),
      `${A}.programmed.rateMlH rateTooFine`,
    ],
    [
      'a dose too slow to deliver',
      ({ modules }) =>
        set(modules[0].programmed, { rateMlH: null, doseValue: 0.05, weightKg: 0.5 }),
      `${A}.programmed.doseValue rateOutOfRange`,
    ],
    [
      'doses by weight with no patient',
      ({ start }) => set(start, { patient: null }),
      `${ORDER}.unit orderNeedsPatient`,
      `${A}.programmed.weightKg needsWeight`,
    ],
    [
      'a weight of nothing, without computing with it',
      ({ patient }) => set(patient, { weightKg: 0 }),
      'initialState.patient.weightKg outOfRange',
    ],
    [
      'an infusion that is already complete',
      ({ modules }) => set(modules[0].programmed, { infusedMl: 230 }),
      `${A}.programmed.infusedMl infusedNotBelowVtbi`,
    ],
    [
      'more infused than the bag held',
      ({ modules }) => set(modules[0].programmed, { vtbiMl: 500, infusedMl: 251 }),
      `${A}.hanging.volumeMl infusedAboveLabel`,
    ],
    [
      'an overfull bag',
      ({ modules }) => set(modules[0].hanging, { volumeMl: 251 }),
      `${A}.hanging.volumeMl aboveContainer`,
    ],
    [
      'an unnamed fluid of unknown volume',
      ({ spares }) => spares.push(bag(null)),
      'initialState.spares.1.volumeMl required',
    ],
    [
      'a syringe on a pump module',
      ({ modules }) => set(modules[0].hanging, { syringeSizeMl: 50, volumeMl: 10 }),
      `${A}.hanging.syringeSizeMl needsBag`,
    ],
    [
      'an order in units of a drug in mg',
      ({ orders }) => set(orders[0].prescription, { unit: 'units/h' }),
      `${ORDER}.unit unitsDoNotConvert`,
    ],
    [
      'an order for an empty slot',
      ({ orders }) => set(orders[0].prescription, { slots: ['D'] }),
      `${ORDER}.slots unknownSlot`,
    ],
    [
      'a bolus order with no end',
      ({ orders }) => set(orders[0].prescription, { segment: 'bolus' }),
      `${ORDER}.segment bolusNeedsAmount`,
    ],
    [
      'a secondary on a pressor’s line',
      ({ modules }) =>
        set(modules[0], {
          secondary: { hanging: bag(null, 50), programmed: null, clampOpen: true, raised: true },
        }),
      `${A}.secondary secondaryOnDrug`,
    ],
  ],
  'syringe-near-end': [
    [
      'a VTBI above the syringe’s size',
      ({ modules }) => set(modules[0].programmed, { vtbiMl: 50.1 }),
      `${A}.programmed.vtbiMl aboveContainer`,
    ],
    [
      'a syringe program with no size',
      ({ modules }) => {
        set(modules[0], { hanging: null });
        set(modules[0].programmed, { syringeSizeMl: null });
      },
      `${A}.programmed.syringeSizeMl needsSyringe`,
    ],
    [
      'a rate above a syringe module’s',
      ({ modules }) => set(modules[0].programmed, { drugId: null, doseValue: null, rateMlH: 201 }),
      `${A}.programmed.rateMlH rateOutOfRange`,
    ],
    [
      'a secondary’s fault on a syringe',
      ({ steps }) => set(steps[0], { event: 'lowSecondary', moduleSlot: 'A' }),
      'steps.0.event secondaryOnSyringe',
    ],
    [
      'waiting on a module that is attached only afterwards',
      ({ steps, modules }) => {
        set(modules[1], { attached: false });
        set(steps[0], waitFor('started', 'B'));
        set(steps[1], { event: 'attach', moduleSlot: 'B' });
      },
      'steps.0.waitFor neverAttached',
    ],
  ],
  'antibiotic-piggyback': [
    [
      'a secondary with no primary',
      ({ modules }) => set(modules[0], { programmed: null }),
      `${A}.secondary.programmed secondaryNeedsPrimary`,
    ],
    [
      'a continuous entry as a secondary',
      ({ modules }) => set(modules[0].secondary.programmed, { drugId: 'MS:sodium-chloride' }),
      `${A}.secondary.programmed.drugId secondaryNotIntermittent`,
    ],
    [
      'a bag that runs in too fast',
      ({ modules }) => set(modules[0].secondary.programmed, { rateMlH: 301 }),
      `${A}.secondary.programmed.rateMlH hardLimit`,
    ],
    [
      'a dose for an entry that has none',
      ({ modules }) => set(modules[0].secondary.programmed, { doseValue: 30 }),
      `${A}.secondary.programmed.doseValue notDosed`,
    ],
    [
      'a patient too heavy for the care area',
      ({ patient }) => set(patient, { weightKg: 301 }),
      'initialState.patient.weightKg aboveAreaWeight',
    ],
  ],
  'heparin-nomogram': [
    [
      'a check on an empty slot',
      ({ checks }) => set(checks[0], { slot: 'B' }),
      'checks.0.slot unknownSlot',
    ],
    [
      'a VTBI range upside down',
      ({ checks }) => set(checks[0], { vtbiMinMl: 251 }),
      'checks.0.vtbiMaxMl minAboveMax',
    ],
    [
      'a volume range upside down',
      ({ checks }) => set(checks[2], { minMl: 61 }),
      'checks.2.maxMl minAboveMax',
    ],
    [
      'a deadline after a deleted step',
      ({ steps }) => steps.splice(1, 1),
      'checks.3.by.after unknownStep',
    ],
    [
      'a window that closes before it opens',
      ({ checks }) => set(checks[4].from, { plusSec: 3601 }),
      'checks.4.from.after windowReversed',
    ],
  ],
};

describe.each(Object.entries(REFUSED))('in %s', (id, cases) => {
  const named = cases.map(([what, change, ...expected]) => ({ what, change, expected }));

  test.each(named)('it refuses $what', ({ change, expected }) => {
    const issues = issuesAfter(id, change);
    expect(issues.map(({ path, message }) => `${path.join('.')} ${message}`)).toEqual(expected);
  });
});

test.each([
  ['equal offsets', ({ steps }) => set(steps[1], { offsetSec: 60 })],
  [
    'a lower offset from another trigger',
    ({ steps }) => set(steps[1], waitFor('titrated'), { offsetSec: 0 }),
  ],
  ['waiting for an override within reach', ({ steps }) => set(steps[1], waitFor('override'))],
  [
    'a start exactly at the hard limit',
    ({ modules }) => set(modules[0].programmed, { rateMlH: 300, doseValue: null }),
  ],
  ['a bag that is already dry', ({ modules }) => set(modules[0].hanging, { volumeMl: 0 })],
  [
    'an unsafe order, for the learner to question',
    ({ orders }) => set(orders[0].prescription, { dose: 10 }),
  ],
  [
    'waiting for a bolus from a spare',
    ({ steps, drugs, spares }) => {
      set(steps[1], waitFor('bolusStarted'));
      drugs.push(libraryDrug('ICU:heparin-by-weight'));
      spares.push(bag('ICU:heparin-by-weight'));
    },
  ],
])('it accepts %s', (_what, change) => {
  expect(issuesAfter('pressor-occlusion', change)).toEqual([]);
});

test('a fault is worded with its figures, in the user’s language and region', () => {
  const [issue] = issuesAfter('pressor-occlusion', ({ modules }) =>
    set(modules[0].programmed, { rateMlH: null, doseValue: 1.5 }),
  );
  expect(faultInWords(issue.params, SPAIN)).toMatch(
    /^1,5\smcg\/kg\/min supera el límite absoluto de 1\smcg\/kg\/min\.$/,
  );
});
