import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, READING_WIDTH, space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { historyMessages } from '@/services/i18n/messages/history';
import type { Session } from '@/services/records/sessionSchema';
import { useHistory } from '@/services/runtime/useHistory';
import { useStoredList } from '@/services/runtime/useStored';

import { dayStart, type DateRange } from './dateRange';
import { ReadProblems } from './ReadProblems';
import { RenameSheet } from './RenameSheet';
import { SessionRow } from './SessionRow';
import { useDeleting } from './useDeleting';

interface SessionListProps {
  range: DateRange;
  controls: ReactNode;
  /** Shown in place of the rows. The controls stay mounted, and so keep the keyboard's focus. */
  instead: ReactNode;
  chosenId: string | null;
  onOpen: (sessionId: string) => void;
}

export function SessionList({
  range,
  controls,
  instead,
  chosenId,
  onOpen,
}: SessionListProps): ReactElement {
  const t = useTranslator(historyMessages);
  const format = useFormat();
  const history = useHistory();
  const { eraseAll } = useDeleting();
  const [renaming, setRenaming] = useState<Session | null>(null);
  const { items, unreadable, status, retry, loadMore } = useStoredList(
    'history',
    useCallback((limit) => history.listSessions({ ...range, limit }), [history, range]),
  );

  const emptiness = range.fromMs === undefined ? 'empty' : 'emptyRange';
  const whileListing = (
    <>
      <ReadProblems
        hasFailed={status === 'failed'}
        unreadable={unreadable.length}
        onRetry={retry}
      />
      {status === 'loading' && items.length === 0 && <Loading />}
      {status === 'ready' && items.length === 0 && (
        <EmptyState
          icon={CalendarClock}
          title={t(`${emptiness}.title`)}
          message={t(`${emptiness}.message`)}
        />
      )}
      {items.length + unreadable.length > 0 && (
        <Button
          variant="quietDanger"
          icon={Trash}
          label={t('eraseAll')}
          onPress={eraseAll}
          style={styles.erase}
        />
      )}
    </>
  );

  return (
    <>
      <FlatList
        data={instead ? [] : items}
        keyExtractor={({ id }) => id}
        initialNumToRender={14}
        onEndReached={instead ? undefined : loadMore}
        style={styles.list}
        contentContainerStyle={styles.column}
        ListHeaderComponent={
          <View style={styles.header}>
            {controls}
            {instead ?? whileListing}
          </View>
        }
        renderItem={({ item, index }) => {
          const previous = items[index - 1];
          const startsDay = !previous || dayStart(previous.startedAt) !== dayStart(item.startedAt);
          return (
            <>
              {startsDay && (
                <Text variant="heading" style={[styles.day, previous && styles.laterDay]}>
                  {format.date(item.startedAt)}
                </Text>
              )}
              <SessionRow
                session={item}
                selected={item.id === chosenId}
                onOpen={onOpen}
                onRename={setRenaming}
              />
            </>
          );
        }}
      />
      {renaming && <RenameSheet session={renaming} onClose={() => setRenaming(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.page },
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingBottom: space.xxl },
  header: { gap: space.md, padding: space.lg, paddingBottom: 0 },
  erase: { alignSelf: 'flex-end' },
  day: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  laterDay: { paddingTop: space.xl },
});
