import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { openNodeDatabase } from '@dev/database/nodeDatabase';

import { liveBedside } from '@/__tests__/support/liveBedside';
import { createSavedScenarios } from '@/services/runtime/data/savedScenarios';

// Every release must open this file whole. Write a migration; never make the file again.
const FIXTURE = path.join(__dirname, '../../fixtures/version1/infudojo.db.gz');

async function openFixture() {
  return liveBedside(await openNodeDatabase(gunzipSync(readFileSync(FIXTURE))));
}

test('its settings, library and scenarios open', async () => {
  const { runtime, pump } = await openFixture();
  const drugs = await runtime.library.allDrugs();
  expect(runtime.settings.store.getState()).toMatchObject({ language: 'es', volume: 0.4 });
  expect(pump.careArea.name.es).toBe('Quemados');
  expect(drugs.items).toHaveLength(47);
  expect(drugs.items).toContainEqual(expect.objectContaining({ id: 'own', diluentMl: 500 }));
  expect((await runtime.library.getDrug('ICU:propofol')).status).toBe('missing');
  expect((await createSavedScenarios(runtime.storage).get('own')).status).toBe('found');
});

test('every event of its history opens', async () => {
  const { history } = await openFixture();
  const { items: sessions } = await history.listSessions();
  expect(sessions).toHaveLength(6);
  for (const { id, eventCount } of sessions) {
    expect((await history.allEvents({ sessionId: id })).items).toHaveLength(eventCount);
  }
});

test('its unfinished scenario resumes and rewinds', async () => {
  const bedside = await openFixture();
  bedside.runtime.session.resume();
  expect(bedside.channel('A').alarms).toEqual(['occlusionDown']);
  expect(bedside.send({ type: 'previousStep' }).channel('A').state).toBe('running');
});
