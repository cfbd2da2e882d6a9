import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Gliding, LEVEL_GLIDE_MS } from './Gliding';
import { pumpColors } from './pumpColors';

/** The share of a full bag's height that is air. */
const HEADSPACE = 0.14;

interface BagProps {
  width: number;
  height: number;
  /** A `BagFluid`, apart so that a change of level draws nothing else again. */
  fluid: ReactNode;
  /** The label. */
  children?: ReactNode;
}

export function Bag({ width, height, fluid, children }: BagProps): ReactElement {
  const belly = Math.min(width, height) * 0.36;
  const shape = {
    width,
    height,
    borderRadius: belly / 3,
    borderBottomLeftRadius: belly,
    borderBottomRightRadius: belly,
  };
  return (
    <View style={[styles.bag, shape]}>
      {fluid}
      <BagPrint width={width - 2} height={height - 2} />
      {children}
    </View>
  );
}

/** `level` is from 0 for an empty bag to 1 for a full one. */
export function BagFluid({ level, height }: { level: number; height: number }): ReactElement {
  const translateY = height * (1 - level * (1 - HEADSPACE));
  return (
    <Gliding durationMs={LEVEL_GLIDE_MS} style={[styles.fluid, { transform: [{ translateY }] }]} />
  );
}

/** The eyelet, the graduations and the shine of the plastic. */
const BagPrint = memo(function BagPrint({
  width,
  height,
}: Pick<BagProps, 'width' | 'height'>): ReactElement {
  const marks = [0, 1, 2, 3].map((quarter) => {
    const y = height * (HEADSPACE + (quarter * (1 - HEADSPACE)) / 4);
    return `M${width} ${y}h${-width * 0.09}`;
  });
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Circle
        cx={width / 2}
        cy={height * 0.065}
        r={height * 0.028}
        fill={pumpColors.room}
        stroke={pumpColors.plasticEdge}
      />
      <Path d={marks.join('')} stroke={pumpColors.plasticEdge} />
      <Path
        d={`M${width * 0.09} ${height * 0.18}V${height * 0.74}q0 ${height * 0.12} ${width * 0.1} ${height * 0.17}`}
        fill="none"
        stroke={pumpColors.surface}
        strokeOpacity={0.6}
        strokeWidth={width * 0.035}
        strokeLinecap="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  bag: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: pumpColors.plasticEdge,
    backgroundColor: pumpColors.plastic,
  },
  fluid: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: 2,
    borderColor: pumpColors.tube,
    backgroundColor: pumpColors.fluid,
  },
});
