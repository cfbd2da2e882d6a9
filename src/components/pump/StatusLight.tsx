import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CSSAnimationKeyframes } from 'react-native-reanimated';

import type { Priority } from '@/services/pump/alarmPolicy';

import { radius } from '../theme';
import { Moving } from './Moving';
import { pumpColors } from './pumpColors';

export type Light = Priority | 'running' | 'off';

const FLASH: CSSAnimationKeyframes = {
  '0%': { opacity: 1 },
  '45%': { opacity: 1 },
  '55%': { opacity: 0.15 },
  '90%': { opacity: 0.15 },
  '100%': { opacity: 1 },
};
const PULSE: CSSAnimationKeyframes = { '50%': { opacity: 0.4 } };

/** 2 Hz, 0.625 Hz, and a slow pulse. */
const RHYTHMS = {
  high: { animationName: FLASH, animationDuration: 500, animationIterationCount: 'infinite' },
  medium: { animationName: FLASH, animationDuration: 1600, animationIterationCount: 'infinite' },
  low: { animationName: PULSE, animationDuration: 4000, animationIterationCount: 'infinite' },
} as const;

interface StatusLightProps {
  light: Light;
  height: number;
  testID?: string;
}

export const StatusLight = memo(function StatusLight({
  light,
  height,
  testID,
}: StatusLightProps): ReactElement {
  return (
    <View style={[styles.lens, { height }]}>
      {light !== 'off' && (
        <Moving
          key={light}
          testID={testID}
          style={[styles.lamp, lamps[light]]}
          motion={light === 'running' ? undefined : RHYTHMS[light]}
        />
      )}
    </View>
  );
});

const yellow = { backgroundColor: pumpColors.caution, boxShadow: '0 0 8px 2px #f2b900' };

const lamps = StyleSheet.create({
  running: { backgroundColor: pumpColors.lightGreen },
  high: { backgroundColor: pumpColors.lightRed, boxShadow: `0 0 10px 2px ${pumpColors.lightRed}` },
  medium: yellow,
  low: yellow,
});

const styles = StyleSheet.create({
  lens: { borderRadius: radius.pill, backgroundColor: pumpColors.lightOff },
  lamp: { flex: 1, borderRadius: radius.pill },
});
