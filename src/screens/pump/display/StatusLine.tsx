import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';

import { PumpText } from '@/components/pump/PumpText';
import { colors } from '@/components/theme';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { byUrgency } from '@/services/pump/alarmPolicy';
import { batteryAlarmOf, batteryPct, powerSource } from '@/services/pump/power';
import { usePump } from '@/services/runtime/hooks';

import { useDerived } from '../useDerived';
import { Band, bandStyles } from './Band';
import { useDisplayType } from './useDisplayType';

const BATTERIES = [BatteryLow, BatteryMedium, BatteryFull];

/** The care area and the power. */
export function StatusLine(): ReactElement {
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const { small, bandHeight } = useDisplayType();
  const areaName = usePump((pump) => pump.careArea.name);
  const { source, pct, alarm } = useDerived(
    (pump) => pump.power,
    (power) => ({
      source: powerSource(power),
      pct: batteryPct(power),
      alarm: batteryAlarmOf(power),
    }),
  );
  const isInBanner = useDerived(
    (pump) => pump.alarms,
    (alarms) => byUrgency(alarms)[0]?.slot === null,
  );
  const namesAlarm = alarm !== null && !isInBanner;
  const color = alarm ? colors.caution : colors.displayQuiet;
  const PowerIcon = source === 'mains' ? Plug : (BATTERIES[Math.floor(pct / 34)] ?? BatteryFull);

  return (
    <Band style={{ minHeight: bandHeight }}>
      <PumpText size={small} color={colors.displayQuiet} numberOfLines={1} style={bandStyles.fill}>
        {format.text(areaName)}
      </PumpText>
      {!namesAlarm && <PowerIcon size={small + 2} color={color} />}
      <PumpText size={small} color={color}>
        {`${term(namesAlarm ? `alarm.${alarm}` : `power.${source}`)} · ${pct}%`}
      </PumpText>
    </Band>
  );
}
