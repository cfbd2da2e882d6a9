import fc from 'fast-check';

import { hours, playing } from '@/__tests__/support/bedside';
import { judgeSetting, rateRange } from '@/services/pump/guardrails';
import { SLOTS } from '@/services/pump/slots';
import { fromMl } from '@/services/pump/volume';
import { readScenario, scenarioDraftSchema } from '@/services/scenario/authoring/scenarioDraft';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';
import { AWAITED_ACTIONS } from '@/services/scenario/learnerActions';
import { scenarioSchema } from '@/services/scenario/scenarioSchema';
import { STEP_EVENTS } from '@/services/scenario/scenarioShape';
import { stagePump } from '@/services/scenario/staging';

const builtIns = builtInScenarios();
const copyOf = (value) => JSON.parse(JSON.stringify(value));

const NUMBERS = [
  null,
  -1,
  0,
  1e-9,
  0.004,
  0.1,
  0.3,
  1,
  7.5,
  30,
  49.999999999,
  50,
  201,
  999,
  9999,
  1e9,
];

function fieldsOf(value) {
  if (value === null || typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [{ holder: value, key }, ...fieldsOf(value[key])]);
}

/** Each field may take a value that a field of its name has in some built-in, or an awkward one. */
function valuesByField() {
  const values = new Map();
  for (const { holder, key } of fieldsOf(builtIns)) {
    if (Array.isArray(holder) || key === 'en' || key === 'es') continue;
    values.set(key, (values.get(key) ?? new Set()).add(holder[key]));
    if (/(Ml|MlH|Kg|Sec|Pct|Min|Max|Value|Amount)$|^(dose|minutes)$/.test(key)) {
      NUMBERS.forEach((number) => values.get(key).add(number));
    }
  }
  values.set('event', new Set(STEP_EVENTS));
  values.set('container', values.get('hanging'));
  values.set('attached', new Set([true, false]));
  values.set('moduleSlot', new Set([null, ...SLOTS]));
  values.set('waitFor', new Set(AWAITED_ACTIONS.map((action) => ({ action, slot: 'A' }))));
  return new Map([...values].map(([key, set]) => [key, [...set]]));
}

const VALUES = valuesByField();
const PARTS = [
  (scenario) => scenario.initialState.modules,
  (scenario) => scenario.initialState,
  (scenario) => scenario.drugs,
  (scenario) => scenario.steps,
  (scenario) => scenario,
];

const anyIndex = fc.noBias(fc.nat());
const change = fc.record({ part: fc.nat(PARTS.length - 1), field: anyIndex, value: anyIndex });
const changedScenario = fc
  .tuple(fc.constantFrom(...builtIns), fc.array(change, { minLength: 1, maxLength: 4 }))
  .map(([builtIn, changes]) => {
    const scenario = copyOf(builtIn);
    for (const { part, field, value } of changes) {
      const fields = fieldsOf(PARTS[part](scenario)).filter(({ key }) => VALUES.has(key));
      const { holder, key } = fields[field % fields.length];
      holder[key] = copyOf(VALUES.get(key)[value % VALUES.get(key).length]);
    }
    return scenario;
  });

function expectSafeStart({ modules, careArea, bedside }) {
  const containers = [...bedside.spares];
  for (const { infusion, line, type, syringeSizeMl } of Object.values(modules)) {
    containers.push(line.primary, line.secondary);
    for (const { program, remaining } of [infusion?.primary, infusion?.secondary].filter(Boolean)) {
      expect(judgeSetting(program, rateRange(type, careArea)).refusal).toBeUndefined();
      expect(program.weightKg ?? 0).toBeLessThanOrEqual(careArea.maxWeightKg);
      expect(program.vtbiMl).toBeLessThanOrEqual(type === 'syringe' ? syringeSizeMl : 9999);
      expect(remaining).toBeGreaterThan(0);
    }
  }
  for (const { full, remaining, syringeSizeMl } of containers.filter(Boolean)) {
    expect(remaining).toBeGreaterThanOrEqual(0);
    expect(full).toBeGreaterThanOrEqual(Math.max(remaining, 1));
    if (syringeSizeMl) expect(full).toBeLessThanOrEqual(fromMl(syringeSizeMl));
  }
}

test('whatever passes starts within every limit and range, and runs to its end', () => {
  const seen = { accepted: 0, refused: 0 };
  const property = fc.property(changedScenario, (candidate) => {
    const { data: scenario } = scenarioSchema.safeParse(candidate);
    seen[scenario ? 'accepted' : 'refused'] += 1;
    if (!scenario) return;
    expectSafeStart(stagePump(scenario));
    const bedside = playing(scenario).wait(hours(1));
    scenario.steps.forEach(() => bedside.send({ type: 'nextStep' }));
    expect(bedside.logged('stepApplied')).toHaveLength(scenario.steps.length);
  });
  fc.assert(property, { numRuns: 600 });
  expect(Math.min(seen.accepted, seen.refused)).toBeGreaterThan(100);
});

test('the editor saves only what the schema accepts, and refuses the rest with a reason', () => {
  const property = fc.property(changedScenario, (candidate) => {
    fc.pre(scenarioDraftSchema.safeParse(candidate).success);
    const { scenario, faults } = readScenario(candidate, []);
    expect(scenario ? scenarioSchema.safeParse(scenario).success : faults.length > 0).toBe(true);
  });
  fc.assert(property, { numRuns: 300 });
});

test('JSON that is no scenario at all is refused without an exception', () => {
  fc.assert(fc.property(fc.jsonValue(), (json) => !scenarioSchema.safeParse(json).success));
});
