import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';

import { chooseScenario } from './chosenScenario';
import type { ListedScenario, ScenarioActions } from './useScenarioActions';

const BUILT_IN_ACTIONS = [{ action: 'duplicate', icon: Copy, tone: 'info' }] as const;
const OWN_ACTIONS = [
  { action: 'delete', icon: Trash, tone: 'danger' },
  { action: 'edit', icon: Pencil, tone: 'info' },
  ...BUILT_IN_ACTIONS,
] as const;

interface ScenarioRowProps {
  scenario: ListedScenario;
  /** Counts from 1. */
  position: number;
  selected: boolean;
  actions: ScenarioActions;
}

export function ScenarioRow({
  scenario,
  position,
  selected,
  actions,
}: ScenarioRowProps): ReactElement {
  const t = useTranslator(scenarioListMessages);
  const common = useTranslator(commonMessages);
  const format = useFormat();
  const name = format.text(scenario.name);
  const named = (action: string): string => t('actionOn', { action, name });

  const buttons = (
    <>
      {(scenario.builtIn ? BUILT_IN_ACTIONS : OWN_ACTIONS).map(({ action, ...look }) => (
        <IconButton
          key={action}
          {...look}
          label={named(common(action))}
          onPress={() => actions[action](scenario)}
        />
      ))}
      <Button
        variant="primary"
        icon={Play}
        label={t('run')}
        accessibilityLabel={named(t('run'))}
        onPress={() => actions.run(scenario)}
        testID={`run-scenario-${position}`}
      />
    </>
  );

  return (
    <ListRow
      title={name}
      subtitle={format.text(scenario.objective)}
      actions={buttons}
      selected={selected}
      onPress={() => chooseScenario(scenario)}
    >
      <Row>
        <Badge label={t(`level.${scenario.level}`)} />
        <Badge label={format.quantity(scenario.lengthMin, 'minutes')} />
      </Row>
    </ListRow>
  );
}
