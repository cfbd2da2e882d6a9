import type { Drug } from '@/services/clinical/drugSchema';
import { labelOf } from '@/services/clinical/label';
import type { Container } from '@/services/pump/line';
import type { Module, Segment } from '@/services/pump/module';
import { isReplaced } from '@/services/pump/orders';
import { batteryPct } from '@/services/pump/power';
import type { PumpState } from '@/services/pump/pumpState';
import { fromMl, toMl } from '@/services/pump/volume';

import { drugIdsInUse } from '../scenarioDrugs';
import type { ScenarioContainer, ScenarioModule, ScenarioProgram } from '../scenarioShape';
import { drugChoices, isSameLabel, withCareArea } from './drugCopies';
import type { ScenarioDraft } from './scenarioDraft';

const VOLUME_DECIMALS = 2;

function containerOf(container: Container, entries: Drug[]): ScenarioContainer {
  const { label, syringeSizeMl, remaining } = container;
  const drug = label && entries.find((entry) => isSameLabel(labelOf(entry), label));
  const sizeMl = syringeSizeMl ?? drug?.diluentMl ?? Infinity;
  const volumeMl = Math.min(toMl(remaining, VOLUME_DECIMALS), sizeMl);
  return { drugId: drug?.id ?? null, volumeMl, syringeSizeMl };
}

function programOf({ program, remaining }: Segment, module: Module): ScenarioProgram {
  const { drug, weightKg, basis, rateMlH, vtbiMl } = program;
  const doseValue = basis.field === 'dose' ? basis.dose : null;
  return {
    drugId: drug?.id ?? null,
    weightKg,
    rateMlH: doseValue === null ? rateMlH : null,
    doseValue,
    vtbiMl,
    infusedMl: toMl(fromMl(vtbiMl) - remaining, VOLUME_DECIMALS),
    syringeSizeMl: module.syringeSizeMl,
  };
}

function moduleOf(module: Module, entries: Drug[]): ScenarioModule {
  const { slot, type, attached, infusion, line } = module;
  // A container that nobody chose is left out, so that it follows the program again.
  const chosen = line.primary?.followsProgram ? null : line.primary;
  return {
    slot,
    type,
    attached,
    hanging: chosen && containerOf(chosen, entries),
    programmed: infusion && programOf(infusion.primary, module),
    secondary: line.secondary && {
      hanging: containerOf(line.secondary, entries),
      programmed: infusion?.secondary ? programOf(infusion.secondary, module) : null,
      clampOpen: line.secondaryClampOpen,
      raised: line.secondaryRaised,
    },
  };
}

/** The programs' own copies come first: their rates follow from those, not from the library's. */
function entriesAt(pump: PumpState, others: readonly Drug[]): Drug[] {
  const programmed = Object.values(pump.modules)
    .flatMap(({ infusion }) => [infusion?.primary, infusion?.secondary])
    .flatMap((segment) => segment?.program.drug ?? []);
  return drugChoices({ careArea: pump.careArea, drugs: programmed }, others);
}

/**
 * Fills the starting state from the live pump. Where the pump has no patient, the draft keeps its
 * own patient, handover, orders and spares. `library` is where the labels' entries are looked up.
 */
export function withStartFromPump(
  draft: ScenarioDraft,
  pump: PumpState,
  library: readonly Drug[],
  newId: () => string,
): ScenarioDraft {
  const { patient, handover, orders, spares, checkLineDelaySec } = pump.bedside;
  const entries = entriesAt(pump, [...draft.drugs, ...library]);
  const moved = withCareArea(draft, pump.careArea, library);
  const bedside = patient && {
    patient,
    handover,
    checkLineDelaySec,
    orders: orders
      .filter((order) => !isReplaced(order, orders))
      .map((order) => ({ ...order, id: newId() })),
    spares: spares.map((spare) => containerOf(spare, entries)),
  };
  const initialState: ScenarioDraft['initialState'] = {
    ...moved.initialState,
    ...bedside,
    modules: Object.values(pump.modules)
      .filter(({ attached, line }) => attached || line.primary)
      .map((module) => moduleOf(module, entries)),
    power: pump.power.pluggedIn ? 'mains' : 'battery',
    batteryPct: batteryPct(pump.power),
    outletDead: pump.power.outletDead,
  };
  const wanted = drugIdsInUse({ ...moved, initialState });
  for (const copy of draft.drugs) wanted.add(copy.id);
  return { ...moved, initialState, drugs: entries.filter((entry) => wanted.has(entry.id)) };
}
