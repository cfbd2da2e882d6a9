import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/components/theme';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { runnerMessages } from '@/services/i18n/messages/runner';
import { MS_PER_SECOND } from '@/services/pump/clock';
import type { ScenarioRun } from '@/services/scenario/runner';
import { useLive } from '@/services/runtime/hooks';

import { RunnerButtons } from './RunnerButtons';
import { CurrentStep, NextStep } from './Steps';

const TONE_OF_STATUS: Record<ScenarioRun['status'], Tone> = {
  running: 'success',
  held: 'caution',
  ended: 'neutral',
  stopped: 'neutral',
};

function NoScenario(): ReactElement {
  const t = useTranslator(runnerMessages);
  const router = useRouter();
  return (
    <>
      <Text variant="heading">{t('noScenario')}</Text>
      <Text variant="caption" tone="quiet">
        {t('noScenarioHint')}
      </Text>
      <Button
        variant="primary"
        icon={Play}
        label={t('chooseScenario')}
        onPress={() => router.navigate('/scenarios')}
      />
    </>
  );
}

function RunTitle({ run }: { run: ScenarioRun }): ReactElement {
  const t = useTranslator(runnerMessages);
  const format = useFormat();
  const time = format.clock(run.clockMs / MS_PER_SECOND);
  return (
    <Row style={styles.title}>
      <Text variant="heading" style={styles.name}>
        {format.text(run.scenario.name)}
      </Text>
      <Badge tone={TONE_OF_STATUS[run.status]} label={t(`status.${run.status}`, { time })} />
    </Row>
  );
}

export function Runner(): ReactElement {
  const run = useLive(({ state, practiceEvents }) => (practiceEvents ? null : state.run));
  if (!run) return <NoScenario />;
  return (
    <>
      <RunTitle run={run} />
      <RunnerButtons run={run} />
      <CurrentStep run={run} />
      <NextStep run={run} />
    </>
  );
}

const styles = StyleSheet.create({
  title: { rowGap: 2 },
  name: { flexGrow: 1, flexBasis: 160, fontSize: 16 },
});
