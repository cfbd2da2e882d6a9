import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/form/Checkbox';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShowMore } from '@/screens/import/useShowMore';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { transferMessages } from '@/services/i18n/messages/transfer';
import { useRuntime } from '@/services/runtime/hooks';
import { useSavedScenarios } from '@/services/runtime/useSavedScenarios';
import { useStored } from '@/services/runtime/useStored';

import { FileButtons } from './FileButtons';

export function PackSection(): ReactElement {
  const t = useTranslator(transferMessages);
  const common = useTranslator(commonMessages);
  const format = useFormat();
  const { library } = useRuntime();
  const savedScenarios = useSavedScenarios();
  const entries = useStored(
    'library',
    useCallback(() => library.countDrugs(), [library]),
  );
  const saved = useStored(
    'scenarios',
    useCallback(() => savedScenarios.list(), [savedScenarios]),
  );
  const scenarios = saved.value?.items ?? [];
  const [shown, moreButton] = useShowMore(scenarios);
  const [withLibrary, setWithLibrary] = useState(true);
  const [untickedIds, setUntickedIds] = useState<string[]>([]);
  const allIds = scenarios.map(({ id }) => id);
  const scenarioIds = new Set(allIds.filter((id) => !untickedIds.includes(id)));
  const hasContents = withLibrary || scenarioIds.size > 0;

  const tick = (id: string, ticked: boolean): void =>
    setUntickedIds(ticked ? untickedIds.filter((other) => other !== id) : [...untickedIds, id]);

  return (
    <Section title={t('pack')} description={t('packHelp')}>
      <Card>
        <Checkbox
          label={t('wholeLibrary')}
          hint={
            entries.value === undefined
              ? undefined
              : t('wholeLibraryHint', { count: entries.value })
          }
          value={withLibrary}
          onChange={setWithLibrary}
        />
        {saved.status === 'failed' && (
          <Banner
            tone="danger"
            message={t('readFailed')}
            action={{ label: common('tryAgain'), onPress: saved.retry }}
          />
        )}
        {saved.status === 'ready' && (
          <View>
            <Text variant="strong">{t('savedScenarios')}</Text>
            <Text variant="caption" tone="quiet">
              {t(scenarios.length > 0 ? 'scenariosHint' : 'noScenarios')}
            </Text>
            {scenarios.length > 1 && (
              <Checkbox
                label={t('allScenarios', { count: scenarios.length })}
                value={scenarioIds.size === scenarios.length}
                onChange={(ticked) => setUntickedIds(ticked ? [] : allIds)}
              />
            )}
            {shown.map(({ id, name }) => (
              <Checkbox
                key={id}
                label={format.text(name)}
                value={scenarioIds.has(id)}
                onChange={(ticked) => tick(id, ticked)}
              />
            ))}
            {moreButton}
          </View>
        )}
        {!hasContents && <Text tone="caution">{t('chooseContents')}</Text>}
        <FileButtons
          exportLabel={t('exportPack')}
          openLabel={t('openPack')}
          request={
            hasContents && saved.status !== 'loading'
              ? { kind: 'pack', withLibrary, scenarioIds }
              : null
          }
        />
      </Card>
    </Section>
  );
}
