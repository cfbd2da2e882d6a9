import { containerInWords, orderInWords, programInWords } from '@/services/i18n/clinicalWords';
import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';
import { translator } from '@/services/i18n/translator';
import type { PumpState } from '@/services/pump/pumpState';
import type { Slot } from '@/services/pump/slots';
import { describeCheck } from '@/services/reports/checkWords';
import type { Scenario } from '@/services/scenario/scenarioShape';
import { stagePump } from '@/services/scenario/staging';
import { joinFacts } from '@/utils/joinFacts';

import { hiddenFaultsInWords } from './hiddenFaultWords';
import { awaitedInWords, stepInWords } from './stepWords';

type InitialState = Scenario['initialState'];

export interface ScriptPart {
  title: string;
  lines: string[];
  /** What the scenario plants for the learner to find. */
  faults?: string[];
}

function part(title: string, lines: (string | false | null | undefined)[]): ScriptPart {
  return { title, lines: lines.flatMap((line) => line || []) };
}

const hasLines = ({ lines }: ScriptPart): boolean => lines.length > 0;

function patientPart({ patient }: InitialState, locale: Locale): ScriptPart {
  const title = translator(editorStartMessages, locale)('patient');
  if (!patient) return part(title, []);
  const { text, quantity } = formatter(locale);
  const wristband = [text(patient.name), text(patient.details), quantity(patient.weightKg, 'kg')];
  return part(title, [joinFacts(wristband)]);
}

function modulePart(pump: PumpState, slot: Slot, locale: Locale): ScriptPart {
  const t = translator(scenarioListMessages, locale);
  const term = translator(clinicalMessages, locale);
  const { type, attached, line, infusion } = pump.modules[slot];
  const lines = [
    !attached && t('notAttached'),
    line.primary && t('hanging', { what: containerInWords(line.primary, locale) }),
    infusion
      ? t('programmed', { what: programInWords(infusion.primary.program, locale) })
      : t('notProgrammed'),
    line.secondary && t('secondaryHanging', { what: containerInWords(line.secondary, locale) }),
    infusion?.secondary &&
      t('programmed', { what: programInWords(infusion.secondary.program, locale) }),
  ];
  const title = `${term('channel', { slot })} · ${term(`moduleType.${type}`)}`;
  return { ...part(title, lines), faults: hiddenFaultsInWords(pump, slot, locale) };
}

function powerPart({ power, batteryPct, outletDead }: InitialState, locale: Locale): ScriptPart {
  const start = translator(editorStartMessages, locale);
  const term = translator(clinicalMessages, locale);
  const supply = `${term(`power.${power}`)} · ${start('batteryAt', { level: batteryPct })}`;
  return {
    ...part(start('power'), [supply]),
    faults: outletDead ? [term('fault.deadOutlet')] : [],
  };
}

/** What the learner finds at the bedside. */
export function startScript(scenario: Scenario, locale: Locale): ScriptPart[] {
  const start = translator(editorStartMessages, locale);
  const { initialState } = scenario;
  const pump = stagePump(scenario);
  const orders = initialState.orders.map((order) => orderInWords(order, locale));
  const spares = pump.bedside.spares.map((spare) => containerInWords(spare, locale));
  return [
    patientPart(initialState, locale),
    part(start('handover'), [formatter(locale).text(initialState.handover)]),
    part(start('orders'), orders),
    ...initialState.modules.map(({ slot }) => modulePart(pump, slot, locale)),
    part(start('spares'), spares),
    powerPart(initialState, locale),
  ].filter(hasLines);
}

export function stepsScript(scenario: Scenario, locale: Locale): ScriptPart[] {
  const t = translator(scenarioListMessages, locale);
  const format = formatter(locale);
  return scenario.steps.map((step, index) => {
    const when = { position: index + 1, time: format.clock(step.offsetSec) };
    const title = step.waitFor
      ? t('stepAfter', { ...when, action: awaitedInWords(step.waitFor, locale) })
      : t('stepAt', when);
    return part(title, [format.text(step.cue), stepInWords(scenario, step, locale)]);
  });
}

export function checksScript(scenario: Scenario, locale: Locale): ScriptPart[] {
  const t = translator(scenarioListMessages, locale);
  const worded = (observed: boolean): string[] =>
    scenario.checks
      .filter(({ kind }) => (kind === 'observed') === observed)
      .map((check) => describeCheck(check, scenario, locale));
  return [part(t('automatic'), worded(false)), part(t('observed'), worded(true))].filter(hasLines);
}
