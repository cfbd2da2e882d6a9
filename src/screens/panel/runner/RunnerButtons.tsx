import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useRunScenario } from '@/screens/scenarios/useRunScenario';
import { useTranslator } from '@/services/i18n/hooks';
import { runnerMessages } from '@/services/i18n/messages/runner';
import { canRewind, isUnderWay, nextStep, type ScenarioRun } from '@/services/scenario/runner';

import { useCommand } from '../useCommand';

export function RunnerButtons({ run }: { run: ScenarioRun }): ReactElement {
  const t = useTranslator(runnerMessages);
  const send = useCommand();
  const runScenario = useRunScenario();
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
      {!isUnderWay(run) && (
        <Button
          variant="primary"
          icon={RotateCcw}
          label={t('runAgain')}
          onPress={() => runScenario(run.scenario)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
