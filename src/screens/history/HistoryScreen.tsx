import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/form/SegmentedControl';
import { InstructorPage } from '@/components/page/InstructorPage';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { historyMessages } from '@/services/i18n/messages/history';

import { ALL_DATES, DateFilter } from './DateFilter';
import { MostMissed } from './MostMissed';
import { SessionList } from './SessionList';
import { useExportResults } from './useExportResults';

const VIEWS = ['sessions', 'mostMissed'] as const;

export function HistoryScreen(): ReactElement {
  const t = useTranslator(historyMessages);
  const [view, setView] = useState<(typeof VIEWS)[number]>('sessions');
  const [dates, setDates] = useState(ALL_DATES);
  const { exportResults, isExporting } = useExportResults(dates.range);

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
      action={{ label: t('export'), icon: Download, busy: isExporting, onPress: exportResults }}
    >
      <SessionList
        range={dates.range}
        controls={controls}
        instead={view === 'mostMissed' ? <MostMissed range={dates.range} /> : null}
      />
    </InstructorPage>
  );
}

const styles = StyleSheet.create({
  views: { flexGrow: 2, flexBasis: 260 },
});
