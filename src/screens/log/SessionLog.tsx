import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { logMessages } from '@/services/i18n/messages/log';
import { useHistory } from '@/services/runtime/useHistory';
import { useStoredList } from '@/services/runtime/useStored';

import { EventRow } from './EventRow';
import { LogFilters, STORY_TYPES, type LogView } from './LogFilters';

export function SessionLog({ sessionId }: { sessionId: string }): ReactElement {
  const t = useTranslator(logMessages);
  const common = useTranslator(commonMessages);
  const history = useHistory();
  const [view, setView] = useState<LogView>({ types: [], newestFirst: false });
  const isFiltered = view.types.length > 0;
  const types = isFiltered ? view.types : STORY_TYPES;
  const { newestFirst } = view;
  const load = useCallback(
    (limit: number) => history.listEvents({ sessionId, types, newestFirst, limit }),
    [history, sessionId, types, newestFirst],
  );
  const { items, unreadable, status, retry, loadMore } = useStoredList('events', load);

  if (status === 'failed') {
    const tryAgain = { label: common('tryAgain'), onPress: retry };
    return <EmptyState title={t('loadFailed')} action={tryAgain} />;
  }
  if (status === 'ready' && !isFiltered && items.length + unreadable.length === 0) {
    return <EmptyState icon={ScrollText} title={t('noEvents')} message={t('noEventsHint')} />;
  }

  const showAll = { label: t('showAll'), onPress: () => setView({ ...view, types: [] }) };
  return (
    <>
      <LogFilters view={view} onChange={setView} />
      {unreadable.length > 0 && (
        <Banner tone="caution" message={t('unreadable', { count: unreadable.length })} />
      )}
      {status === 'loading' ? (
        <Loading />
      ) : (
        <FlatList
          role="log"
          aria-label={t('title')}
          tabIndex={0}
          data={items}
          keyExtractor={({ seq }) => String(seq)}
          renderItem={({ item }) => <EventRow event={item} />}
          initialNumToRender={16}
          windowSize={9}
          onEndReached={loadMore}
          ListEmptyComponent={<EmptyState title={t('noMatches')} action={showAll} />}
          testID="log-events"
          style={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, outlineOffset: -2 },
});
