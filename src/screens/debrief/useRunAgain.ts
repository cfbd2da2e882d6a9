import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import type { ButtonProps } from '@/components/ui/Button';
import { useRunScenario } from '@/screens/scenarios/useRunScenario';
import { useTranslator } from '@/services/i18n/hooks';
import { runnerMessages } from '@/services/i18n/messages/runner';
import type { Scenario } from '@/services/scenario/scenarioShape';

/** The button that starts a session's scenario afresh, if the session had one. */
export function useRunAgain(scenario: Scenario | null | undefined): ButtonProps | undefined {
  const label = useTranslator(runnerMessages)('runAgain');
  const runScenario = useRunScenario();
  return scenario ? { label, icon: RotateCcw, onPress: () => runScenario(scenario) } : undefined;
}
