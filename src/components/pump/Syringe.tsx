import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useFormat } from '@/services/i18n/hooks';

import { Gliding, LEVEL_GLIDE_MS } from './Gliding';
import { pumpColors } from './pumpColors';
import { PumpText, SMALLEST_TEXT } from './PumpText';

/** The drawing is 60 by 200. The stopper travels down the barrel as the syringe empties. */
const VIEW_BOX = '0 0 60 200';
const BARREL = { top: 96, bottom: 180 };
const TRAVEL = 74;
/** From this height the scale has room for its numbers. */
const NUMBERED_HEIGHT = 190;

interface SyringeSize {
  height: number;
  sizeMl: number;
}

/** A larger syringe has a wider barrel. */
function barrelOf(sizeMl: number): { x: number; width: number } {
  const width = 9 + Math.sqrt(sizeMl) * 3.9;
  return { x: 30 - width / 2, width };
}

/** The main marks of the scale, and how far down the drawing each is. */
function scaleOf(sizeMl: number): { ml: number; y: number }[] {
  const count = [3, 4].find((parts) => sizeMl % parts === 0) ?? 5;
  return Array.from({ length: count }, (_, index) => ({
    ml: (sizeMl * (index + 1)) / count,
    y: BARREL.bottom - (TRAVEL * (index + 1)) / count,
  }));
}

function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

/** The cradle of a syringe module, and the syringe in it, if there is one. */
export function SyringeCradle({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={{ height, width: height * 0.3 }}>
      <Layer>
        <Rect x={22} width={16} height={200} fill={pumpColors.groove} />
        <Rect x={3} y={128} width={54} height={14} rx={5} fill={pumpColors.steel} />
      </Layer>
      {children}
    </View>
  );
}

interface SyringeProps extends SyringeSize {
  /** The share of its size that it holds. */
  level: number;
  numbered: boolean;
}

export function Syringe({ height, sizeMl, level, numbered }: SyringeProps): ReactElement {
  const translateY = ((1 - level) * TRAVEL * height) / 200;
  return (
    <>
      <Contents sizeMl={sizeMl} />
      <View style={[styles.bore, { marginHorizontal: (barrelOf(sizeMl).x * height) / 200 }]}>
        <Gliding
          durationMs={LEVEL_GLIDE_MS}
          style={[styles.fluid, { transform: [{ translateY }] }]}
        />
      </View>
      <Gliding
        durationMs={LEVEL_GLIDE_MS}
        style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}
      >
        <Plunger sizeMl={sizeMl} />
      </Gliding>
      <Barrel sizeMl={sizeMl} />
      {numbered && height >= NUMBERED_HEIGHT && <ScaleNumbers height={height} sizeMl={sizeMl} />}
    </>
  );
}

const Contents = memo(function Contents({ sizeMl }: { sizeMl: number }): ReactElement {
  const height = BARREL.bottom - BARREL.top;
  return (
    <Layer>
      <Rect {...barrelOf(sizeMl)} y={BARREL.top} height={height} fill={pumpColors.plastic} />
      <Path d="M26 180h8l-2 9v11h-4v-11z" fill={pumpColors.tube} />
    </Layer>
  );
});

const Plunger = memo(function Plunger({ sizeMl }: { sizeMl: number }): ReactElement {
  return (
    <Layer>
      <Rect x={26} y={12} width={8} height={88} fill={pumpColors.steel} />
      <Rect x={9} y={7} width={42} height={7} rx={3.5} fill={pumpColors.ink} />
      <Rect {...barrelOf(sizeMl)} y={99} height={7} rx={1} fill={pumpColors.display} />
    </Layer>
  );
});

const Barrel = memo(function Barrel({ sizeMl }: { sizeMl: number }): ReactElement {
  const { x, width } = barrelOf(sizeMl);
  const marks = scaleOf(sizeMl).map(({ y }) => `M${x + width} ${y}h${-width * 0.35}`);
  return (
    <Layer>
      <Rect
        x={x}
        y={BARREL.top}
        width={width}
        height={BARREL.bottom - BARREL.top}
        rx={2}
        fill="none"
        stroke={pumpColors.quietInk}
      />
      <Path d={marks.join('')} stroke={pumpColors.ink} />
      <Rect x={x - 8} y={93} width={width + 16} height={4} rx={2} fill={pumpColors.quietInk} />
    </Layer>
  );
});

const ScaleNumbers = memo(function ScaleNumbers({ height, sizeMl }: SyringeSize): ReactElement[] {
  const format = useFormat();
  return scaleOf(sizeMl).map(({ ml, y }) => (
    <PumpText
      key={ml}
      size={SMALLEST_TEXT}
      color={pumpColors.ink}
      style={[styles.number, { top: (y * height) / 200 - 7 }]}
    >
      {format.number(ml)}
    </PumpText>
  ));
});

const styles = StyleSheet.create({
  number: { position: 'absolute', right: '100%', width: 22, textAlign: 'right' },
  bore: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: `${(BARREL.bottom - TRAVEL) / 2}%`,
    height: `${TRAVEL / 2}%`,
    overflow: 'hidden',
  },
  fluid: { flex: 1, backgroundColor: pumpColors.tube },
});
