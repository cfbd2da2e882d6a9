import { sampleHistory } from '@dev/sampleHistory';
import { act, screen } from 'expo-router/testing-library';

import { launch } from '@/__tests__/support/app';
import { press, type } from '@/__tests__/support/controls';
import { openInstructorScreen } from '@/__tests__/support/renderApp';

/** Three groups ran the occlusion on 5 January, and three the wrong weight on the 6th. */
async function openHistory(change = (sessions) => sessions) {
  const app = await launch();
  await app.repository.commit(change(sampleHistory(new Date(2027, 0, 7, 10).getTime())));
  return openInstructorScreen(app, '/history');
}

const rows = () => screen.queryAllByTestId('session-row');

test('a failed rename keeps what was typed, and the next try shows in the list', async () => {
  const app = await openHistory();
  await press(/^Rename: Wrong weight entered \(Group 3/);
  await type(/Learner or group/, 'Night shift');
  app.repository.failWrites();
  await press('Save');
  expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
  await press('Save');
  expect(rows()[0]).toHaveTextContent('Wrong weight entered11:00 · Night shift');
});

test('closing a changed rename asks, and discarding leaves the name as it was', async () => {
  await openHistory();
  await press(/^Rename: Wrong weight entered \(Group 3/);
  await type(/Learner or group/, 'Night shift');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText(/Learner or group/)).toHaveDisplayValue('Night shift');
  await press('Close');
  await press('Discard');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await act(async () => jest.runOnlyPendingTimers());
  expect(screen.queryByLabelText(/Learner or group/)).toBeNull();
  expect(rows()[0]).toHaveTextContent(/Group 3/);
});

test('deleting asks first, and then removes the events too', async () => {
  const { repository } = await openHistory();
  await press(/^Delete: Wrong weight entered \(Group 1/);
  await press('Cancel');
  expect(rows()).toHaveLength(6);
  await press(/^Delete: Wrong weight entered \(Group 1/);
  await press('Delete');
  expect(rows()).toHaveLength(5);
  expect(await repository.listEvents({ sessionId: 'sample-wrong-weight-0' })).toEqual([]);
  expect(await repository.listEvents({ sessionId: 'sample-wrong-weight-1' })).not.toEqual([]);

  await press('Erase all history');
  await press('Erase all');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(await repository.listSessions({})).toEqual([]);
});

test('the chosen dates narrow the list and the results file', async () => {
  const { device } = await openHistory();
  await press(/^Dates/);
  await press('Choose dates', 'radio');
  await press(/^To\b/);
  await press('5 Jan 2027', 'radio');
  expect(rows()).toHaveLength(3);
  await press('Export results');
  const [{ name, text }] = device.files.shared;
  expect(name).toBe('infudojo-results_2027-01-05.csv');
  expect(text).toContain('Group 3,Occlusion during a pressor');
  expect(text).not.toContain('Wrong weight entered');
});

test('Most missed counts the runs of the chosen scenario', async () => {
  await openHistory();
  await press('Most missed', 'radio');
  await press(/^Scenario\b/);
  await press(/^Occlusion during a pressor/, 'radio');
  expect(screen.getAllByTestId('missed-check')[0]).toHaveTextContent(
    'Delivery on A never stops for more than 60 sMissed in 2 of 3',
  );
});

test('a session with a damaged event is not judged, and the export says so', async () => {
  const { device } = await openHistory((sessions) => {
    sessions[0].events[3].detail = { code: 'damaged' };
    return sessions;
  });
  await press('Export results');
  expect(screen.getByText('One session could not be read and is left out.')).toBeOnTheScreen();
  expect(device.files.shared[0].text).not.toContain('sample-pressor-occlusion-0');
});
