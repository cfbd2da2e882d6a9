import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radius, space, tones, TOUCH_TARGET, type Tone } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { panelMessages } from '@/services/i18n/messages/panel';
import { ALARM_POLICY, byUrgency, type Alarm, type AlarmKind } from '@/services/pump/alarmPolicy';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

import { useCommand } from './useCommand';

export function toneOfAlarm(kind: AlarmKind): Tone {
  return ALARM_POLICY[kind].priority === 'high' ? 'danger' : 'caution';
}

function ActiveAlarm({ slot, kind, causeCleared }: Alarm): ReactElement {
  const t = useTranslator(panelMessages);
  const term = useTranslator(clinicalMessages);
  const send = useCommand();
  const tone = toneOfAlarm(kind);
  const { ground, ink } = tones[tone];
  return (
    <Pressable
      role="button"
      disabled={causeCleared}
      onPress={() => send({ type: 'clearCause', slot, kind })}
      style={({ pressed }) => [
        styles.alarm,
        { backgroundColor: pressed ? colors.pressed : ground },
        { borderColor: causeCleared ? ground : ink },
      ]}
    >
      <Text variant="small" tone={tone}>
        {term(`alarm.${kind}`)}
      </Text>
      <Text variant={causeCleared ? 'caption' : 'label'}>
        {t(causeCleared ? 'causeFixed' : 'clearCause')}
      </Text>
    </Pressable>
  );
}

/** A channel's alarms, or with a null slot the unit's. A tap clears an alarm's cause. */
export function ActiveAlarms({ slot }: { slot: Slot | null }): ReactElement[] {
  const alarms = usePump((pump) => pump.alarms).filter((alarm) => alarm.slot === slot);
  return byUrgency(alarms).map((alarm) => <ActiveAlarm key={alarm.kind} {...alarm} />);
}

const styles = StyleSheet.create({
  alarm: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
