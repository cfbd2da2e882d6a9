import { act, render, screen } from '@testing-library/react-native';

import { hideNotice, NoticeHost, showNotice } from '@/components/overlay/notices';

beforeEach(() => {
  jest.useFakeTimers();
  render(<NoticeHost />);
});

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

test('a notice goes by itself, and the same one can be shown again', () => {
  for (let time = 0; time < 2; time++) {
    act(() => showNotice('Stop the channel first'));
    wait(3900);
    expect(screen.getByText('Stop the channel first')).toBeOnTheScreen();
    wait(200);
    expect(screen.queryByText('Stop the channel first')).toBeNull();
  }
});

test('a notice of work that is going on stays until it is hidden', () => {
  act(() => showNotice('Saved'));
  act(() => showNotice('Deleting…', { stays: true }));
  wait(60_000);
  expect(screen.getByText('Deleting…')).toBeOnTheScreen();
  act(hideNotice);
  expect(screen.queryByText('Deleting…')).toBeNull();
});
