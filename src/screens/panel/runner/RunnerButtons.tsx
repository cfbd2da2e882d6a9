import { useRouter } from 'expo-router';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useRunAgain } from '@/screens/debrief/useRunAgain';
import { useTranslator } from '@/services/i18n/hooks';
import { runnerMessages } from '@/services/i18n/messages/runner';
import { canRewind, isUnderWay, nextStep, type ScenarioRun } from '@/services/scenario/runner';

import { useCommand } from '../useCommand';

function AfterTheEnd({ run }: { run: ScenarioRun }): ReactElement {
  const t = useTranslator(runnerMessages);
  const router = useRouter();
  const runAgain = useRunAgain(run.scenario);
  return (
    <Row>
      <Button
        variant="primary"
        label={t('openDebrief')}
        onPress={() => router.navigate('/debrief')}
        style={styles.button}
      />
      {runAgain && <Button {...runAgain} style={styles.button} />}
    </Row>
  );
}

export function RunnerButtons({ run }: { run: ScenarioRun }): ReactElement {
  const t = useTranslator(runnerMessages);
  const send = useCommand();
  return (
    <>
      <Row>
        <Button
          label={t('previous')}
          disabled={!canRewind(run)}
          onPress={() => send({ type: 'previousStep' })}
          testID="scenario-previous"
          style={styles.button}
        />
        <Button
          label={t('stop')}
          disabled={!isUnderWay(run)}
          onPress={() => send({ type: 'stopScenario' })}
          testID="scenario-stop"
          style={styles.button}
        />
        <Button
          variant="primary"
          icon={SkipForward}
          label={t('next')}
          disabled={!nextStep(run)}
          onPress={() => send({ type: 'nextStep' })}
          testID="scenario-next"
          style={styles.button}
        />
      </Row>
      {!isUnderWay(run) && <AfterTheEnd run={run} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
