import { screen } from 'expo-router/testing-library';

import { launch } from '../../support/app';
import { press } from '../../support/controls';
import { fixture } from '../../support/importing';
import { ownCopyOf } from '../../support/ownScenarios';
import { openInstructorScreen } from '../../support/renderApp';

async function openTransfer() {
  const app = await launch();
  await app.runtime.storage.commit({ scenarios: [ownCopyOf('air-in-line')] });
  return openInstructorScreen(app, '/transfer');
}

test('a pack holds what is ticked', async () => {
  const { device } = await openTransfer();
  await press(/The whole drug library/, 'checkbox');
  await press('Export pack');
  expect(JSON.parse(device.files.shared[0].text)).toMatchObject({
    drugs: [],
    scenarios: [{ id: 'own-air-in-line' }],
  });
  await press('Mine', 'checkbox');
  expect(screen.getByRole('button', { name: 'Export pack' })).toBeDisabled();
});

test('a backup shows what it holds and what it would remove, and asks before it overwrites', async () => {
  const { device, repository } = await openTransfer();
  const scenarioIds = async () => (await repository.listScenarios({})).map(({ id }) => id);
  device.files.willPick('backup.jsonl', fixture('version1/backup.jsonl'));
  await press('Restore a backup');
  expect(
    screen.getByText('It holds 49 drug entries, 7 care areas, 2 scenarios, 2 sessions.'),
  ).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Add only' })).toBeChecked();

  await press('Replace', 'radio');
  expect(screen.getByText('2 removed')).toBeVisible();
  await press('Restore');
  await press('Cancel');
  expect(await scenarioIds()).toEqual(['own-air-in-line']);
  await press('Restore');
  await press('Overwrite');
  expect(await scenarioIds()).toEqual(['air', 'night-shift']);
});
