import { openNodeDatabase, prepareDatabase } from '@dev/database/nodeDatabase';

import { manyDrugs } from '../support/manyDrugs';
import { openPump } from './support/app';
import { openWithDatabase, takeDatabase } from './support/database';
import { openLibrary } from './support/importing';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { tapLabel } from './support/touch';

const field = (page, name) => page.getByRole('textbox', { name: new RegExp(`^${name}( \\(|$)`) });

test('a drug that is added is there after a reload, as it was typed', async () => {
  const page = await openLibrary(await openPump());
  await tapLabel(page, 'Add drug');
  await field(page, 'Name').fill('Milrinone');
  await field(page, 'Amount').fill('20');
  await field(page, 'Volume').fill('100');
  await tapLabel(page, /^Dose unit/);
  await tapLabel(page, 'mcg/kg/min', 'radio');
  await field(page, 'Soft maximum').pressSequentially('0,75');
  await page.getByText('= 15.75 mL/h').waitFor();
  await tapLabel(page, 'Save');
  await page.getByText('48 entries').waitFor();

  await page.reload();
  await openLibrary(page);
  await page.getByRole('searchbox').fill('MILRI');
  await tapLabel(page, /^Milrinone 20 mg\/100 mL/);
  expect(await field(page, 'Soft maximum').inputValue()).toBe('0.75');
});

test("the browser's Back asks before a changed form is lost", async () => {
  const page = await openLibrary(await openPump());
  await tapLabel(page, 'Add drug');
  await field(page, 'Name').fill('Milrinone');
  await page.goBack();
  await tapLabel(page, 'Keep editing');
  expect(await field(page, 'Name').inputValue()).toBe('Milrinone');

  await page.goBack();
  await tapLabel(page, 'Discard');
  await page.getByTestId('instructor-panel').waitFor();
});

test('an unreadable entry far down a long library is reported and kept', async () => {
  const { db } = await openNodeDatabase(await prepareDatabase({ drugs: manyDrugs(600) }));
  db.prepare("UPDATE drugs SET json = '{broken' WHERE id = 'ICU:vasopressin'").run();
  const page = await openLibrary(await openWithDatabase(db.serialize()));
  await page.getByText('1 stored entry cannot be read').waitFor();
  expect(await page.getByTestId('drug-row').count()).toBeLessThan(150);

  await page.getByTestId('drug-row').first().tap();
  await tapLabel(page, 'Save');
  await page.getByText('Saved', { exact: true }).waitFor();
  const { repository } = await openNodeDatabase(await takeDatabase(page));
  expect(await repository.getDrug('ICU:vasopressin')).toMatchObject({ json: '{broken' });
});

test.each([
  ['portrait', 'en-US'],
  ['smallPhone', 'es-ES'],
])('the list and the form pass axe and take 200%% text: %s, %s', async (size, locale) => {
  const page = await openLibrary(await openPump({ size, locale }));
  expect(await axeViolations(page)).toEqual([]);
  await doubleText(page);
  expect(await cutOffTexts(page)).toEqual([]);

  await page.getByRole('searchbox').fill('heparin by weight');
  await page
    .getByRole('button', { name: /^Heparin/ })
    .first()
    .tap();
  await page.getByTestId('limit-band').nth(1).waitFor();
  await doubleText(page);
  expect(await cutOffTexts(page)).toEqual([]);
  expect(await axeViolations(page)).toEqual([]);
});
