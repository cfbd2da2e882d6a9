import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CornerMark, EmptyHook } from '@/components/pump/HookMarks';
import { pumpColors } from '@/components/pump/pumpColors';
import { Sticker, stickerFits } from '@/components/pump/Sticker';
import { Tube, TUBE_WIDTH } from '@/components/pump/Tube';
import { TOUCH_TARGET } from '@/components/theme';
import { useTranslator } from '@/services/i18n/hooks';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import type { Slot } from '@/services/pump/slots';

import { useModule } from '../useDerived';
import { LiveBag, LiveChamber } from './LiveDrawings';
import { ClampControl, LabelControl } from './ModuleControls';
import {
  useHasSecondary,
  useHasSpare,
  useLabelLines,
  usePrinted,
  type Place,
  type Printed,
} from './useContainer';

const RAIL = 8;
const HOOK = 6;
const JOIN = 10;

interface HangingProps {
  slot: Slot;
  width: number;
  height: number;
}

function labelRoom(bagWidth: number, bagHeight: number): { width: number; maxHeight: number } {
  return { width: bagWidth - (bagWidth > 100 ? 8 : 4), maxHeight: bagHeight * 0.8 };
}

/** A pump module's bag. A secondary hangs beside it, and whichever is lower is on a hanger. */
export const HangingBags = memo(function HangingBags({
  slot,
  width,
  height,
}: HangingProps): ReactElement {
  const hasSecondary = useHasSecondary(slot);
  const raised = useModule(slot, ({ line }) => line.secondaryRaised);
  const label = useLabelLines(usePrinted({ slot, hook: 'primary' })?.label ?? null);
  if (!hasSecondary) {
    const slim = { width: Math.max(104, height * 0.52), height: height * 0.67 };
    const isWideEnough = stickerFits({ ...label, ...labelRoom(slim.width, slim.height) });
    const bag = isWideEnough ? slim : { ...slim, width: Math.min(width - 4, slim.width + 24) };
    return (
      <View style={[styles.bags, { height }]}>
        <HungBag slot={slot} hook="primary" {...bag} drop={HOOK} chamber={height * 0.17} />
      </View>
    );
  }
  const hanger = height * 0.17;
  const set = { slot, width: width / 2 - 1, chamber: height * 0.11 };
  const lowest = height - RAIL - hanger - set.chamber - JOIN - 4;
  return (
    <View style={{ height }}>
      <View style={[styles.bags, styles.fill]}>
        <HungBag {...set} hook="primary" height={lowest - 6} drop={raised ? hanger : HOOK} />
        <HungBag
          {...set}
          hook="secondary"
          height={lowest - TOUCH_TARGET}
          drop={raised ? HOOK : hanger}
        />
      </View>
      <View style={[styles.join, { width: width / 2 + TUBE_WIDTH }]} />
    </View>
  );
});

interface HungBagProps extends Place {
  width: number;
  height: number;
  /** How far under the rail it hangs. */
  drop: number;
  chamber: number;
}

function HungBag({ width, height, drop, chamber, ...place }: HungBagProps): ReactElement {
  const printed = usePrinted(place);
  const hasSpare = useHasSpare(place);
  const loaded = useModule(place.slot, (module) => module.loaded);
  const isVacant = !printed && hasSpare;
  return (
    <View style={styles.set}>
      <View style={[styles.hook, { height: drop }]} />
      <LabelControl {...place}>
        {isVacant ? (
          <Vacancy slot={place.slot} width={width} height={height} />
        ) : (
          <LiveBag {...place} width={width} height={height}>
            {printed && <Label {...printed} {...labelRoom(width, height)} />}
          </LiveBag>
        )}
        {printed && hasSpare && <CornerMark icon={ArrowLeftRight} />}
      </LabelControl>
      <View style={[styles.set, styles.tubing]}>
        <Tube primed={loaded && !isVacant} />
        <LiveChamber {...place} height={chamber} />
        {place.hook === 'secondary' && <ClampControl {...place} />}
      </View>
    </View>
  );
}

/** A syringe's label is too small to read in the cradle, so it is called out above the module. */
export const SyringeTag = memo(function SyringeTag({
  slot,
  width,
  height,
}: HangingProps): ReactElement {
  const place: Place = { slot, hook: 'primary' };
  const printed = usePrinted(place);
  const hasSpare = useHasSpare(place);
  const tagWidth = Math.min(width - 6, 140);
  return (
    <View style={[styles.callout, { height }]}>
      {(printed || hasSpare) && (
        <>
          <LabelControl {...place} style={styles.tag}>
            {printed ? (
              <Label {...printed} width={tagWidth} maxHeight={height - 40} />
            ) : (
              <Vacancy slot={slot} width={tagWidth} height={76} />
            )}
            {printed && hasSpare && <CornerMark icon={ArrowLeftRight} />}
          </LabelControl>
          <View style={styles.leader} />
        </>
      )}
    </View>
  );
});

function Label({
  label,
  syringeSizeMl: size,
  ...room
}: Printed & { width: number; maxHeight: number }): ReactElement {
  const term = useTranslator(clinicalMessages);
  const { name, details } = useLabelLines(label);
  const lines = size ? [...details, term('syringeOf', { size })] : details;
  return <Sticker name={name} details={lines} {...room} />;
}

function Vacancy({ slot, ...size }: HangingProps): ReactElement {
  const t = useTranslator(bedsideMessages);
  const type = useModule(slot, (module) => module.type);
  return <EmptyHook {...size} label={t(`choose.${type}`)} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bags: { flexDirection: 'row', paddingTop: RAIL },
  set: { flex: 1, alignItems: 'center' },
  tubing: { alignSelf: 'stretch', paddingTop: 4 },
  hook: { width: 3, backgroundColor: pumpColors.steel },
  join: {
    height: JOIN,
    alignSelf: 'center',
    borderWidth: TUBE_WIDTH,
    borderTopWidth: 0,
    borderBottomLeftRadius: JOIN,
    borderBottomRightRadius: JOIN,
    borderColor: pumpColors.tube,
  },
  callout: { alignItems: 'center', justifyContent: 'flex-end' },
  tag: { minHeight: TOUCH_TARGET, justifyContent: 'flex-end', paddingTop: 12 },
  leader: { width: 2, height: 14, backgroundColor: pumpColors.edge },
});
