import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { colors, space } from '@/components/theme';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { scenarioListMessages } from '@/services/i18n/messages/scenarioList';
import { setWorkMessages } from '@/services/i18n/messages/setWork';

import type { ChosenScenario } from './chosenScenario';
import { ScenarioRow } from './ScenarioRow';
import { useScenarioActions } from './useScenarioActions';
import { useScenarioList } from './useScenarioList';

interface ScenarioListProps {
  chosen: ChosenScenario | null;
  create: ButtonProps;
}

function GroupHeading({ builtIn }: { builtIn: boolean }): ReactElement {
  const t = useTranslator(scenarioListMessages);
  return (
    <View style={styles.heading}>
      <Section
        title={t(builtIn ? 'builtIn' : 'saved')}
        description={builtIn ? t('builtInHint') : undefined}
      />
    </View>
  );
}

export function ScenarioList({ chosen, create }: ScenarioListProps): ReactElement {
  const t = useTranslator(scenarioListMessages);
  const common = useTranslator(commonMessages);
  const setWork = useTranslator(setWorkMessages);
  const router = useRouter();
  const actions = useScenarioActions();
  const [query, setQuery] = useState('');
  const { items, unreadable, status, retry, loadMore } = useScenarioList(query);

  const header = (
    <View style={styles.header}>
      <SearchField label={t('search')} value={query} onChange={setQuery} />
      <Row>
        <Button icon={Package} label={t('packs')} onPress={() => router.navigate('/transfer')} />
        <Button
          icon={ListChecks}
          label={setWork('title')}
          onPress={() => router.navigate('/set-work')}
        />
      </Row>
      {status === 'failed' && (
        <Banner
          tone="danger"
          message={t('loadFailed')}
          action={{ label: common('tryAgain'), onPress: retry }}
        />
      )}
      {unreadable.length > 0 && (
        <Banner tone="caution" message={t('unreadable', { count: unreadable.length })} />
      )}
    </View>
  );

  function footer(): ReactElement | null {
    if (status !== 'ready') return status === 'loading' ? <Loading /> : null;
    if (query.trim()) return items.length === 0 ? <EmptyState title={t('noMatches')} /> : null;
    if (items.some(({ builtIn }) => !builtIn)) return null;
    return (
      <>
        <GroupHeading builtIn={false} />
        <EmptyState title={t('noneSaved')} action={{ ...create, label: t('createFirst') }} />
      </>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ builtIn, id }) => `${builtIn} ${id}`}
      renderItem={({ item, index }) => (
        <>
          {item.builtIn !== items[index - 1]?.builtIn && <GroupHeading builtIn={item.builtIn} />}
          <ScenarioRow
            scenario={item}
            position={index + 1}
            selected={item.id === chosen?.id && item.builtIn === chosen.builtIn}
            actions={actions}
          />
        </>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer()}
      initialNumToRender={16}
      onEndReached={loadMore}
      keyboardShouldPersistTaps="handled"
      aria-busy={status === 'loading'}
      testID="scenario-list"
      contentContainerStyle={styles.column}
    />
  );
}

const styles = StyleSheet.create({
  column: { paddingBottom: space.xxl },
  header: { gap: space.sm, padding: space.lg, paddingBottom: 0 },
  heading: {
    padding: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    borderBottomColor: colors.edge,
    borderBottomWidth: 1,
  },
});
