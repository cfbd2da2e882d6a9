import { act, fireEvent, screen } from 'expo-router/testing-library';

import { launch } from '../../support/app';
import { press, pressDigits } from '../../support/controls';
import { openInstructorScreen } from '../../support/renderApp';

const openSettings = async () => openInstructorScreen(await launch(), '/settings');
const settingsOf = ({ runtime }) => runtime.settings.store.getState();

test('the language changes at once, and the decimal mark stays with the region', async () => {
  await openSettings();
  await press('Español', 'radio');
  expect(screen.getByText('Ajustes')).toBeOnTheScreen();
  expect(screen.getByText(/región del dispositivo: 0\.5/)).toBeOnTheScreen();
  expect(screen.getByText('InfuDojo, versión 0.0.0-dev')).toBeOnTheScreen();
});

test('the test tone plays at the chosen volume', async () => {
  const { device } = await openSettings();
  await act(async () => fireEvent(screen.getByLabelText('Tone volume'), 'slidingComplete', 35));
  await press('Play test tone');
  expect(device.audio).toMatchObject({ volume: 0.35, calls: ['play medium'] });
});

test('a setting that cannot be saved says so', async () => {
  const app = await openSettings();
  app.repository.failWrites();
  await press(/Practice/, 'switch');
  expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
  expect(settingsOf(app).practiceEnabled).toBe(true);
  await press(/Practice/, 'switch');
  expect(settingsOf(app).practiceEnabled).toBe(false);
});

test('a PIN is typed twice, and can be changed and removed', async () => {
  const app = await openSettings();
  await press('Set PIN');
  await pressDigits('12341235');
  expect(screen.getByText('The two PINs differ. Start again.')).toBeOnTheScreen();
  expect(settingsOf(app).pinHash).toBeNull();

  await pressDigits('12341234');
  await press('Change PIN');
  await pressDigits('00070007');
  expect(await app.runtime.lock.getState().tryPin('0007')).toBe('right');

  await press('Remove PIN');
  await press('Remove');
  expect(settingsOf(app).pinHash).toBeNull();
});

test('it says why the storage is not persistent', async () => {
  const { runtime } = await openSettings();
  act(() => runtime.storage.status.setState({ persistence: 'declined' }));
  expect(screen.getByText(/The browser did not give persistent storage/)).toBeOnTheScreen();
});
