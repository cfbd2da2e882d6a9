import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { dueInWords, stepInWords } from '@/screens/scenarios/stepWords';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { runnerMessages } from '@/services/i18n/messages/runner';
import { currentStep, isUnderWay, nextStep, type ScenarioRun } from '@/services/scenario/runner';

/** The cue to speak now. Before the first step, that is the handover. */
export function CurrentStep({ run }: { run: ScenarioRun }): ReactElement {
  const t = useTranslator(runnerMessages);
  const locale = useLocale();
  const { scenario } = run;
  const step = currentStep(run);
  const cue = useFormat().text(step?.cue ?? scenario.initialState.handover);
  const changes = step && stepInWords(scenario, step, locale);
  const place = { position: run.snapshots.length, total: scenario.steps.length };

  return (
    <View aria-live="polite" style={[styles.step, styles.current]}>
      <Text variant="small" tone="info">
        {step ? t('currentStep', place) : t('handover')}
      </Text>
      {cue ? <Text variant="strong">{cue}</Text> : null}
      {changes ? <Text variant="caption">{changes}</Text> : null}
    </View>
  );
}

export function NextStep({ run }: { run: ScenarioRun }): ReactElement | null {
  const t = useTranslator(runnerMessages);
  const locale = useLocale();
  const format = useFormat();
  if (!isUnderWay(run)) return null;
  const step = nextStep(run);
  const preview = step && (stepInWords(run.scenario, step, locale) || format.text(step.cue));

  return (
    <View style={styles.step}>
      <Text variant="label">{step ? dueInWords(run, step, locale) : t('noMoreSteps')}</Text>
      {preview ? (
        <Text variant="caption" tone="quiet">
          {preview}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 2, paddingHorizontal: space.sm },
  current: {
    paddingVertical: space.sm,
    backgroundColor: colors.brandTint,
    borderRadius: radius.sm,
  },
});
