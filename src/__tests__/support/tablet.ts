import { DEFAULT_LOCALE } from '@/services/i18n/locale';
import { preferencesSchema } from '@/services/records/settingsSchema';
import { createHistory } from '@/services/runtime/data/history';
import { readLibrary, readScenarios } from '@/services/runtime/transfer/deviceContents';
import { prepareExport } from '@/services/runtime/transfer/exportFiles';
import { importDeskOf } from '@/services/runtime/transfer/importDesk';
import { previewFile } from '@/services/runtime/transfer/previewFile';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';

import { openNodeDatabase } from '@dev/database/nodeDatabase';

import { launch } from './app';
import { libraryDrug } from './bedside';
import { noPause, open } from './importing';
import { play } from './plays';
import { storedSession } from './records';

export const PIN_HASH = 'f00dfacef00dface';

export const ownScenario = (id, name, position = 1) => ({
  ...builtInScenarios()[position],
  id,
  name: { en: name, es: '' },
  builtIn: false,
  updatedAt: Date.UTC(2027, 0, 3 + position),
});

/** A term's work: a changed limit, a deleted drug, two scenarios, two sessions and a PIN. */
export const termOfWork = () => [
  {
    drugs: [{ ...libraryDrug('ICU:heparin'), softMax: 1800 }],
    deleteDrugs: ['ICU:propofol'],
    scenarios: [ownScenario('night-shift', '=Night shift'), ownScenario('air', 'Air again', 2)],
    settings: { pinHash: PIN_HASH, defaultCareAreaId: 'PED', volume: 0.3 },
  },
  storedSession('monday', play('pressor-occlusion', 'good').events, { label: 'Learner Ñ' }),
  storedSession('tuesday', play('pressor-occlusion', 'bad').events),
];

/** The app on a real database, with the instructor's import and export actions. */
export async function tablet(...changes) {
  const app = await launch({ repository: (await openNodeDatabase()).repository });
  const { runtime, device } = app;
  await runtime.settings.save({ disclaimerAccepted: true });
  for (const change of changes) await runtime.storage.commit(change);
  const desk = importDeskOf(runtime);
  const preview = async (content) => previewFile(runtime, await open(content), {}, noPause);
  const byId = (items) => [...items].sort((a, b) => a.id.localeCompare(b.id));

  return {
    ...app,
    desk,
    preview,
    async take(content, mode?) {
      const shown = await preview(content);
      return desk.confirm(shown, mode ?? shown.suggestedMode, noPause);
    },
    async give(request) {
      await device.files.share(
        (await prepareExport(runtime, request, DEFAULT_LOCALE, noPause)).file,
      );
      return device.files.shared.at(-1).text;
    },
    async contents() {
      const history = createHistory(runtime.storage);
      const { library } = await readLibrary(runtime);
      const sessions = byId((await history.listSessions()).items);
      const logs = await Promise.all(
        sessions.map(({ id }) => history.allEvents({ sessionId: id })),
      );
      return {
        careAreas: byId(library.careAreas),
        drugs: byId(library.drugs),
        scenarios: byId((await readScenarios(runtime)).items),
        settings: preferencesSchema.parse(runtime.settings.store.getState()),
        sessions,
        events: logs.map(({ items }) => items),
      };
    },
  };
}
