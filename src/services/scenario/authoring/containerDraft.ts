import type { Drug } from '@/services/clinical/drugSchema';
import type { Container } from '@/services/pump/line';
import type { ModuleType, SyringeSize } from '@/services/pump/slots';
import type { Unfinished } from '@/utils/unfinished';

import { containerSchema, type ScenarioContainer } from '../scenarioShape';
import { scenarioDrug, stageContainer } from '../staging';
import { volumeFaults } from '../validation/containerFaults';
import { fieldFaults, type Fault } from '../validation/fault';

export type ContainerDraft = Unfinished<ScenarioContainer>;

export function usualSyringeSize(type: ModuleType): SyringeSize | null {
  return type === 'syringe' ? 50 : null;
}

/** A full bag or syringe, whichever fits the module. */
export function newContainerDraft(type: ModuleType, drugId: string | null = null): ContainerDraft {
  return { drugId, volumeMl: null, syringeSizeMl: usualSyringeSize(type) };
}

/** The same contents, in what fits the module. */
export function fittedTo(container: ContainerDraft, type: ModuleType): ContainerDraft {
  const usual = usualSyringeSize(type);
  return { ...container, syringeSizeMl: usual && (container.syringeSizeMl ?? usual) };
}

/** The container ready to hang, or null and what is wrong with it. */
export function readContainer(
  draft: ContainerDraft,
  drugs: Drug[],
): { container: Container | null; faults: Fault[] } {
  const { data, error } = containerSchema.safeParse(draft);
  if (!data) return { container: null, faults: fieldFaults(error) };
  const faults = volumeFaults(data, scenarioDrug({ drugs }, data.drugId));
  return { container: faults.length === 0 ? stageContainer({ drugs }, data) : null, faults };
}
