import { containerInWords, orderInWords } from '@/services/i18n/clinicalWords';
import { formatter } from '@/services/i18n/format';
import type { Locale } from '@/services/i18n/locale';
import { actionMessages } from '@/services/i18n/messages/actions';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { runnerMessages } from '@/services/i18n/messages/runner';
import { translator } from '@/services/i18n/translator';
import { MS_PER_SECOND, type ClockSpeed } from '@/services/pump/clock';
import type { InstructorCommand } from '@/services/pump/commands';
import type { Slot } from '@/services/pump/slots';
import { msUntilNextStep, type ScenarioRun } from '@/services/scenario/runner';
import type { Scenario, ScenarioStep } from '@/services/scenario/scenarioShape';
import { stepCommands } from '@/services/scenario/stepCommands';

function onSlot(event: string, slot: Slot | null, locale: Locale): string {
  return slot ? translator(runnerMessages, locale)('onSlot', { event, slot }) : event;
}

function commandInWords(command: InstructorCommand, locale: Locale): string | null {
  const t = translator(runnerMessages, locale);
  const term = translator(clinicalMessages, locale);
  switch (command.type) {
    case 'injectAlarm': {
      const alarm = onSlot(term(`alarm.${command.kind}`), command.slot, locale);
      return command.site ? `${alarm} (${term(`fault.${command.site}`)})` : alarm;
    }
    case 'setFault':
      return onSlot(term(`fault.${command.fault}`), command.slot, locale);
    case 'attach':
    case 'detach':
      return t(`does.${command.type}`, { slot: command.slot });
    case 'hang': {
      const container = containerInWords(command.container, locale);
      return t('does.hang', { container, slot: command.slot });
    }
    case 'setPower':
      return t(`does.${command.source}`);
    case 'setBattery':
      return t('does.level', { level: command.batteryPct });
    case 'setSpeed':
      return t('does.speed', { speed: command.speed });
    case 'giveOrder':
      return t('does.order', { order: orderInWords(command.order, locale) });
    case 'showCue':
      return t('does.cue', { text: formatter(locale).text(command.text) });
    case 'clearCause':
      return null;
  }
}

function scriptedSpeedBefore({ steps }: Scenario, step: ScenarioStep): ClockSpeed {
  const speeds = steps.slice(0, steps.indexOf(step)).map((earlier) => earlier.clockSpeed);
  return speeds.filter((speed) => speed !== 'unchanged').at(-1) ?? 1;
}

/** What a step does to the pump: `Downstream occlusion on A (Kink) · Clock 10x`. Empty for a cue alone. */
export function stepInWords(scenario: Scenario, step: ScenarioStep, locale: Locale): string {
  const t = translator(runnerMessages, locale);
  const speedBefore = scriptedSpeedBefore(scenario, step);
  const changes = stepCommands(scenario, step)
    .filter((command) => command.type !== 'setSpeed' || command.speed !== speedBefore)
    .map((command) => commandInWords(command, locale));
  if (step.event === 'end') changes.push(t('does.end'));
  return changes.join(' · ');
}

/** `infusion started on B` */
export function awaitedInWords(
  { action, slot }: NonNullable<ScenarioStep['waitFor']>,
  locale: Locale,
): string {
  return onSlot(translator(actionMessages, locale)(action), slot, locale);
}

/** When the next step comes: its countdown, or what it waits for. */
export function dueInWords(run: ScenarioRun, step: ScenarioStep, locale: Locale): string {
  const t = translator(runnerMessages, locale);
  const format = formatter(locale);
  if (run.status === 'held') return t('dueOnNext');
  const ms = msUntilNextStep(run);
  if (Number.isFinite(ms) || !step.waitFor) {
    return t('dueIn', { time: format.clock(Math.ceil(ms / MS_PER_SECOND)) });
  }
  const action = awaitedInWords(step.waitFor, locale);
  if (step.offsetSec === 0) return t('waitsFor', { action });
  return t('waitsForThen', { action, time: format.duration(step.offsetSec) });
}
