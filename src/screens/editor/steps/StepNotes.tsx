import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { labelInWords, orderInWords } from '@/services/i18n/clinicalWords';
import { faultInWords } from '@/services/i18n/faultWords';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { controlMessages } from '@/services/i18n/messages/controls';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import { orderSchema } from '@/services/pump/orderSchema';
import type { StepDraft } from '@/services/scenario/authoring/stepDraft';
import { scenarioDrug } from '@/services/scenario/staging';
import { within } from '@/services/scenario/validation/fault';
import { hasText, LANGUAGES } from '@/utils/bilingual';

import { useEditor } from '../editorContext';
import type { Part } from '../fields/part';
import { COLUMNS } from './gridLayout';

/** A cell is too narrow for a reason, so the reasons stand under its row. */
export function CellFaults({ value, faults }: Part<StepDraft>): ReactElement[] {
  const t = useTranslator(editorStepMessages);
  const control = useTranslator(controlMessages);
  const locale = useLocale();
  return COLUMNS.flatMap((column) => {
    const [fault] = within(faults, [column]);
    if (!fault) return [];
    const isNoTime = column === 'offsetSec' && typeof value.offsetSec !== 'number';
    const reason = isNoTime ? control('notATime') : faultInWords(fault, locale);
    return (
      <Text key={column} variant="label" tone="danger" role="alert" style={styles.note}>
        {`${t(`column.${column}`)}: ${reason}`}
      </Text>
    );
  });
}

/** What a step does beyond its cells, so that nothing is hidden while its details are closed. */
export function StepSummary({ step }: { step: StepDraft }): ReactElement | null {
  const t = useTranslator(editorStepMessages);
  const start = useTranslator(editorStartMessages);
  const term = useTranslator(clinicalMessages);
  const locale = useLocale();
  const format = useFormat();
  const { drugs } = useEditor();
  const { site, container, batteryPct, orders, learnerCue, cue } = step;
  const translations = LANGUAGES.filter((each) => each !== locale.language && cue[each]);
  const notes = [
    site && term(`fault.${site}`),
    container && labelInWords(scenarioDrug({ drugs }, container.drugId), locale),
    batteryPct !== null && start('batteryAt', { level: batteryPct }),
    ...orders
      .map((order) => orderSchema.safeParse(order).data)
      .map((order) => t('ordered', { order: order ? orderInWords(order, locale) : '…' })),
    hasText(learnerCue) && t('shown', { text: format.text(learnerCue) }),
    ...translations.map((language) => `${language.toUpperCase()}: ${cue[language]}`),
  ].filter(Boolean);

  if (notes.length === 0) return null;
  return (
    <Text variant="caption" tone="quiet" style={styles.note}>
      {notes.join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: space.xs },
});
