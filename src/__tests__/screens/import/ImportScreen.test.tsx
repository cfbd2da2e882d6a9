import { screen } from 'expo-router/testing-library';

import { launch } from '../../support/app';
import { press } from '../../support/controls';
import { lines, sample, TEMPLATE_HEADER } from '../../support/importing';
import { openInstructorScreen } from '../../support/renderApp';
import { rowsOf, workbook } from '../../support/workbooks';

const heparin = (softMax) => `,Heparin,25000,units,250,units/h,100,400,${softMax},3500`;
const storedLimit = async ({ runtime }) =>
  (await runtime.library.getDrug('ICU:heparin')).value.softMax;

async function pick(content, name = 'drugs.csv') {
  const app = await openInstructorScreen(await launch(), '/library');
  app.device.files.willPick(name, content);
  await press('Import');
  return app;
}

test('the preview shows old and new limits and each skipped row, and the import can be undone', async () => {
  const app = await pick(lines(TEMPLATE_HEADER, heparin(1500), ',Mystery,4,mg,50,?g/h,,,,'));
  expect(screen.getByTestId('import-counts')).toHaveTextContent(
    '0 new1 changed0 unchanged1 skipped',
  );
  expect(screen.getByText('Soft max: 2,000 units/h → 1,500 units/h')).toBeVisible();
  expect(screen.getByText('Row 3 · Mystery')).toBeVisible();
  expect(screen.getByText(/“\?g\/h” under “Dose unit” is not a unit/)).toBeVisible();
  expect(screen.getByText(/still for training only/)).toBeVisible();
  expect(await storedLimit(app)).toBe(2000);

  await press('Import');
  expect(await storedLimit(app)).toBe(1500);
  await press('Undo import');
  expect(await storedLimit(app)).toBe(2000);
  expect(screen).toHavePathname('/library');
});

test('nothing can be imported until a doubtful figure is settled', async () => {
  const app = await pick(lines(TEMPLATE_HEADER, heparin('1.500')));
  expect(screen.getByTestId('import-confirm')).toBeDisabled();
  await press('1500 (thousands)', 'radio');
  await press('Import');
  expect(await storedLimit(app)).toBe(1500);
});

test("a workbook's care area can be made the one that the pump starts in", async () => {
  jest.useRealTimers();
  const app = await pick(
    await workbook({ Drips: rowsOf(sample('pharmacy-export')) }),
    'drugs.xlsx',
  );
  expect(screen.getByRole('button', { name: 'Sheet: Drips' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Hard min: No column' })).toBeVisible();
  await press('Import');
  await press(/^Care area that the pump starts in/);
  await press('Labour ward', 'radio');
  expect(app.runtime.pumpDrugs.getState().drugs).toMatchObject([{ name: { en: 'Oxytocin' } }]);
});

test('a refused file is told with its cause, and another can be chosen', async () => {
  const app = await pick(Buffer.from(sample('typed-in-spain'), 'latin1'));
  expect(screen.getByText(/not UTF-8 text.*save it as “CSV UTF-8”/)).toBeVisible();
  app.device.files.willPick('drugs.csv', sample('typed-in-spain'));
  await press('Choose another file');
  expect(screen.getByText('3 new')).toBeVisible();
  await press('Back');
  expect(screen).toHavePathname('/library');
});

test('a failed save keeps the preview, to try again', async () => {
  const app = await pick(lines(TEMPLATE_HEADER, heparin(1500)));
  app.repository.failWrites(1);
  await press('Import');
  expect(screen.getByText('Could not save — try again')).toBeVisible();
  expect(await storedLimit(app)).toBe(2000);
  await press('Import');
  expect(await storedLimit(app)).toBe(1500);
});

test('a cancelled picker leaves the library open, and the template goes to the share sheet', async () => {
  const { device } = await openInstructorScreen(await launch(), '/library');
  await press('Import');
  await press('Template');
  expect(device.files.shared).toMatchObject([
    { name: 'infudojo-library-template.csv', text: `\ufeff${TEMPLATE_HEADER}\r\n` },
  ]);
});
