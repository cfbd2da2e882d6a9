import { produce } from 'immer';

import type { CareArea, Drug } from '@/services/clinical/drugSchema';
import { isSameConcentration, isSameDrug, type DrugLabel } from '@/services/clinical/label';

import { drugIdsInUse, drugUsersIn, entriesLabelled } from '../scenarioDrugs';
import type { Scenario } from '../scenarioShape';
import type { ScenarioDraft } from './scenarioDraft';

type DrugHolder = Pick<Scenario, 'careArea' | 'drugs'>;

/** A scenario's own copy of an entry stands in for the library's. */
function knownDrugs(copies: readonly Drug[], library: readonly Drug[]): Drug[] {
  const byId = new Map<string, Drug>();
  for (const drug of [...copies, ...library]) {
    if (!byId.has(drug.id)) byId.set(drug.id, drug);
  }
  return [...byId.values()];
}

/** The entries that can be picked in a scenario. */
export function drugChoices({ careArea, drugs }: DrugHolder, library: readonly Drug[]): Drug[] {
  return knownDrugs(drugs, library).filter((drug) => drug.careAreaId === careArea.id);
}

/** The entries in use, those that the scenario came with, and those that only an order names. */
export function drugCopiesFor(
  draft: ScenarioDraft,
  library: readonly Drug[],
  cameWith: readonly Drug[],
): Drug[] {
  const wanted = drugIdsInUse(draft);
  for (const drug of cameWith) {
    if (drug.careAreaId === draft.careArea.id) wanted.add(drug.id);
  }
  const copies = knownDrugs(draft.drugs, library).filter((drug) => wanted.has(drug.id));
  const orders = [...draft.initialState.orders, ...draft.steps.flatMap((step) => step.orders)];
  for (const { prescription } of orders) {
    if (!prescription || entriesLabelled(copies, prescription.drugName).length > 0) continue;
    copies.push(...entriesLabelled(drugChoices(draft, library), prescription.drugName));
  }
  return copies;
}

export function isSameLabel(a: DrugLabel, b: DrugLabel): boolean {
  return a.diluentMl === b.diluentMl && isSameDrug(a.name, b.name) && isSameConcentration(a, b);
}

/**
 * Each drug becomes the new area's entry with the same name, strength and dose unit. One with no
 * such entry stays as it is, to be refused where it is used.
 */
export function withCareArea(
  draft: ScenarioDraft,
  careArea: CareArea,
  library: readonly Drug[],
): ScenarioDraft {
  const known = knownDrugs(draft.drugs, library);
  const choices = drugChoices({ careArea, drugs: draft.drugs }, library);
  return produce(draft, (moved) => {
    moved.careArea = careArea;
    for (const user of drugUsersIn(moved)) {
      const old = known.find((drug) => drug.id === user.drugId);
      if (!old || old.careAreaId === careArea.id) continue;
      const twin = choices.find((drug) => drug.doseUnit === old.doseUnit && isSameLabel(drug, old));
      user.drugId = (twin ?? old).id;
    }
  });
}

/** The library's entries that now differ from a scenario's copies of them. */
export function changedEntries(copies: readonly Drug[], library: readonly Drug[]): Drug[] {
  // Both have been through one schema, so their keys are in the same order.
  const copied = new Map(copies.map((copy) => [copy.id, JSON.stringify(copy)]));
  return library.filter(
    (drug) => copied.has(drug.id) && copied.get(drug.id) !== JSON.stringify(drug),
  );
}
