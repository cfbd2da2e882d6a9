import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { casing } from '@/components/pump/casing';
import { PumpText, SMALLEST_TEXT } from '@/components/pump/PumpText';
import { SyringeCradle } from '@/components/pump/Syringe';
import { linesNeeded } from '@/components/pump/textFit';
import { colors } from '@/components/theme';
import { HOOKS, type Slot } from '@/services/pump/slots';

import { useModule } from '../useDerived';
import { useLayout } from '../useLayout';
import { LiveBag, LiveChamber, LiveSyringe } from './LiveDrawings';
import { ClampControl, DoorControl, LabelControl, ReleaseKey } from './ModuleControls';
import { VolumeInfused } from './ModuleFigures';
import { useShownProgram } from './useChannel';

const CONTROLS_WIDTH = 156;
const CAPTION_HEIGHT = 16;

interface ModuleCardProps {
  slot: Slot;
  width: number;
  height: number;
}

/** A whole module on a phone: one row when the phone is upright, and two when it is turned. */
export function ModuleCard({ slot, width, height }: ModuleCardProps): ReactElement {
  const { arrangement, touch } = useLayout();
  const title = `${slot} · ${useShownProgram(slot).name}`;
  const turned = arrangement === 'phoneTurned';
  const padding = height < 60 ? 3 : 5;
  const controlsHeight = turned ? 72 : height - 2 * padding;
  const drawingHeight = turned ? height - controlsHeight - 3 * padding : controlsHeight;
  const textWidth = width - 3 * padding - (turned ? 0 : touch + CONTROLS_WIDTH + padding);
  const size = height >= 60 && linesNeeded(title, 14, textWidth) <= 2 ? 14 : SMALLEST_TEXT;
  const bayHeight = controlsHeight - CAPTION_HEIGHT;

  return (
    <View
      style={[casing.shell, styles.card, !turned && styles.row, { height, padding, gap: padding }]}
    >
      <LabelControl
        slot={slot}
        hook="primary"
        style={[styles.summary, !turned && styles.row, { gap: padding }]}
      >
        <Containers slot={slot} height={turned ? drawingHeight - 56 : drawingHeight} />
        <View style={{ width: textWidth }}>
          <PumpText size={size} weight="semiBold" color={colors.ink} numberOfLines={2}>
            {title}
          </PumpText>
          <VolumeInfused
            slot={slot}
            size={SMALLEST_TEXT}
            width={textWidth}
            color={colors.quietInk}
          />
        </View>
      </LabelControl>
      <View style={[styles.controls, !turned && styles.atEnd, { height: controlsHeight }]}>
        <DoorControl slot={slot} height={bayHeight} style={styles.control} />
        <ClampControl slot={slot} hook="primary" height={bayHeight} style={styles.control} />
        <ReleaseKey slot={slot} style={styles.release} />
      </View>
    </View>
  );
}

function Containers({ slot, height }: { slot: Slot; height: number }): ReactElement {
  const { touch, arrangement } = useLayout();
  const isSyringe = useModule(slot, (module) => module.type === 'syringe');
  const hasSecondary = useModule(slot, ({ line }) => line.secondary !== null);
  const lower = useModule(slot, ({ line }) => (line.secondaryRaised ? 'primary' : 'secondary'));
  const width = arrangement === 'phoneTurned' ? height : touch;
  const bag = hasSecondary
    ? { width: width / 2 - 1, height: height * 0.52 }
    : { width: Math.min(width, height * 0.56), height: height * 0.7 };
  return (
    <View style={[styles.containers, { width, height }]}>
      {isSyringe ? (
        <SyringeCradle height={height}>
          <LiveSyringe slot={slot} height={height} />
        </SyringeCradle>
      ) : (
        HOOKS.slice(0, hasSecondary ? 2 : 1).map((hook) => (
          <View key={hook} style={[styles.set, hook === lower && styles.lower]}>
            <LiveBag slot={slot} hook={hook} {...bag} />
            <LiveChamber slot={slot} hook={hook} height={height * 0.3} />
          </View>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 11 },
  row: { flexDirection: 'row' },
  summary: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  containers: { flexDirection: 'row', justifyContent: 'center', gap: 2 },
  set: { alignItems: 'center' },
  lower: { justifyContent: 'flex-end' },
  controls: { flexDirection: 'row', gap: 2 },
  atEnd: { width: CONTROLS_WIDTH },
  control: { flex: 1 },
  release: { width: 54 },
});
