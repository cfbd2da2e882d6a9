import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton, tap } from '../../support/controls';
import { storedSession } from '../../support/records';
import { openPanel, renderApp } from '../../support/renderApp';
import { onNorepinephrine } from '../../support/scenes';

const log = () => within(screen.getByTestId('log-events'));
const filterBy = (name) => tap(screen.getByRole('checkbox', { name }));

async function openLog(address) {
  const { events } = onNorepinephrine().titrate('A', 0.5, { override: true });
  const bedside = await renderApp({ records: storedSession('earlier', events) });
  await openPanel(bedside);
  await act(async () => router.navigate(address));
  return bedside;
}

test('an empty log has nothing to export, and fills as things happen', async () => {
  const bedside = await openLog('/log');
  expect(screen.getByText('No events yet.')).toBeOnTheScreen();
  expect(screen.getByTestId('log-export')).toBeDisabled();

  await act(async () => bedside.inject('A', 'air'));
  expect(log().getByText('Alarm raised')).toBeOnTheScreen();
  expect(screen.getByTestId('log-export')).toBeEnabled();
});

test('the log is filtered by type, and shows readings only when asked', async () => {
  await openLog('/log?session=earlier');
  expect(log().getByText('Started')).toBeOnTheScreen();
  expect(log().queryByText(/The patient is getting/)).toBeNull();

  await filterBy('Override');
  await filterBy('Delivery readings');
  expect(log().queryByText('Started')).toBeNull();
  expect(log().getByText('Soft limit override')).toBeOnTheScreen();
  expect(log().getByText('The patient is getting 150 mL/h')).toBeOnTheScreen();
});

test('a filter that matches nothing offers the way back', async () => {
  await openLog('/log?session=earlier');
  await filterBy('Alarm');
  await pressButton('Show all');
  await filterBy('Newest first');
  expect(log().getAllByText(/^(Started|Titrated)$/)[0]).toHaveTextContent('Titrated');
});

test('the export holds the whole session, whatever the filter', async () => {
  const { device } = await openLog('/log?session=earlier');
  await filterBy('Override');
  await tap('log-export');
  expect(device.files.shared).toMatchObject([{ mimeType: 'text/csv' }]);
  expect(device.files.shared[0].text).toContain('Door opened');
});

test('a failed export says so, and so does one that can only be kept', async () => {
  const { device } = await openLog('/log?session=earlier');
  device.files.failNextCall();
  await tap('log-export');
  expect(screen.getByText('Could not export — try again')).toBeOnTheScreen();

  device.files.sharingAvailable = false;
  await tap('log-export');
  expect(screen.getByText(/Sharing is not available.*infudojo-log/)).toBeOnTheScreen();
});

test('events that storage refuses can still be exported', async () => {
  const bedside = await openLog('/log');
  bedside.repository.failWrites(Infinity);
  await act(async () => bedside.inject('A', 'air'));
  await tap('log-export');
  expect(bedside.device.files.shared[0].text).toContain('Air in line');
});

test('a session that was deleted says so', async () => {
  await openLog('/log?session=gone');
  expect(screen.getByText('This session is no longer stored.')).toBeOnTheScreen();
});
