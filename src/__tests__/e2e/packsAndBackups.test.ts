import { prepareDatabase } from '@dev/database/nodeDatabase';

import { fixture } from '../support/importing';
import { ownScenario } from '../support/tablet';
import { openPump } from './support/app';
import { openWithDatabase } from './support/database';
import { captureDownload, pickFile } from './support/files';
import { confirmImport, countsRead } from './support/importing';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { openPanel, runScenario } from './support/panel';
import { tap, tapLabel } from './support/touch';

const BACKUP = { name: 'backup.jsonl', content: fixture('version1/backup.jsonl') };

async function openTransfer(page) {
  await openPanel(page);
  await tap(page, 'open-settings', 'open-transfer');
  return page;
}

test('a scenario goes to the next tablet in a pack, and runs there', async () => {
  const scenarios = [ownScenario('night', 'Night shift'), ownScenario('air', 'Air again', 2)];
  const first = await openTransfer(await openWithDatabase(await prepareDatabase({ scenarios })));
  await tapLabel(first, 'Air again', 'checkbox');
  await tapLabel(first, /^The whole drug library/, 'checkbox');
  const { name, bytes } = await captureDownload(first, () => tapLabel(first, 'Export pack'));

  const next = await openTransfer(await openPump());
  await pickFile(next, () => tapLabel(next, 'Open a pack'), { name, content: bytes });
  await countsRead(next, '1 new');
  await confirmImport(next);
  await tap(next, 'back-to-pump');
  await runScenario(next, 15);
  expect(await next.getByTestId('module-A-rate').innerText()).toMatch('30');
});

test('a backup that is restored and written again holds the same records', async () => {
  const page = await openTransfer(await openPump());
  await pickFile(page, () => tapLabel(page, 'Restore a backup'), BACKUP);
  await confirmImport(page);
  await page.reload();
  await openTransfer(page);
  const { text } = await captureDownload(page, () => tapLabel(page, 'Export backup'));
  const recordsOf = (file) => file.trim().split('\n').slice(1).sort();
  expect(recordsOf(text)).toEqual(recordsOf(BACKUP.content.toString()));
});

test.each([
  ['portrait', 'en-US', 'Restore a backup'],
  ['smallPhone', 'es-ES', 'Restaurar una copia'],
])('both screens pass axe and take 200%% text: %s, %s', async (size, locale, restore) => {
  const scenarios = [ownScenario('night-shift', 'Mine'), ownScenario('other', 'Other')];
  const page = await openTransfer(
    await openWithDatabase(await prepareDatabase({ scenarios }), { size, locale }),
  );
  const steps = [
    () => page.getByRole('checkbox', { name: 'Other' }).waitFor(),
    async () => {
      await pickFile(page, () => tapLabel(page, restore), BACKUP);
      await page.getByTestId('import-preview').waitFor();
    },
  ];
  for (const step of steps) {
    await step();
    expect(await axeViolations(page)).toEqual([]);
    await doubleText(page);
    expect(await cutOffTexts(page)).toEqual([]);
  }
});
