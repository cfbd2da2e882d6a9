import { useRouter } from 'expo-router';

import { useConfirm } from '@/components/overlay/ConfirmProvider';
import { showNotice } from '@/components/overlay/notices';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';
import type { ScenarioSummary } from '@/services/records/scenarioSummary';
import { useServices } from '@/services/runtime/hooks';
import { useSavedScenarios } from '@/services/runtime/useSavedScenarios';
import type { Scenario } from '@/services/scenario/scenarioShape';

import { chooseScenario, chosenScenario } from './chosenScenario';
import { copyOfScenario } from './scenarioCopy';
import { useRunScenario } from './useRunScenario';

/** A built-in scenario is listed whole. A saved one is read only when it is used. */
export type ListedScenario = Scenario | ScenarioSummary;

export type ScenarioActions = Record<
  'run' | 'edit' | 'duplicate' | 'delete',
  (scenario: ListedScenario) => void
>;

export function useScenarioActions(): ScenarioActions {
  const t = useTranslator(scenarioListMessages);
  const common = useTranslator(commonMessages);
  const format = useFormat();
  const router = useRouter();
  const confirm = useConfirm();
  const { secrets, clock } = useServices();
  const scenarios = useSavedScenarios();
  const runScenario = useRunScenario();

  async function withWhole(listed: ListedScenario, act: (whole: Scenario) => void): Promise<void> {
    if ('steps' in listed) return act(listed);
    const found = await scenarios.get(listed.id).catch(() => null);
    if (found?.value) act(found.value);
    else showNotice(t('openFailed'), { tone: 'danger' });
  }

  function edit({ id }: ListedScenario): void {
    router.navigate({ pathname: '/editor', params: { id } });
  }

  async function duplicate(scenario: Scenario): Promise<void> {
    const copy = copyOfScenario(scenario, secrets.randomId(), clock.wallMs());
    const { saved } = await scenarios.save(copy);
    if (saved) edit(copy);
    else showNotice(common('saveFailed'), { tone: 'danger' });
  }

  async function remove({ id, name }: ListedScenario): Promise<void> {
    const isSure = await confirm({
      title: t('deleteTitle', { name: format.text(name) }),
      message: t('deleteText'),
      confirmLabel: common('delete'),
      destructive: true,
    });
    if (!isSure) return;
    if (chosenScenario.getState()?.id === id) chooseScenario(null);
    const { saved } = await scenarios.remove(id);
    if (!saved) showNotice(common('deleteFailed'), { tone: 'danger' });
  }

  return {
    run: (listed) => withWhole(listed, runScenario),
    edit,
    duplicate: (listed) => withWhole(listed, duplicate),
    delete: remove,
  };
}
