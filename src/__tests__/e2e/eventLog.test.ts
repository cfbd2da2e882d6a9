import { prepareDatabase } from '@dev/database/nodeDatabase';

import { repeatedEvents, storedSession } from '../support/records';
import { onNorepinephrine } from '../support/scenes';
import { openWithDatabase } from './support/database';
import { captureDownload } from './support/files';
import { axeViolations } from './support/look';
import { openPanel } from './support/panel';
import { openAt } from './support/scene';
import { tap, tapLabel } from './support/touch';

test.each([
  ['en-US', 'No.,Date and time,', ',80,0.1,mcg/kg/min,30,250,\r\n'],
  ['es-MX', 'N.º,Fecha y hora,', ',80,0.1,mcg/kg/min,30,250,\r\n'],
  ['es-ES', 'N.º;Fecha y hora;', ';80;0,1;mcg/kg/min;30;250;\r\n'],
])('the CSV for %s opens in that region’s spreadsheet', async (locale, header, figures) => {
  const page = await openAt(onNorepinephrine(), { locale });
  const panel = await openPanel(page);
  await panel.getByRole('textbox', { name: /^Not[ae]/ }).fill('=1+1');
  await tapLabel(panel, /^Mar[ck]/);
  await tap(page, 'open-log');
  const { name, text } = await captureDownload(page, () => tap(page, 'log-export'));

  expect(name).toMatch(/^infudojo-.*\.csv$/);
  expect(text.startsWith(`\ufeff${header}`)).toBe(true);
  expect(text).toContain(figures);
  expect(text).toMatch(/[,;]'=1\+1[,;]/);
});

test('a long earlier session scrolls to its end, with few rows drawn at a time', async () => {
  const lesson = storedSession('lesson', repeatedEvents(400), { label: 'Group 3' });
  const last = { type: 'instructor', detail: { code: 'marked', note: 'The last one' } };
  Object.assign(lesson.events.at(-1), last);
  const page = await openWithDatabase(await prepareDatabase(lesson), { size: 'phone' });
  await openPanel(page);
  await tap(page, 'open-log');
  await page.getByText('No events yet.').waitFor();
  await tapLabel(page, 'Sessions');
  expect(await axeViolations(page)).toEqual([]);
  await tapLabel(page, /Group 3/);

  const log = page.getByRole('log');
  await log.getByText('Scenario started').waitFor();
  expect(await axeViolations(page)).toEqual([]);
  await page.waitForFunction(
    (list) => {
      list.scrollTop = list.scrollHeight;
      return list.textContent.includes('The last one');
    },
    await log.elementHandle(),
  );
  expect(await log.getByText(/\d\d:\d\d:\d\d/).count()).toBeLessThan(120);
});
