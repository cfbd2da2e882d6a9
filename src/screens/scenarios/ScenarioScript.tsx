import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { memo, useCallback, type ReactElement } from 'react';

import { PageScroll } from '@/components/page/PageScroll';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { TalkingPoints } from '@/screens/debrief/TalkingPoints';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { editorStartMessages } from '@/services/i18n/messages/editorStart';
import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';
import { useSavedScenarios } from '@/services/runtime/useSavedScenarios';
import { useStored } from '@/services/runtime/useStored';
import type { Scenario } from '@/services/scenario/scenarioShape';
import { joinFacts } from '@/utils/joinFacts';

import type { ChosenScenario } from './chosenScenario';
import { ScriptSection } from './ScriptSection';
import { checksScript, startScript, stepsScript } from './scriptWords';
import { useScenarioActions } from './useScenarioActions';

function ScriptHeading({ scenario }: { scenario: Scenario }): ReactElement {
  const t = useTranslator(scenarioListMessages);
  const common = useTranslator(commonMessages);
  const { text, quantity } = useFormat();
  const { run, edit, duplicate } = useScenarioActions();
  const { name, level, lengthMin, careArea, builtIn } = scenario;
  const facts = [t(`level.${level}`), quantity(lengthMin, 'minutes'), text(careArea.name)];
  return (
    <Section title={text(name)} description={joinFacts(facts)}>
      <Row>
        <Button variant="primary" icon={Play} label={t('run')} onPress={() => run(scenario)} />
        {!builtIn && <Button icon={Pencil} label={common('edit')} onPress={() => edit(scenario)} />}
        <Button icon={Copy} label={common('duplicate')} onPress={() => duplicate(scenario)} />
      </Row>
    </Section>
  );
}

// Worked out once, and not again for each letter of a search.
const Script = memo(function Script({ scenario }: { scenario: Scenario }): ReactElement {
  const t = useTranslator(scenarioListMessages);
  const start = useTranslator(editorStartMessages);
  const locale = useLocale();
  const { text } = useFormat();
  return (
    <>
      <ScriptHeading scenario={scenario} />
      <ScriptSection title={start('title')} parts={startScript(scenario, locale)} />
      <ScriptSection title={t('steps')} parts={stepsScript(scenario, locale)} />
      <ScriptSection title={t('checks')} parts={checksScript(scenario, locale)} />
      <TalkingPoints
        objective={text(scenario.objective)}
        questions={scenario.questions.map((question) => text(question))}
        keyPoint={text(scenario.keyPoint)}
      />
    </>
  );
});

/** All that a scenario does, to read before running it. */
export function ScenarioScript({ chosen }: { chosen: ChosenScenario }): ReactElement {
  const t = useTranslator(scenarioListMessages);
  const saved = useSavedScenarios();
  const read = useCallback(
    async () => ('steps' in chosen ? chosen : (await saved.get(chosen.id)).value),
    [chosen, saved],
  );
  const { status, value } = useStored('scenarios', read);
  if (status === 'loading') return <Loading />;
  return (
    <PageScroll>
      {status === 'ready' && value ? (
        <Script scenario={value} />
      ) : (
        <Banner tone="danger" message={t('openFailed')} />
      )}
    </PageScroll>
  );
}
