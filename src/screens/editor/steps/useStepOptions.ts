import { useMemo } from 'react';

import type { Option } from '@/components/form/option';
import { useLocale } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import { translator, type Translator } from '@/services/i18n/translator';
import { INJECTABLE_ALARMS } from '@/services/pump/alarmPolicy';
import { CLOCK_SPEEDS } from '@/services/pump/clock';
import { SILENT_FAULTS } from '@/services/pump/commands';
import { POWER_SOURCES } from '@/services/pump/power';
import type { AwaitedTrigger } from '@/services/scenario/checkSchema';
import type { ScenarioStep } from '@/services/scenario/scenarioShape';
import type { StepEvent } from '@/services/scenario/stepEvents';
import { triggerKey } from '@/services/scenario/triggerKeys';

import { useSlots } from '../editorContext';
import { useTriggers } from '../useTriggers';

const EMPTY_CELL = '—';

export interface StepOptions {
  waitFor: (Option<string> & { trigger: AwaitedTrigger | null })[];
  moduleSlot: Option<ScenarioStep['moduleSlot']>[];
  event: Option<StepEvent>[];
  power: Option<ScenarioStep['power']>[];
  clockSpeed: Option<ScenarioStep['clockSpeed']>[];
}

function eventOptions(
  t: Translator<typeof editorStepMessages>,
  term: Translator<typeof clinicalMessages>,
): Option<StepEvent>[] {
  const first = ['none', 'end'] as const;
  const last = ['attach', 'detach', 'hang', 'hangSecondary'] as const;
  return [
    ...first.map((value) => ({ value, label: t(`event.${value}`) })),
    ...INJECTABLE_ALARMS.map((value) => ({
      value,
      label: term(`alarm.${value}`),
      description: t('alarm'),
    })),
    ...SILENT_FAULTS.map((value) => ({
      value,
      label: term(`fault.${value}`),
      description: t('silentFault'),
    })),
    ...last.map((value) => ({ value, label: t(`event.${value}`) })),
  ];
}

/** What each column offers, built once for all the rows. */
export function useStepOptions(): StepOptions {
  const locale = useLocale();
  const slots = useSlots();
  const triggers = useTriggers();
  return useMemo(() => {
    const t = translator(editorStepMessages, locale);
    const term = translator(clinicalMessages, locale);
    const start = { value: triggerKey(null), label: t('start'), description: t('startHint') };
    const same = { value: 'unchanged', label: EMPTY_CELL, description: t('unchanged') } as const;
    return {
      waitFor: [{ ...start, trigger: null }, ...triggers],
      moduleSlot: [
        { value: null, label: EMPTY_CELL, description: t('noModule') },
        ...slots.map((slot) => ({ value: slot, label: slot })),
      ],
      event: eventOptions(t, term),
      power: [same, ...POWER_SOURCES.map((value) => ({ value, label: term(`power.${value}`) }))],
      clockSpeed: [same, ...CLOCK_SPEEDS.map((value) => ({ value, label: `${value}x` }))],
    };
  }, [locale, slots, triggers]);
}
