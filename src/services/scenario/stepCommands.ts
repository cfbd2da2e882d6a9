import { INJECTABLE_ALARMS } from '@/services/pump/alarmPolicy';
import { SILENT_FAULTS, type InstructorCommand } from '@/services/pump/commands';
import { hasText } from '@/utils/bilingual';

import type { Scenario, ScenarioStep } from './scenarioShape';
import { stageContainer } from './staging';

function eventCommand(scenario: Scenario, step: ScenarioStep): InstructorCommand | null {
  const { event, moduleSlot: slot, site, container } = step;
  const kind = INJECTABLE_ALARMS.find((each) => each === event);
  if (kind) return { type: 'injectAlarm', slot, kind, site };
  const fault = SILENT_FAULTS.find((each) => each === event);
  if (fault) return { type: 'setFault', slot, fault };

  const module = scenario.initialState.modules.find((each) => each.slot === slot);
  if (!slot || !module) return null;
  if (event === 'attach') return { type: 'attach', slot, moduleType: module.type };
  if (event === 'detach') return { type: 'detach', slot };
  if (!container || (event !== 'hang' && event !== 'hangSecondary')) return null;
  const hook = event === 'hang' ? 'primary' : 'secondary';
  return { type: 'hang', slot, hook, container: stageContainer(scenario, container) };
}

/** A step does only what the instructor can do live, through the same commands. */
export function stepCommands(scenario: Scenario, step: ScenarioStep): InstructorCommand[] {
  const { power, batteryPct, clockSpeed, learnerCue } = step;
  const commands: InstructorCommand[] = [];
  if (batteryPct !== null) commands.push({ type: 'setBattery', batteryPct });
  if (power !== 'unchanged') commands.push({ type: 'setPower', source: power });
  const event = eventCommand(scenario, step);
  if (event) commands.push(event);
  for (const order of step.orders) commands.push({ type: 'giveOrder', order });
  if (hasText(learnerCue)) commands.push({ type: 'showCue', text: learnerCue });
  const speed = step.event === 'end' ? 1 : clockSpeed;
  if (speed !== 'unchanged') commands.push({ type: 'setSpeed', speed });
  return commands;
}
