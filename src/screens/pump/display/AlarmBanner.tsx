import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announcement } from '@/components/pump/Announcement';
import { ALARM_LOOK } from '@/components/pump/pumpColors';
import { PumpText } from '@/components/pump/PumpText';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { pumpMessages } from '@/services/i18n/messages/pump';
import { ALARM_POLICY, byUrgency, stopsDelivery, type Alarm } from '@/services/pump/alarmPolicy';
import { MS_PER_SECOND, realMsOf } from '@/services/pump/clock';
import { moduleState } from '@/services/pump/reading';
import { usePump } from '@/services/runtime/hooks';

import { useDerived } from '../useDerived';
import { Band, bandStyles } from './Band';
import { useDisplayType } from './useDisplayType';

/** The most urgent alarm, in words. Each module shows its own, and a screen reader is told of all. */
export function AlarmBanner(): ReactElement | null {
  const term = useTranslator(clinicalMessages);
  const alarms = useDerived((pump) => pump.alarms, byUrgency);
  const [first] = alarms;
  if (!first) return null;

  const spoken = ({ slot, kind }: Alarm): string => {
    const parts = [
      term(`priority.${ALARM_POLICY[kind].priority}`),
      slot && term('channel', { slot }),
      term(`alarm.${kind}`),
    ];
    return parts.filter(Boolean).join('. ');
  };
  return (
    <>
      <AlarmLine alarm={first} others={alarms.length - 1} />
      {alarms.map((alarm) => (
        <Announcement key={`${alarm.slot} ${alarm.kind}`} text={spoken(alarm)} />
      ))}
    </>
  );
}

function AlarmLine({ alarm, others }: { alarm: Alarm; others: number }): ReactElement {
  const t = useTranslator(pumpMessages);
  const term = useTranslator(clinicalMessages);
  const { small, bandHeight } = useDisplayType();
  const { slot, kind, silencedUntil } = alarm;
  const { ground, ink, marks } = ALARM_LOOK[ALARM_POLICY[kind].priority];
  const inKvo = usePump((pump) => slot !== null && moduleState(pump, slot) === 'kvo');
  const effect = stopsDelivery(alarm) ? t('stopped') : inKvo && term('state.kvo');

  return (
    <Band testID="alarm-banner" style={{ minHeight: bandHeight, backgroundColor: ground }}>
      <PumpText size={small} weight="semiBold" color={ink} style={bandStyles.fill}>
        {slot ? `${marks} ${slot} · ` : `${marks} `}
        <PumpText size={small} weight="bold" color={ink} style={styles.name}>
          {term(`alarm.${kind}`)}
        </PumpText>
        {effect && ` · ${effect}`}
      </PumpText>
      {others > 0 && (
        <PumpText size={small} weight="bold" color={ink}>
          {`+${others}`}
        </PumpText>
      )}
      {silencedUntil !== null && <Silence until={silencedUntil} ink={ink} />}
    </Band>
  );
}

function Silence({ until, ink }: { until: number; ink: string }): ReactElement {
  const t = useTranslator(pumpMessages);
  const { small } = useDisplayType();
  const seconds = usePump((pump) => Math.ceil((until - realMsOf(pump.clock)) / MS_PER_SECOND));
  const time = useFormat().clock(seconds);
  return (
    <View accessible role="timer" aria-label={t('silenced', { time })} style={styles.silence}>
      <BellOff size={small + 1} color={ink} />
      <PumpText size={small} weight="medium" color={ink}>
        {time}
      </PumpText>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { textTransform: 'uppercase' },
  silence: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
