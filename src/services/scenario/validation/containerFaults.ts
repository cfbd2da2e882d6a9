import type { Drug } from '@/services/clinical/drugSchema';
import { fits } from '@/services/pump/containers';
import type { Hook, ModuleType } from '@/services/pump/slots';
import { fromMl } from '@/services/pump/volume';

import type { ScenarioContainer } from '../scenarioShape';
import { faultAt, faultIf, type Fault } from './fault';

export function fitFaults(
  container: Pick<ScenarioContainer, 'syringeSizeMl'>,
  type: ModuleType,
  hook: Hook,
): Fault[] {
  const code = type === 'pump' ? 'needsBag' : 'needsSyringe';
  return faultIf(!fits(container, type, hook), 'syringeSizeMl', code);
}

/** A container holds a known volume, from nothing up to its size. `drug` is that of its label. */
export function volumeFaults(
  { volumeMl, syringeSizeMl }: ScenarioContainer,
  drug: Drug | null,
  infusedMl = 0,
): Fault[] {
  if (volumeMl === null) {
    if (!drug) return faultAt('volumeMl', 'required');
    const limit = Math.min(drug.diluentMl, syringeSizeMl ?? Infinity);
    return faultIf(infusedMl > limit, 'volumeMl', { code: 'infusedAboveLabel', limit });
  }
  // An unnamed fluid has no label, so what it holds is also its size.
  if (!drug && fromMl(volumeMl) === 0) return faultAt('volumeMl', 'notPositive');
  const limit = syringeSizeMl ?? drug?.diluentMl ?? Infinity;
  return faultIf(volumeMl > limit, 'volumeMl', { code: 'aboveContainer', limit });
}
