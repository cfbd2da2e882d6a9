import { act, renderAsync } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { AccessibilityInfo } from 'react-native';

import { createNativeKeys } from '@/services/device/native/hardwareKeys';

jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

async function listen({ screenReader }) {
  useKeyEventListener.mockClear();
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(screenReader);
  const heard = [];
  const { Capture, subscribe } = createNativeKeys();
  await renderAsync(<Capture />);
  act(() => void subscribe((key) => heard.push(key) > 0));
  return heard;
}

test('keys get the names that a browser gives them, less repeats and shortcuts', async () => {
  const heard = await listen({ screenReader: false });
  const [press] = useKeyEventListener.mock.lastCall;
  press({ key: 'Digit7', character: '7' });
  press({ key: 'Digit7', character: '7', repeat: true });
  press({ key: 'Digit1', character: '1', metaKey: true });
  press({ key: 'KeyM', character: ',' });
  press({ key: '88', character: '\r' });
  press({ key: 'Backspace', character: '\b' });
  press({ key: 'PageDown', character: 'UIKeyInputPageDown' });
  expect(heard).toEqual(['7', ',', 'Enter', 'Backspace', 'PageDown']);
});

test('a screen reader keeps the focus', async () => {
  await listen({ screenReader: true });
  expect(useKeyEventListener).not.toHaveBeenCalled();
});
