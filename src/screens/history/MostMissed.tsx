import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Select } from '@/components/form/Select';
import { colors, radius, space } from '@/components/theme';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { historyMessages } from '@/services/i18n/messages/history';
import type { Session } from '@/services/records/sessionSchema';
import { mostMissed, type MissedCheck } from '@/services/reports/results';
import { sessionResults } from '@/services/runtime/data/sessionResults';
import { useHistory } from '@/services/runtime/useHistory';
import { useStored } from '@/services/runtime/useStored';
import { NO_TEXT } from '@/utils/bilingual';
import { groupBy } from '@/utils/groupBy';

import type { DateRange } from './dateRange';
import { ReadProblems } from './ReadProblems';

function MissedBar({ text, missed, judged }: MissedCheck): ReactElement {
  const t = useTranslator(historyMessages);
  return (
    <View accessible style={styles.check} testID="missed-check">
      <Text>{text}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * missed) / judged}%` }]} />
      </View>
      <Text variant="label" tone="quiet">
        {t('missedIn', { missed, judged })}
      </Text>
    </View>
  );
}

function MissedChecks({ runs }: { runs: readonly Session[] }): ReactElement {
  const t = useTranslator(historyMessages);
  const locale = useLocale();
  const history = useHistory();
  const { status, value, retry } = useStored(
    null,
    useCallback(async () => {
      const unreadable: Session[] = [];
      const results = sessionResults(history, runs, (session) => unreadable.push(session));
      return { checks: await mostMissed(results, locale), unreadable };
    }, [history, runs, locale]),
  );
  if (status === 'loading') return <Loading />;
  const checks = status === 'ready' ? value?.checks : undefined;
  return (
    <>
      <ReadProblems
        hasFailed={status === 'failed'}
        unreadable={value?.unreadable.length ?? 0}
        onRetry={retry}
      />
      {checks?.length === 0 && <Banner tone="success" message={t('noneMissed')} />}
      {checks && checks.length > 0 && (
        <Card>
          {checks.map((check) => (
            <MissedBar key={check.text} {...check} />
          ))}
        </Card>
      )}
    </>
  );
}

/** For each scenario, which checks the class missed most. Only the chosen one's runs are read. */
export function MostMissed({ range }: { range: DateRange }): ReactElement {
  const t = useTranslator(historyMessages);
  const format = useFormat();
  const history = useHistory();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const {
    status,
    value: scenarios = [],
    retry,
  } = useStored(
    'history',
    useCallback(async () => {
      const runs = (await history.listSessions(range)).items.filter((each) => each.scenarioId);
      return groupBy(runs, ({ scenarioId }) => scenarioId);
    }, [history, range]),
  );
  const runs = scenarios.find(([latest]) => latest.scenarioId === chosenId) ?? scenarios[0];

  if (status === 'failed') return <ReadProblems hasFailed unreadable={0} onRetry={retry} />;
  if (status === 'loading') return <Loading />;
  if (!runs)
    return <EmptyState icon={ListChecks} title={t('noRuns.title')} message={t('noRuns.message')} />;
  return (
    <>
      <Select
        label={t('column.scenario')}
        hint={t('runs', { count: runs.length })}
        options={scenarios.map((each) => ({
          value: each[0].scenarioId,
          label: format.text(each[0].scenarioName ?? NO_TEXT),
          description: t('runs', { count: each.length }),
        }))}
        value={runs[0].scenarioId}
        onChange={setChosenId}
      />
      <MissedChecks runs={runs} />
    </>
  );
}

const styles = StyleSheet.create({
  check: { gap: space.xs },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.pressed },
  bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.alarm },
});
