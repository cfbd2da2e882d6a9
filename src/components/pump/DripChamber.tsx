import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme';
import { Moving } from './Moving';
import { pumpColors } from './pumpColors';

const DROPS_PER_ML = 20;
const MS_PER_HOUR = 3_600_000;
/** A real set drips faster and slower than this, but then a glance could not tell that it drips. */
const DROP_PERIOD_MS = { min: 350, max: 3000 };

function dropPeriodMs(flowMlH: number): number {
  const period = MS_PER_HOUR / (flowMlH * DROPS_PER_ML);
  return Math.round(Math.min(DROP_PERIOD_MS.max, Math.max(DROP_PERIOD_MS.min, period)));
}

interface DripChamberProps {
  flowMlH: number;
  primed: boolean;
  height: number;
  dropTestID?: string;
}

export const DripChamber = memo(function DripChamber({
  flowMlH,
  primed,
  height,
  dropTestID,
}: DripChamberProps): ReactElement {
  const falling = {
    animationName: {
      '0%': { transform: [{ translateY: -3 }, { scale: 0.3 }] },
      '70%': { transform: [{ translateY: 0 }, { scale: 1 }] },
      '100%': { transform: [{ translateY: height * 0.66 }, { scale: 1 }] },
    },
    animationDuration: dropPeriodMs(flowMlH),
    animationIterationCount: 'infinite' as const,
    animationTimingFunction: 'ease-in' as const,
  };
  return (
    <View style={[styles.chamber, { height, width: Math.min(18, height * 0.7) }]}>
      {primed && <View style={styles.pool} />}
      {flowMlH > 0 && <Moving testID={dropTestID} style={styles.drop} motion={falling} />}
    </View>
  );
});

const styles = StyleSheet.create({
  chamber: {
    justifyContent: 'flex-end',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: pumpColors.plasticEdge,
    backgroundColor: pumpColors.plastic,
  },
  pool: {
    height: '34%',
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: pumpColors.fluid,
  },
  drop: {
    position: 'absolute',
    top: 2,
    alignSelf: 'center',
    width: 6,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: '#2f93b4',
  },
});
