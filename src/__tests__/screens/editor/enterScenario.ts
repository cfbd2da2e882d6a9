import { formatter } from '@/services/i18n/format';
import { actionMessages } from '@/services/i18n/messages/actions';
import { checkMessages } from '@/services/i18n/messages/checks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';
import { STANDARD_CHECKS } from '@/services/scenario/authoring/checkDraft';
import { scenarioDrug } from '@/services/scenario/staging';

import { US } from '../../support/locales';
import { form } from './editorDriver';

const format = formatter(US);
const term = clinicalMessages.en;
const actions = actionMessages.en;

const entryName = (scenario, drugId) => format.drug(scenarioDrug(scenario, drugId));
const triggerName = ({ action, slot }) => `${slot ?? 'Any channel'}: ${actions[action]}`;
const eventName = (event) =>
  editorStepMessages.en[`event.${event}`] ?? term[`alarm.${event}`] ?? term[`fault.${event}`];

function enterContainer(part, { drugId, syringeSizeMl, volumeMl }, scenario) {
  part.pick('Drug', entryName(scenario, drugId));
  if (syringeSizeMl) part.pick('Container', `${syringeSizeMl} mL syringe`);
  part.fill({ 'Volume left (mL)': volumeMl });
}

function enterProgram(part, program, scenario) {
  const { drugId, syringeSizeMl } = program;
  part.pick('Library entry', entryName(scenario, drugId));
  if (syringeSizeMl) part.pick('Size confirmed on the pump', `${syringeSizeMl} mL syringe`);
  part.fill({
    'Programmed weight (kg)': program.weightKg,
    [`Dose (${scenarioDrug(scenario, drugId).doseUnit})`]: program.doseValue,
    'Rate (mL/h)': program.rateMlH,
    'VTBI (mL)': program.vtbiMl,
    'Already infused (mL)': program.infusedMl,
  });
}

function enterSecondary(module, secondary, scenario) {
  const part = module.add('Hang a secondary', 'Secondary bag');
  enterContainer(part, secondary.hanging, scenario);
  part.tick('Its clamp is open', secondary.clampOpen);
  part.tick('It hangs above the primary', secondary.raised);
  const program = part.add('Add a running secondary', 'Secondary program');
  enterProgram(program, secondary.programmed, scenario);
}

function enterModule({ slot, type, hanging, programmed, secondary }, scenario) {
  const part =
    slot === 'A' ? form.group('Module A') : form.add(`Add module ${slot}`, `Module ${slot}`);
  part.press(term[`moduleType.${type}`]);
  if (hanging)
    enterContainer(part.add(/^(Hang a bag|Load a syringe)$/, 'What hangs'), hanging, scenario);
  if (programmed)
    enterProgram(part.add('Add a running infusion', 'What is programmed'), programmed, scenario);
  if (secondary) enterSecondary(part, secondary, scenario);
}

function tickChannels(part, slots, scenario) {
  for (const { slot } of scenario.initialState.modules) part.tick(slot, slots.includes(slot));
}

function enterOrders(holder, orders, scenario) {
  orders.forEach(({ prescription, text, figuresHidden }, index) => {
    const part = holder.add('Add order', `Order ${index + 1}`);
    part.write('Instruction', text);
    if (!prescription) return;
    const { kind, drugName, unit, dose, minutes = null, segment, slots } = prescription;
    part.pick('Drug', drugName.en);
    part.pick('Unit', kind === 'timed' ? `${unit} over a time` : unit);
    part.pick('Given as', term[`segment.${segment}`]);
    part.fill({ Dose: dose, 'Over (min)': minutes });
    part.tick(/^Keep the figures off/, figuresHidden);
    tickChannels(part, slots, scenario);
  });
}

function enterStart(scenario) {
  const { patient, handover, modules, orders, spares } = scenario.initialState;
  form.press('Patient and handover');
  const wristband = form.add('Add patient', 'Patient');
  wristband.write('Name on the wristband', patient.name);
  wristband.write('Age and sex', patient.details);
  wristband.type('True weight (kg)', patient.weightKg);
  wristband.press(patient.weightUnit);
  form.write('Handover', handover);
  form.press('Patient and handover');
  modules.forEach((module) => enterModule(module, scenario));
  form.press('Orders');
  enterOrders(form, orders, scenario);
  form.press('Orders');
  form.press('Spares');
  spares.forEach((spare, index) =>
    enterContainer(form.add('Add spare', `Spare ${index + 1}`), spare, scenario),
  );
}

