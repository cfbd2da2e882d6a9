import type { Drug } from '@/services/clinical/drugSchema';
import { draftKey, type SavedScenarios } from '@/services/runtime/data/savedScenarios';
import { defaultCareAreaOf } from '@/services/runtime/live/careAreaFollower';
import type { Runtime } from '@/services/runtime/runtime';
import {
  newScenario,
  scenarioDraftSchema,
  type ScenarioDraft,
} from '@/services/scenario/authoring/scenarioDraft';

export interface OpenedScenario {
  status: 'found';
  /** Differs each time that a scenario is opened. */
  formId: string;
  original: ScenarioDraft;
  /** The changes that were neither saved nor discarded the last time. */
  unsaved: ScenarioDraft | null;
  draftKey: string;
  library: Drug[];
}

export async function openScenario(
  id: string | undefined,
  saved: SavedScenarios,
  runtime: Runtime,
): Promise<OpenedScenario | { status: 'missing' | 'unreadable' }> {
  const [found, stored, drugs] = await Promise.all([
    id ? saved.get(id) : null,
    runtime.documents.read(draftKey(id), scenarioDraftSchema),
    runtime.library.allDrugs(),
  ]);
  if (found && found.status !== 'found') return found;
  const formId = runtime.services.secrets.randomId();
  const careArea = defaultCareAreaOf(runtime.library, runtime.settings.store);
  return {
    status: 'found',
    formId,
    original: found?.value ?? newScenario(formId, careArea),
    unsaved: stored.status === 'found' ? stored.value : null,
    draftKey: draftKey(id),
    library: drugs.items,
  };
}
