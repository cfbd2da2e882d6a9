import Replace from 'lucide-react-native/icons/replace';
import Spline from 'lucide-react-native/icons/spline';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { panelMessages } from '@/services/i18n/messages/panel';
import { INJECTABLE_ALARMS, type InjectableAlarm } from '@/services/pump/alarmPolicy';
import { hasAlarm } from '@/services/pump/alarms';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { toneOfAlarm } from '../ActiveAlarms';
import type { LiveAction } from '../live/LiveActionSheet';
import { PanelKey } from '../PanelKey';
import { useCommand } from '../useCommand';

/** A label breaks here, so that its key is as wide as its longer line at any text size. */
const LAST_SPACE = / (?=\S+$)/;
/** A little short of 100, so that no rounding pushes a row's last key down. */
const WHOLE_ROW_PCT = 99.9;

interface ChannelKeysProps {
  slot: Slot;
  /** Fewer stand in a row where larger text needs the room. */
  keysAcross: number;
  onAction: (action: LiveAction) => void;
}

function AlarmKey({ slot, kind }: { slot: Slot; kind: InjectableAlarm }): ReactElement {
  const t = useTranslator(panelMessages);
  const term = useTranslator(clinicalMessages);
  const isLong = kind === 'nearEnd' || kind === 'moduleDetached';
  const alarm = isLong ? t(`short.${kind}`) : term(`alarm.${kind}`);
  const send = useCommand();
  const isActive = usePump((pump) => hasAlarm(pump, slot, kind));
  return (
    <PanelKey
      label={alarm.replace(LAST_SPACE, '\n')}
      accessibilityLabel={t('inject', { alarm, slot })}
      lit={isActive ? toneOfAlarm(kind) : undefined}
      onPress={() => send({ type: 'injectAlarm', slot, kind, site: null })}
      testID={`inject-${slot}-${kind}`}
    />
  );
}

export function ChannelKeys({ slot, keysAcross, onAction }: ChannelKeysProps): ReactElement {
  const t = useTranslator(panelMessages);
  const send = useCommand();
  const tools = [
    { name: 'fault', icon: Spline, onPress: () => onAction({ kind: 'fault', slot }) },
    { name: 'hang', icon: Replace, onPress: () => onAction({ kind: 'hang', slot }) },
    { name: 'detach', icon: Unlink, onPress: () => send({ type: 'detach', slot }) },
  ] as const;

  return (
    <>
      <Text variant="small" tone="quiet" style={styles.caption}>
        {t('injectAlarm')}
      </Text>
      <View style={styles.grid}>
        {INJECTABLE_ALARMS.map((kind) => (
          <View key={kind} style={[styles.cell, { minWidth: `${WHOLE_ROW_PCT / keysAcross}%` }]}>
            <AlarmKey slot={slot} kind={kind} />
          </View>
        ))}
      </View>
      <View style={styles.keys}>
        {tools.map(({ name, ...tool }) => (
          <PanelKey
            key={name}
            {...tool}
            label={t(name)}
            accessibilityLabel={t('onChannel', { action: t(name), slot })}
            testID={`${name}-${slot}`}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: space.xs, paddingLeft: 2, borderTopColor: colors.line, borderTopWidth: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { maxWidth: '100%', padding: 2 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
