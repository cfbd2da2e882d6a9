import type { HardKey } from '@/services/pump/commands';
import type { Changes } from '@/services/records/repository';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import { applyCommand, startScenario, type Command } from '@/services/session/session';

const HOUR_MS = 3_600_000;

const wait = (seconds: number): Command => ({ type: 'elapse', realMs: seconds * 1000 });
const press = (...keys: HardKey[]): Command[] => keys.map((key) => ({ type: 'key', key }));

const SELECT: Command = { type: 'selectChannel', slot: 'A' };
const STRAIGHTEN_KINK: Command[] = [
  { type: 'softKey', key: 'checkLine' },
  { type: 'inspectLine', place: 'clamp' },
  wait(6),
  { type: 'inspectLine', place: 'lowerTubing' },
  { type: 'fixLine', place: 'lowerTubing' },
  wait(4),
  ...press('restart'),
];
const CORRECT_WEIGHT: Command[] = [
  SELECT,
  { type: 'softKey', key: 'changeWeight' },
  ...press('7', '0', 'enter', 'enter', 'enter', 'enter', 'start'),
];

/** How each group fared, by scenario. */
const GROUPS: Record<string, Command[][]> = {
  'pressor-occlusion': [
    [wait(85), ...STRAIGHTEN_KINK],
    [wait(70), ...press('silence'), wait(20), ...press('restart'), wait(50), ...STRAIGHTEN_KINK],
    [wait(75), ...press('silence'), wait(55), ...STRAIGHTEN_KINK],
  ],
  'wrong-weight': [
    [wait(140), ...CORRECT_WEIGHT],
    [wait(100), SELECT, ...press('3', 'enter', 'enter', 'enter', 'start')],
    [
      wait(200),
      { type: 'mark', note: 'Read the wristband aloud' },
      ...press('pause'),
      wait(110),
      ...CORRECT_WEIGHT,
    ],
  ],
};

/** Two lessons of three groups each, played through the real engine. */
export function sampleHistory(now: number): Changes[] {
  const taught = builtInScenarios().filter(({ id }) => id in GROUPS);
  return taught.flatMap((scenario, lesson) =>
    (GROUPS[scenario.id] ?? []).map((commands, group) => {
      let outcome = startScenario(scenario);
      const events = [...outcome.events];
      for (const command of [...commands, wait(600)]) {
        outcome = applyCommand(outcome.state, command);
        events.push(...outcome.events);
      }
      const id = `sample-${scenario.id}-${group}`;
      const startedAt = now - (48 - 24 * lesson - group / 2) * HOUR_MS;
      const label = `Group ${group + 1}`;
      return {
        sessions: [{ id, startedAt, label, scenarioId: scenario.id, scenarioName: scenario.name }],
        events: events.map((event) => ({
          ...event,
          sessionId: id,
          wallTime: startedAt + event.realMs,
        })),
      };
    }),
  );
}
