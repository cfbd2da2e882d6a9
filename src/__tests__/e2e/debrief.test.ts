import { prepareDatabase } from '@dev/database/nodeDatabase';

import { play } from '../support/plays';
import { storedSession } from '../support/records';
import { openPump } from './support/app';
import { openWithDatabase, takeDatabase } from './support/database';
import { captureDownload, capturePrint } from './support/files';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { openPanel, runScenario } from './support/panel';
import { listenTo } from './support/sound';
import { tap, tapLabel } from './support/touch';

const LABEL = '=1+1 <b>"Quokkas"</b>';

test('a teaching day: debrief, name, print, run again, export and delete', async () => {
  const page = await openPump();
  await runScenario(page, 5);
  await openPanel(page);
  await tap(page, 'scenario-stop', 'open-debrief');
  const debrief = page.getByTestId('debrief');
  expect(await debrief.getByTestId('finding').first().innerText()).toContain(
    'The pump had 154 kg for a 70 kg patient, so DOBUTamine ran at 11 mcg/kg/min where 5 mcg/kg/min was ordered.',
  );

  await tapLabel(page, 'Learner or group');
  await page.getByRole('textbox', { name: 'Learner or group' }).fill(LABEL);
  await tapLabel(page, 'Save');
  await debrief.getByText(LABEL).waitFor();
  const printed = await capturePrint(page, () => tapLabel(page, 'Print'));
  expect(printed).toContain('=1+1 &lt;b&gt;&quot;Quokkas&quot;');

  await tapLabel(page, 'Run again');
  await debrief.waitFor({ state: 'detached' });
  await openPanel(page);
  await tap(page, 'open-history');
  await page.getByTestId('session-row').nth(1).waitFor();
  const { text } = await captureDownload(page, () => tapLabel(page, 'Export results'));
  expect(text).toContain(`"'=1+1 <b>""Quokkas""</b>",Wrong weight entered,1,Set,`);

  await tapLabel(page, /^Delete: .*Quokkas/);
  await tapLabel(page, 'Delete');
  await page.getByTestId('session-row').nth(1).waitFor({ state: 'detached' });
  expect((await takeDatabase(page)).includes('Quokkas')).toBe(false);
});

test('an alarm is quiet during the debrief, and sounds again at the pump', async () => {
  const page = await openPump();
  const hear = await listenTo(page);
  await openPanel(page);
  await tap(page, 'inject-A-air');
  await hear('loop high');
  await tap(page, 'open-debrief');
  await hear('stop high');
  await page.getByText('Not silenced').waitFor();
  await tap(page, 'back-to-pump');
  await hear('loop high');
});

test.each([
  ['landscape', 'en-US'],
  ['smallPhone', 'es-ES'],
])('History and the debrief pass axe and take double text: %s, %s', async (size, locale) => {
  const { events } = play('bag-runs-dry', 'bad');
  const database = await prepareDatabase(storedSession('past', events, { label: 'Grupo 3' }));
  const page = await openWithDatabase(database, { size, locale });
  const faults = async () => [...(await axeViolations(page)), ...(await cutOffTexts(page))];
  await openPanel(page);
  await tap(page, 'open-history', 'session-row');
  await page.getByTestId('timeline').getByRole('button').first().tap();
  expect(await faults()).toEqual([]);
  await doubleText(page);
  expect(await faults()).toEqual([]);

  // On a tablet the debrief stands beside the list.
  if (size === 'smallPhone') await page.goBack();
  await page.getByTestId('session-row').waitFor();
  expect(await faults()).toEqual([]);
  await page.getByTestId('history').getByRole('radio').last().tap();
  await page.getByTestId('missed-check').first().waitFor();
  expect(await faults()).toEqual([]);
});
