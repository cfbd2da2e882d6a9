import { memo, type ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { pumpColors } from './pumpColors';

const WIDTH = 60;
/** The drawing shrinks below this height. */
const NATURAL_HEIGHT = 130;
const FINGERS = [0, 1, 2, 3];

interface PumpingSegmentProps {
  height: number;
  loaded: boolean;
  air: boolean;
}

/** The channel inside a pump module: the set's tube, under the fingers that squeeze it. */
export const PumpingSegment = memo(function PumpingSegment({
  height,
  loaded,
  air,
}: PumpingSegmentProps): ReactElement {
  const length = Math.max(height, NATURAL_HEIGHT);
  const firstFinger = length * 0.38 - 32;
  const bubble = firstFinger + 68 + (length - NATURAL_HEIGHT) * 0.2;
  return (
    <Svg width={(WIDTH * height) / length} height={height} viewBox={`0 0 ${WIDTH} ${length}`}>
      <Rect x={12} width={36} height={length} fill={pumpColors.groove} />
      <Rect x={25} width={10} height={length} fill={loaded ? '#3d9fbf' : pumpColors.edge} />
      {FINGERS.map((finger) => (
        <Rect
          key={finger}
          x={1}
          y={firstFinger + finger * 17}
          width={58}
          height={11}
          rx={4}
          fill={pumpColors.steel}
          opacity={0.88}
        />
      ))}
      {air && (
        <>
          <Rect x={26} y={bubble} width={8} height={22} rx={4} fill={pumpColors.surface} />
          <Rect x={26} y={bubble + 27} width={8} height={10} rx={4} fill={pumpColors.surface} />
        </>
      )}
    </Svg>
  );
});
