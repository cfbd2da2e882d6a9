import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Door } from '@/components/pump/Door';
import { Key } from '@/components/pump/keys/Key';
import { Touchable } from '@/components/pump/keys/Touchable';
import { PumpingSegment } from '@/components/pump/PumpingSegment';
import { PumpText, SMALLEST_TEXT } from '@/components/pump/PumpText';
import { RollerClamp } from '@/components/pump/RollerClamp';
import { SyringeCradle } from '@/components/pump/Syringe';
import { colors, TOUCH_TARGET } from '@/components/theme';
import { useTranslator } from '@/services/i18n/hooks';
import { pumpMessages } from '@/services/i18n/messages/pump';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { useCommands } from '../useCommands';
import { useModule } from '../useDerived';
import { useLayout } from '../useLayout';
import { LiveSyringe } from './LiveDrawings';
import { useSpokenLabel, type Place } from './useContainer';

interface Styled {
  style?: StyleProp<ViewStyle>;
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <PumpText centered size={SMALLEST_TEXT} weight="semiBold" color={colors.ink}>
      {text}
    </PumpText>
  );
}

/** `height` is the bay's. On a phone it is small, and has its name under it. */
export const DoorControl = memo(function DoorControl({
  slot,
  height,
  style,
}: Styled & { slot: Slot; height: number }): ReactElement {
  const t = useTranslator(pumpMessages);
  const { isPhone } = useLayout();
  const { handle } = useCommands();
  const { type, open, loaded, air } = useModule(slot, (module) => ({
    type: module.type,
    open: module.doorOpen,
    loaded: module.loaded || module.doorOpen,
    air: module.line.air,
  }));
  const isNext = usePump(({ draft }) => draft?.slot === slot && draft.step === 'load');
  return (
    <Touchable
      testID={`module-${slot}-door`}
      aria-label={t(open ? 'door.open' : 'door.closed', { slot })}
      onPress={() => handle({ type: 'toggleDoor', slot })}
      style={style}
    >
      <View style={[styles.frame, isNext && styles.next, { height }]}>
        <Door open={open} height={height}>
          {type === 'pump' ? (
            <PumpingSegment height={height} loaded={loaded} air={air} />
          ) : (
            <SyringeCradle height={height}>
              {loaded && <LiveSyringe slot={slot} height={height} />}
            </SyringeCradle>
          )}
        </Door>
      </View>
      {isPhone && <Caption text={t('door')} />}
    </Touchable>
  );
});

export function ClampControl({
  slot,
  hook,
  height = 36,
  style = styles.clamp,
}: Place & Styled & { height?: number }): ReactElement {
  const t = useTranslator(pumpMessages);
  const { isPhone } = useLayout();
  const { handle } = useCommands();
  const open = useModule(slot, ({ line }) =>
    hook === 'primary' ? line.clampOpen : line.secondaryClampOpen,
  );
  return (
    <Touchable
      aria-label={t(`clamp.${hook}.${open ? 'open' : 'shut'}`, { slot })}
      onPress={() => handle({ type: 'toggleClamp', slot, hook })}
      style={[styles.centered, style]}
    >
      <RollerClamp open={open} height={height} />
      {isPhone && <Caption text={t(open ? 'clamp' : 'clampShut')} />}
      {!isPhone && !open && hook === 'primary' && (
        <View style={styles.beside}>
          <Caption text={t('clampShut')} />
        </View>
      )}
    </Touchable>
  );
}

export function ReleaseKey({ slot, style }: Styled & { slot: Slot }): ReactElement {
  const t = useTranslator(pumpMessages);
  const { handle } = useCommands();
  return (
    <Key
      testID={`module-${slot}-release`}
      label={t('release')}
      labelSize={useLayout().isPhone ? SMALLEST_TEXT : 14}
      aria-label={t('releaseModule', { slot })}
      onPress={() => handle({ type: 'releaseModule', slot })}
      style={style}
    />
  );
}

/** A bag or a syringe's label, which a tap enlarges. */
export function LabelControl({
  children,
  style,
  ...place
}: Place & Styled & { children: ReactNode }): ReactElement {
  const { read } = useCommands();
  return (
    <Touchable
      aria-label={useSpokenLabel(place)}
      onPress={() => read({ kind: 'container', ...place })}
      style={style}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', borderRadius: 9 },
  next: { boxShadow: `0 0 0 3px ${colors.displayActive}` },
  centered: { alignItems: 'center', justifyContent: 'center' },
  clamp: { height: TOUCH_TARGET, alignSelf: 'stretch' },
  beside: { position: 'absolute', left: '50%', paddingLeft: 16 },
});
