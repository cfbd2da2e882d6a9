import { useIsFocused } from 'expo-router';
import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { deferred } from '@/screens/root/deferred';
import { useLock } from '@/services/runtime/useLock';

import { useClicker } from './useClicker';
import { useThreeFingerPress } from './useThreeFingerPress';

const InstructorPanel = deferred('InstructorPanel');
const PinPrompt = deferred('PinPrompt');

/** `inert` keeps a browser's Tab key off the pump. React Native's types leave it out. */
const COVERED = { 'aria-hidden': true, inert: true };

/** The key that held the label is still down as the PIN prompt opens, and would press Close. */
const WITHOUT_KEY_REPEAT = {
  onKeyDownCapture: (event: KeyboardEvent): void => {
    if (!event.repeat) return;
    event.preventDefault();
    event.stopPropagation();
  },
};

/** Wraps the Pump screen with the instructor's hidden ways in. */
export function InstructorAccess({ children }: { children: ReactNode }): ReactElement {
  const phase = useLock((lock) => lock.phase);
  const isPumpShown = useIsFocused();
  const threeFingerPress = useThreeFingerPress();
  useClicker(isPumpShown);

  return (
    <View style={styles.fill} {...(phase === 'asking' && WITHOUT_KEY_REPEAT)}>
      <View style={styles.fill} {...threeFingerPress} {...(phase === 'unlocked' && COVERED)}>
        {children}
      </View>
      {isPumpShown && phase === 'asking' && <PinPrompt />}
      {isPumpShown && phase === 'unlocked' && <InstructorPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
