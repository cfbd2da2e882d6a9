import { drugIdsInUse } from '../scenarioDrugs';
import type { Scenario } from '../scenarioShape';
import { checkFaults } from './checkFaults';
import { faultIf, under, within, type Fault, type Path } from './fault';
import { contentFaults, moduleFaults } from './moduleFaults';
import { orderFaults } from './orderFaults';
import { weightFaults } from './programFaults';
import { offsetFaults, stepFaults } from './stepFaults';

interface Listed<Item> {
  item: Item;
  index: number;
  path: Path;
}

function listed<Item>(items: readonly Item[], ...path: Path): Listed<Item>[] {
  return items.map((item, index) => ({ item, index, path: [...path, index] }));
}

function repeats<Item>(list: Listed<Item>[], field: keyof Item): Fault[] {
  const seen = new Set<unknown>();
  return list.flatMap(({ item, path }) => {
    const isRepeat = seen.has(item[field]);
    seen.add(item[field]);
    return under(path, faultIf(isRepeat, field, 'duplicate'));
  });
}

/**
 * The rules that span fields. A part with a fault in `known` holds a value that cannot be computed
 * with, so it is passed over, and the rest is still judged.
 */
export function scenarioFaults(scenario: Scenario, known: readonly Fault[] = []): Fault[] {
  const { initialState, careArea, drugs } = scenario;
  const { patient } = initialState;
  const isSound = (...path: Path): boolean => within(known, path).length === 0;
  const judge = <Item>(list: Listed<Item>[], rule: (item: Item, at: number) => Fault[]): Fault[] =>
    list
      .filter(({ path }) => isSound(...path))
      .flatMap(({ item, index, path }) => under(path, rule(item, index)));

  const modules = listed(initialState.modules, 'initialState', 'modules');
  const spares = listed(initialState.spares, 'initialState', 'spares');
  const steps = listed(scenario.steps, 'steps');
  const checks = listed(scenario.checks, 'checks');
  const orders = [
    ...listed(initialState.orders, 'initialState', 'orders'),
    ...steps.flatMap(({ item, path }) => listed(item.orders, ...path, 'orders')),
  ];
  const timed = [...scenario.steps.entries()].filter(([at]) => isSound('steps', at, 'offsetSec'));
  // An entry that is in use is marked where it is used.
  const inUse = drugIdsInUse(scenario);
  const unused = listed(drugs, 'drugs').filter(({ item }) => !inUse.has(item.id));
  const setting = { drugs, modules: initialState.modules, hasPatient: patient !== null };

  const whateverTheWeight = [
    ...repeats(listed(drugs, 'drugs'), 'id'),
    ...repeats(modules, 'slot'),
    ...repeats(orders, 'id'),
    ...repeats(steps, 'id'),
    ...repeats(checks, 'id'),
    ...judge(unused, (drug) =>
      faultIf(drug.careAreaId !== careArea.id, 'careAreaId', 'otherCareArea'),
    ),
    ...judge(orders, (order) => orderFaults(order, setting)),
    ...judge(spares, (spare) => contentFaults(scenario, spare)),
    ...under(['steps'], offsetFaults(timed)),
  ];
  if (!isSound('initialState', 'patient', 'weightKg')) return whateverTheWeight;
  return [
    ...whateverTheWeight,
    ...under(['initialState', 'patient'], weightFaults(scenario, patient?.weightKg ?? null)),
    ...judge(modules, (module) => moduleFaults(scenario, module)),
    ...judge(steps, (step, index) => stepFaults(scenario, step, index)),
    ...judge(checks, (check) => checkFaults(scenario, check)),
  ];
}
