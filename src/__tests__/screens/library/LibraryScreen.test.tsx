import { act, fireEvent, screen } from 'expo-router/testing-library';

import { launch } from '../../support/app';
import { libraryDrug } from '../../support/bedside';
import { press, type } from '../../support/controls';
import { openInstructorScreen } from '../../support/renderApp';

const HEPARIN = libraryDrug('ICU:heparin');

const openLibrary = async () => openInstructorScreen(await launch(), '/library');
const stored = async ({ runtime }, id) => (await runtime.library.getDrug(id)).value;
const storedAs = async ({ runtime }, search, careAreaId = 'ICU') =>
  (await runtime.library.allDrugs({ search, careAreaId })).items;

/** The first row with the name, which is that of adult critical care. */
async function openDrug(name) {
  await type('Search drugs', name);
  await act(async () => fireEvent.press(screen.getAllByTestId('drug-row')[0]));
}

test('the list is searched in either language and filtered by care area', async () => {
  await openLibrary();
  await type('Search drugs', 'ADRENALINA');
  expect(screen.getAllByTestId('drug-row')).toHaveLength(5);
  await press('Filter: All care areas');
  await press('Paediatrics', 'radio');
  expect(screen.getByTestId('drug-row')).toHaveTextContent(/EPINEPHrine 1 mg\/50 mL/);
  await type('Search drugs', 'zzz');
  expect(screen.getByText('No drug matches')).toBeOnTheScreen();
});

test('a slipped decimal shows in the rate, and limits out of order are not saved', async () => {
  const app = await openLibrary();
  await openDrug('Heparin');
  expect(screen.getByText('= 100 units/mL')).toBeOnTheScreen();
  await type('Soft maximum (units/h)', '200000');
  expect(screen.getByText('= 2,000 mL/h, above this area’s 999 mL/h')).toBeOnTheScreen();

  await press('Save');
  expect(screen.getByText('Must not be lower than the limits before it.')).toBeOnTheScreen();
  expect(await stored(app, HEPARIN.id)).toEqual(HEPARIN);

  await type('Soft maximum (units/h)', '2500');
  expect(screen.queryByText('Must not be lower than the limits before it.')).toBeNull();
});

test('an empty form names what it lacks, and units never convert to a mass', async () => {
  await openLibrary();
  await press('Add drug');
  await press('Save');
  expect(screen.getAllByText('This is required.')).toHaveLength(3);

  await press('Cancel');
  await openDrug('Heparin');
  await press('Unit: units');
  await press('mg', 'radio');
  await press('Save');
  expect(screen.getByText(/never convert to a mass/)).toBeOnTheScreen();
});

test('a failed write keeps the form, and the next try saves it', async () => {
  const app = await openLibrary();
  await openDrug('Heparin');
  await type('Hard minimum (units/h)', '');
  await type('Hard maximum (units/h)', '3000');
  app.repository.failWrites();
  await press('Save');
  expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
  await press('Save');
  expect(await stored(app, HEPARIN.id)).toEqual({ ...HEPARIN, hardMin: null, hardMax: 3000 });
});

test('a duplicate must differ from its original, and keeps everything else', async () => {
  const app = await openLibrary();
  const [original] = await storedAs(app, 'Heparin by weight');
  await openDrug('Heparin by weight');
  await press('Duplicate');
  await press('Save');
  expect(screen.getByText(/already has this entry/)).toBeOnTheScreen();

  await press('Care area: Adult critical care');
  await press('Obstetrics', 'radio');
  await press('Allow a bolus', 'switch');
  await press('Allow a bolus', 'switch');
  await press('Save');
  expect(await storedAs(app, 'Heparin by weight', 'OB')).toEqual([
    { ...original, id: expect.any(String), careAreaId: 'OB', builtIn: false },
  ]);
});

test('a bolus can be allowed, capped, uncapped and withdrawn', async () => {
  const app = await openLibrary();
  const change = async (edit) => {
    await openDrug('Heparin');
    await edit();
    await press('Save');
    return (await stored(app, HEPARIN.id)).bolus;
  };

  const capped = await change(async () => {
    await press('Allow a bolus', 'switch');
    await type('Bolus hard max. (units)', '5000');
    await press(/Cap each bolus/, 'switch');
    await type('Cap', '4000');
  });
  expect(capped).toMatchObject({ hardMax: 5000, cap: { amount: 4000, unit: 'units' } });
  expect(await change(() => press(/Cap each bolus/, 'switch'))).toEqual({ ...capped, cap: null });
  expect(await change(() => press('Allow a bolus', 'switch'))).toBeNull();
});

test('an intermittent plain fluid has limits on its duration', async () => {
  const app = await openLibrary();
  await press('Add drug');
  await type('Name', 'Albumin 5%');
  await press('Unit: mg');
  await press(/Plain fluid/, 'radio');
  await type('Volume (mL)', '250');
  await press('Intermittent', 'radio');
  await type('Hard minimum (min)', '30');
  expect(screen.getByText('= 500 mL/h')).toBeOnTheScreen();
  await press('Save');
  expect(await storedAs(app, 'albumin')).toMatchObject([
    { concentrationUnit: null, doseUnit: 'minutes', hardMin: 30 },
  ]);
});

test('deleting asks first, and a built-in entry can be restored', async () => {
  const app = await openLibrary();
  await openDrug('Heparin');
  await press('Delete');
  expect(await stored(app, HEPARIN.id)).toEqual(HEPARIN);
  await press('Delete');
  expect(await stored(app, HEPARIN.id)).toBeNull();
  await press('Restore built-in entries');
  await press('Restore');
  expect(await stored(app, HEPARIN.id)).toEqual(HEPARIN);
});

test('"Back to pump" asks before a changed form is lost', async () => {
  const { runtime } = await openLibrary();
  await openDrug('Heparin');
  await type('Volume (mL)', '500');
  await press('Back to pump');
  await press('Keep editing');
  expect(screen.getByLabelText('Volume (mL)')).toHaveDisplayValue('500');
  await press('Back to pump');
  await press('Discard');
  expect(screen).toHavePathname('/');
  expect(runtime.lock.getState().phase).toBe('locked');
});

test('a new default care area reaches the pump, and only then can the old one go', async () => {
  const app = await openLibrary();
  await press('Care areas', 'radio');
  await press(/Adult critical care/);
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();

  await press('Cancel');
  await press('Add care area');
  await type('Name', 'Oncology');
  await type('Maximum rate (mL/h)', '1200');
  await press(/Default care area/, 'switch');
  await press('Save');
  expect(screen.getByText('Must be from 0.1 to 999.')).toBeOnTheScreen();
  await type('Maximum rate (mL/h)', '600');
  await press('Save');
  expect(app.runtime.session.store.getState().state.pump.careArea).toMatchObject({
    name: { en: 'Oncology' },
    maxRateMlH: 600,
  });

  await press(/Adult critical care/);
  await press('Delete');
  expect(screen.getByText('Its 24 drug entries are deleted with it.')).toBeOnTheScreen();
  await press('Delete');
  expect(await stored(app, HEPARIN.id)).toBeNull();
});
