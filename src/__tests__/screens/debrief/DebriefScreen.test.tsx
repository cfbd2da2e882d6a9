import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { seconds } from '@/__tests__/support/bedside';
import { press } from '@/__tests__/support/controls';
import { start } from '@/__tests__/support/debriefs';
import { liveBedside } from '@/__tests__/support/liveBedside';
import { play } from '@/__tests__/support/plays';
import { storedSession } from '@/__tests__/support/records';
import { openInstructorScreen } from '@/__tests__/support/renderApp';

beforeEach(() => jest.useRealTimers());

async function openPast({ events } = play('pressor-occlusion', 'bad')) {
  const app = await liveBedside();
  await app.runtime.storage.commit(storedSession('past', events, { label: 'Group 3' }));
  return openInstructorScreen(app, '/debrief?session=past');
}

test('the worst finding comes first, and a check gives its evidence', async () => {
  await openPast();
  expect(screen.getAllByTestId('finding')[0]).toHaveTextContent(
    /^Norepinephrine stopped for 1 min 24 s\./,
  );
  expect(screen.getByTestId('check-gap-A')).toHaveTextContent(
    /^Not met.*Stopped for 84 s; the limit is 60 s$/,
  );
});

test('tapping a mark shows its events', async () => {
  await openPast();
  const timeline = screen.getByTestId('timeline');
  await act(async () => fireEvent(timeline, 'layout', { nativeEvent: { layout: { width: 800 } } }));
  expect(within(timeline).queryByText(/Restart refused/)).toBeNull();
  await press(/^2, at 1:20: Silence/);
  expect(
    within(timeline).getByText('Restart refused: The line is still blocked'),
  ).toBeOnTheScreen();
});

test('a tick made afterwards is stored, and is on the printed page and in the PDF', async () => {
  const app = await openPast();
  await press('Not met: Calls for help', 'checkbox');
  expect((await app.storedEvents('past')).at(-1).detail).toMatchObject({
    code: 'observed',
    met: false,
  });
  await press('Print');
  await press('Share PDF');
  const { printed, pdfs } = app.device.files;
  expect(printed[0]).toMatch(/Not met\s*<\/th>\s*<td>Calls for help/);
  expect(pdfs).toEqual([
    { name: expect.stringMatching(/^infudojo-debrief-.*\.pdf$/), html: printed[0] },
  ]);
});

test('a tick that cannot be saved, and a page that cannot be printed, say so', async () => {
  const app = await openPast();
  app.repository.failWrites();
  await press('Met: Calls for help', 'checkbox');
  expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();
  app.device.files.failNextCall();
  await press('Print');
  expect(screen.getByText('Could not make the page — try again')).toBeOnTheScreen();
});

test('Run again starts the scenario as that session had it, and locks the pump', async () => {
  const name = { en: 'Since deleted', es: '' };
  const app = await openPast(start('door-open', { id: 'gone', name }));
  expect(screen.getByText(/This session was cut short/)).toBeOnTheScreen();
  await press('Run again');
  expect(app.state.run).toMatchObject({ status: 'running', scenario: { name } });
  expect(app.runtime.lock.getState().phase).toBe('locked');
});

test('the live session is read up to this moment', async () => {
  const app = await liveBedside();
  await app.program({ rate: 360 }).pass(seconds(10));
  await openInstructorScreen(app, '/debrief');
  expect(screen.getByText('1 mL reached the patient')).toBeOnTheScreen();
  expect(screen.getByText(/still going on/)).toBeOnTheScreen();
});

test.each([
  ['/debrief', 'Nothing to debrief'],
  ['/debrief?session=deleted', 'This session is not in the history'],
])('%s with no record says so, and records nothing', async (path, title) => {
  const app = await openInstructorScreen(await liveBedside(), path);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(app.state.lastSeq).toBe(0);
});
