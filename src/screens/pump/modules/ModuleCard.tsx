import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { casing } from '@/components/pump/casing';
import { CornerMark, EmptyHook } from '@/components/pump/HookMarks';
import { PumpText, SMALLEST_TEXT } from '@/components/pump/PumpText';
import { SyringeCradle } from '@/components/pump/Syringe';
import { linesNeeded } from '@/components/pump/textFit';
import { colors, TOUCH_TARGET } from '@/components/theme';
import { HOOKS, type Slot } from '@/services/pump/slots';

import { useModule } from '../useDerived';
import { useLayout } from '../useLayout';
import { LiveBag, LiveChamber, LiveSyringe } from './LiveDrawings';
import { ClampControl, DoorControl, LabelControl, ReleaseKey } from './ModuleControls';
import { VolumeInfused } from './ModuleFigures';
import { useShownProgram } from './useChannel';
import { useHasSecondary, useHasSpare, usePrinted, type Place } from './useContainer';

const CONTROLS = { width: 156, turnedHeight: 68 };
const CAPTION_HEIGHT = 16;
const WORDS_HEIGHT = 52;

interface ModuleCardProps {
  slot: Slot;
  width: number;
  height: number;
}

/** A whole module on a phone: a row when the phone is upright, and a column when it is turned. */
export function ModuleCard({ slot, width, height }: ModuleCardProps): ReactElement {
  const turned = useLayout().arrangement === 'phoneTurned';
  const title = `${slot} · ${useShownProgram(slot).name}`;
  const isLow = height < 60;
  const padding = isLow ? 2 : 5;
  const inner = { width: width - 2 * padding, height: height - 2 * padding };
  const controlsHeight = turned ? CONTROLS.turnedHeight : inner.height;
  const bayHeight = controlsHeight - CAPTION_HEIGHT;
  const turnedSide = Math.min(inner.width, inner.height - controlsHeight - WORDS_HEIGHT);
  const drawing = turned
    ? { width: turnedSide, height: turnedSide }
    : { width: TOUCH_TARGET, height: inner.height };
  const wordsWidth = turned ? inner.width : inner.width - TOUCH_TARGET - CONTROLS.width - 10;
  const size = !isLow && linesNeeded(title, 14, wordsWidth) === 1 ? 14 : SMALLEST_TEXT;

  return (
    <View style={[casing.shell, styles.card, !turned && styles.row, { height, padding }]}>
      <Containers slot={slot} {...drawing} />
      <View accessible style={{ width: wordsWidth }}>
        <PumpText size={size} weight="semiBold" color={colors.ink} numberOfLines={2}>
          {title}
        </PumpText>
        <VolumeInfused
          slot={slot}
          size={SMALLEST_TEXT}
          width={wordsWidth}
          color={colors.quietInk}
        />
      </View>
      <View
        style={[
          styles.row,
          styles.controls,
          { width: turned ? inner.width : CONTROLS.width, height: controlsHeight },
        ]}
      >
        <DoorControl slot={slot} height={bayHeight} style={styles.control} />
        <ClampControl slot={slot} hook="primary" height={bayHeight} style={styles.control} />
        <ReleaseKey slot={slot} style={styles.release} />
      </View>
    </View>
  );
}

function Containers({ slot, width, height }: ModuleCardProps): ReactElement {
  const place: Place = { slot, hook: 'primary' };
  const isSyringe = useModule(slot, (module) => module.type === 'syringe');
  const hasSpare = useHasSpare(place);
  const hasSecondary = useHasSecondary(slot);
  const isVacant = usePrinted(place) === null && hasSpare;
  return (
    <LabelControl {...place} style={[styles.row, styles.containers, { width, height }]}>
      {isVacant && <EmptyHook width={width} height={height} />}
      {!isVacant && isSyringe && (
        <SyringeCradle height={height}>
          <LiveSyringe slot={slot} height={height} />
        </SyringeCradle>
      )}
      {!isVacant && !isSyringe && <SmallBags slot={slot} width={width} height={height} />}
      {!isVacant && !hasSecondary && <CornerMark icon={hasSpare ? ArrowLeftRight : ZoomIn} />}
    </LabelControl>
  );
}

function SmallBags({ slot, width, height }: ModuleCardProps): ReactElement[] {
  const hasSecondary = useHasSecondary(slot);
  const lower = useModule(slot, ({ line }) => (line.secondaryRaised ? 'primary' : 'secondary'));
  const bag = hasSecondary
    ? { width: width / 2 - 1, height: height * 0.52 }
    : { width: Math.min(width, height * 0.56), height: height * 0.7 };
  return HOOKS.slice(0, hasSecondary ? 2 : 1).map((hook) => (
    <View key={hook} style={[styles.set, hook === lower && styles.lower]}>
      <LiveBag slot={slot} hook={hook} {...bag} />
      <LiveChamber slot={slot} hook={hook} height={height * 0.3} />
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'space-between', borderRadius: 11 },
  row: { flexDirection: 'row' },
  containers: { justifyContent: 'center', gap: 2 },
  set: { alignItems: 'center' },
  lower: { justifyContent: 'flex-end' },
  controls: { gap: 1 },
  control: { flex: 1 },
  release: { width: 52 },
});
