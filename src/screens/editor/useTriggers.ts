import { useMemo } from 'react';

import type { Option } from '@/components/form/option';
import { useLocale } from '@/services/i18n/hooks';
import { actionMessages } from '@/services/i18n/messages/actions';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import { translator } from '@/services/i18n/translator';
import type { AwaitedTrigger } from '@/services/scenario/checkSchema';
import { AWAITED_ACTIONS } from '@/services/scenario/learnerActions';
import { triggerKey } from '@/services/scenario/triggerKeys';

import { useSlots } from './editorContext';

interface TriggerOption extends Option<string> {
  trigger: AwaitedTrigger;
}

/** Each learner's action that time can be counted from, on each of the scenario's channels. */
export function useTriggers(): TriggerOption[] {
  const locale = useLocale();
  const slots = useSlots();
  return useMemo(() => {
    const t = translator(editorStepMessages, locale);
    const nameOf = translator(actionMessages, locale);
    const triggers = [...slots, null].flatMap((slot) =>
      AWAITED_ACTIONS.map((action) => ({ action, slot })),
    );
    return triggers.map((trigger) => {
      const { slot } = trigger;
      const action = nameOf(trigger.action);
      const label = slot ? t('onChannel', { slot, action }) : t('onAnyChannel', { action });
      return { value: triggerKey(trigger), label, trigger };
    });
  }, [slots, locale]);
}
