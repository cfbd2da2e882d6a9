import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Download from 'lucide-react-native/icons/download';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { InstructorPage } from '@/components/page/InstructorPage';
import { ListDetail } from '@/components/page/ListDetail';
import { PageScroll } from '@/components/page/PageScroll';
import { useWideLayout } from '@/components/page/useWideLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { historyMessages } from '@/services/i18n/messages/history';

import { ALL_DATES, DateFilter } from './DateFilter';
import { DebriefPane } from './DebriefPane';
import { MostMissed } from './MostMissed';
import { SessionList } from './SessionList';
import { useExportResults } from './useExportResults';

const VIEWS = ['sessions', 'mostMissed'] as const;
/** From this width the debrief's tables fit beside the list. */
const DEBRIEF_BESIDE_FROM = 1080;

export function HistoryScreen(): ReactElement {
  const t = useTranslator(historyMessages);
  const [view, setView] = useState<(typeof VIEWS)[number]>('sessions');
  const [dates, setDates] = useState(ALL_DATES);
  const { exportResults, isExporting } = useExportResults(dates.range);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const isWide = useWideLayout(DEBRIEF_BESIDE_FROM);

  const open = useCallback(
    (session: string) => {
      if (!isWide) return router.push({ pathname: '/debrief', params: { session } });
      setChosenId(session);
      setView('sessions');
    },
    [isWide],
  );

  const placeholder = <EmptyState icon={ClipboardCheck} title={t('choose')} />;
  const missed = view === 'mostMissed' ? <MostMissed range={dates.range} /> : null;
  const debrief = chosenId && (
    <DebriefPane key={chosenId} sessionId={chosenId} absent={placeholder} />
  );
  const beside = missed ? <PageScroll>{missed}</PageScroll> : debrief;
  // A tablet that is turned upright keeps its debrief open.
  const coversList = !isWide && !missed && chosenId !== null;
  const controls = (
    <Row>
      <SegmentedControl
        variant="inline"
        label={t('view')}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      <DateFilter value={dates} onChange={setDates} />
    </Row>
  );
  return (
    <InstructorPage
      title={t('title')}
      scroll={false}
      testID="history"
      onBack={coversList ? () => setChosenId(null) : undefined}
      action={{ label: t('export'), icon: Download, busy: isExporting, onPress: exportResults }}
    >
      <ListDetail
        besideFrom={DEBRIEF_BESIDE_FROM}
        list={
          <SessionList
            range={dates.range}
            controls={controls}
            instead={isWide ? null : missed}
            chosenId={missed ? null : chosenId}
            onOpen={open}
          />
        }
        detail={isWide || coversList ? beside : null}
        placeholder={placeholder}
      />
    </InstructorPage>
  );
}

const styles = StyleSheet.create({
  views: { flexGrow: 2, flexBasis: 260 },
});