function enterStep(part, step, scenario) {
  const { waitFor, moduleSlot, power, clockSpeed, site } = step;
  part.pick('Trigger', waitFor ? triggerName(waitFor) : 'Start');
  part.pick('Event', eventName(step.event));
  if (moduleSlot) part.pick('Module', moduleSlot);
  if (power !== 'unchanged') part.pick('Power', term[`power.${power}`]);
  if (clockSpeed !== 'unchanged') part.pick('Clock speed', `${clockSpeed}x`);
  part.press(/^Details of step/);
  if (site) part.pick('Place of the occlusion', term[`fault.${site}`]);
  part.fill({ 'Time offset': format.clock(step.offsetSec), 'Battery level (%)': step.batteryPct });
  part.write('Cue that you speak', step.cue);
  part.write('Cue shown to the learner', step.learnerCue);
  enterOrders(part, step.orders, scenario);
  part.press(/^Details of step/);
}

function enterMoment(part, label, moment, { steps }) {
  if (!moment || moment.after === 'end') return;
  const position = steps.findIndex(({ id }) => id === moment.stepId) + 1;
  const anchors = { start: 'the start', step: `step ${position}`, action: triggerName(moment) };
  part.pick(label, anchors[moment.after]);
  part.type(`${label}, time`, moment.plusSec);
}

function enterCheck(part, check, scenario) {
  const { kind, slot, slots, action, event, alarm, drugId, syringeSizeMl, text } = check;
  const segment = check.segment ?? check.source;
  if (kind === 'set') part.press('More conditions');
  if (slot) part.pick('Channel', slot);
  if (slots) tickChannels(part, slots, scenario);
  if (segment) part.pick('Part of the infusion', segment);
  if (action) part.pick('Action', actions[action]);
  if (event) part.pick('Event', actions[event]);
  if (alarm) part.pick('Alarm', term[`alarm.${alarm}`]);
  if (drugId) part.pick('Library entry', entryName(scenario, drugId));
  if (syringeSizeMl) part.pick('Size confirmed on the pump', `${syringeSizeMl} mL syringe`);
  if (text) part.write('What to watch for', text);
  check.actions?.forEach((each, index) => part.pick(`Action ${index + 1}`, actions[each]));
  part.fill({
    'Rate (mL/h)': check.rateMlH,
    Dose: check.doseValue,
    'Weight (kg)': check.weightKg,
    'VTBI at least (mL)': check.vtbiMinMl,
    'VTBI at most (mL)': check.vtbiMaxMl,
    Times: check.times,
    'Longest time': check.maxSec,
    'Least volume (mL)': check.minMl,
    'Most volume (mL)': check.maxMl,
  });
  enterMoment(part, kind === 'set' ? 'Not before' : 'Counted from', check.from, scenario);
  enterMoment(part, 'Deadline', check.by, scenario);
}

function enterDebrief(scenario) {
  form.press('Checks');
  STANDARD_CHECKS.forEach(() => form.press('Delete Check 1'));
  scenario.checks.forEach((check, index) => {
    const { kind } = check;
    form.press('Add check');
    form.choose(kind === 'setAsOrdered' ? 'Set as ordered' : checkMessages.en[`kind.${kind}`]);
    enterCheck(form.group(`Check ${index + 1}`), check, scenario);
  });
  form.press('Checks');
  form.press('Questions and key point');
  scenario.questions.forEach((question, index) => {
    form.press('Add question');
    form.write(`Question ${index + 1}`, question);
  });
  form.write('Key point', scenario.keyPoint);
}

/** Enters a whole scenario into a new, empty form, through its controls alone. */
export function enterScenario(scenario) {
  form.write('Name', scenario.name);
  form.write('Objective', scenario.objective);
  form.pick('Care area', scenario.careArea.name.en);
  form.pick('Level', scenarioListMessages.en[`level.${scenario.level}`]);
  form.type('Length (min)', scenario.lengthMin);
  enterStart(scenario);
  scenario.steps.forEach((step, index) =>
    enterStep(form.add('Add step', `Step ${index + 1}`), step, scenario),
  );
  enterDebrief(scenario);
}
