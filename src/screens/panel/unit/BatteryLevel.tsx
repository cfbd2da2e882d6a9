import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Slider } from '@/components/form/Slider';
import { TextField } from '@/components/form/TextField';
import { space } from '@/components/theme';
import { useTranslator } from '@/services/i18n/hooks';
import { panelMessages } from '@/services/i18n/messages/panel';
import { BATTERY_RANGE_PCT, batteryPct } from '@/services/pump/power';
import { usePump, useServices } from '@/services/runtime/hooks';

import { useCommand } from '../useCommand';

const TYPING_PAUSE_MS = 2000;
const FIELD_WIDTH = 88;

function readLevel(text: string | null): number | null {
  const isLevel =
    text !== null && /^\s*\d+\s*$/.test(text) && Number(text) <= BATTERY_RANGE_PCT.max;
  return isLevel ? Number(text) : null;
}

/** The 5 of a half-typed 50 must not sound the low battery alarm. */
function mayGoOn(level: number): boolean {
  return level > 0 && level * 10 <= BATTERY_RANGE_PCT.max;
}

export function BatteryLevel(): ReactElement {
  const t = useTranslator(panelMessages);
  const send = useCommand();
  const { clock } = useServices();
  const { fontScale } = useWindowDimensions();
  const level = usePump((pump) => batteryPct(pump.power));
  const [typed, setTyped] = useState<string | null>(null);
  const typedLevel = readLevel(typed);
  const isInvalid = Boolean(typed) && typedLevel === null;
  const setLevel = (chosen: number): void => send({ type: 'setBattery', batteryPct: chosen });

  const type = (text: string): void => {
    setTyped(text);
    const chosen = readLevel(text);
    if (chosen !== null && !mayGoOn(chosen)) setLevel(chosen);
  };
  const finishTyping = (): void => {
    if (typedLevel !== null && mayGoOn(typedLevel)) setLevel(typedLevel);
    setTyped(null);
  };

  const finishUnasked = useEffectEvent(finishTyping);
  useEffect(() => () => finishUnasked(), []);
  useEffect(() => {
    if (typedLevel !== null) return clock.after(TYPING_PAUSE_MS, () => finishUnasked());
  }, [clock, typedLevel]);

  return (
    <Field
      label={t('batteryLevel')}
      error={isInvalid ? t('batteryRange') : undefined}
      style={styles.field}
    >
      <View style={styles.controls}>
        <Slider
          variant="inline"
          label={t('batteryLevel')}
          {...BATTERY_RANGE_PCT}
          value={level}
          valueText={t('percent', { level })}
          onCommit={(chosen) => {
            setTyped(null);
            setLevel(chosen);
          }}
          style={styles.slider}
        />
        <TextField
          variant="cell"
          label={t('batteryLevel')}
          unit="%"
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          invalid={isInvalid}
          value={typed ?? String(level)}
          onChange={type}
          onBlur={finishTyping}
          testID="battery-level"
          style={{ minWidth: FIELD_WIDTH * fontScale }}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // It alone gives way when a battery alarm appears beside it.
  field: { flexGrow: 1000, flexBasis: 220 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1 },
});
