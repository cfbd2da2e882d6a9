import type { ReactElement } from 'react';

import { Checkbox } from '@/components/form/Checkbox';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { TimeOffsetField } from '@/components/form/TimeOffsetField';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { POWER_SOURCES } from '@/services/pump/power';
import { joinFacts } from '@/utils/joinFacts';

import { Disclosure } from '../Disclosure';
import { useStartPart } from '../editorContext';
import { useField } from '../fields/useFields';

export function PowerPanel(): ReactElement {
  const t = useTranslator(editorStartMessages);
  const term = useTranslator(clinicalMessages);
  const power = useStartPart('power');
  const outletDead = useStartPart('outletDead');
  const battery = useStartPart('batteryPct');
  const delay = useStartPart('checkLineDelaySec');
  const batteryField = useField(battery);
  const delayField = useField(delay);
  const summary = [
    term(`power.${power.value}`),
    t('batteryAt', { level: battery.value ?? '…' }),
    outletDead.value && term('fault.deadOutlet'),
  ];

  return (
    <Disclosure
      title={t('powerAndLine')}
      summary={joinFacts(summary)}
      faults={[...battery.faults, ...delay.faults]}
    >
      <FieldRow minWidth={200}>
        <SegmentedControl
          label={t('power')}
          options={POWER_SOURCES.map((value) => ({ value, label: term(`power.${value}`) }))}
          {...power}
        />
        <NumberField
          label={t('batteryLevel')}
          unit="%"
          {...batteryField}
          onUnreadable={battery.onChange}
        />
        <TimeOffsetField
          label={t('checkLineDelay')}
          hint={t('checkLineDelayHint')}
          {...delayField}
          onUnreadable={delay.onChange}
        />
      </FieldRow>
      <Checkbox label={term('fault.deadOutlet')} hint={t('deadOutletHint')} {...outletDead} />
    </Disclosure>
  );
}
