import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Select } from '@/components/form/Select';
import { Row } from '@/components/ui/Row';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { historyMessages } from '@/services/i18n/messages/history';
import { useServices } from '@/services/runtime/hooks';
import { useHistory } from '@/services/runtime/useHistory';
import { useStored } from '@/services/runtime/useStored';

import { daysBetween, dayStart, type DateRange } from './dateRange';

const DAYS_BACK = { today: 0, week: 6, month: 29 };
const CHOICES = ['all', 'today', 'week', 'month', 'chosen'] as const;

interface Dates {
  choice: (typeof CHOICES)[number];
  range: DateRange;
}

export const ALL_DATES: Dates = { choice: 'all', range: {} };

interface DateFilterProps {
  value: Dates;
  onChange: (dates: Dates) => void;
}

/** Only days that have a session are offered, so no date is typed and none can be wrong. */
function DayPickers({ value: { range }, onChange }: DateFilterProps): ReactElement | null {
  const t = useTranslator(historyMessages);
  const format = useFormat();
  const history = useHistory();
  const { value: days = [] } = useStored(
    'history',
    useCallback(async () => {
      const { items } = await history.listSessions();
      return [...new Set(items.map(({ startedAt }) => dayStart(startedAt)))];
    }, [history]),
  );
  const first = range.fromMs ?? days.at(-1);
  const last = range.toMs === undefined ? days[0] : dayStart(range.toMs, -1);
  if (first === undefined || last === undefined) return null;

  const options = [...new Set([...days, first, last])]
    .sort((a, b) => b - a)
    .map((day) => ({ value: day, label: format.date(day) }));
  const choose = (one: number, other: number): void =>
    onChange({ choice: 'chosen', range: daysBetween(one, other) });
  return (
    <Row style={styles.days}>
      <Select
        label={t('from')}
        options={options}
        value={first}
        onChange={(day) => choose(day, last)}
        style={styles.field}
      />
      <Select
        label={t('to')}
        options={options}
        value={last}
        onChange={(day) => choose(first, day)}
        style={styles.field}
      />
    </Row>
  );
}

export function DateFilter({ value, onChange }: DateFilterProps): ReactElement {
  const t = useTranslator(historyMessages);
  const { clock } = useServices();
  const choose = (choice: Dates['choice']): void => {
    const isOpen = choice === 'all' || choice === 'chosen';
    onChange({
      choice,
      range: isOpen ? {} : { fromMs: dayStart(clock.wallMs(), -DAYS_BACK[choice]) },
    });
  };
  return (
    <>
      <Select
        variant="inline"
        label={t('dates')}
        options={CHOICES.map((choice) => ({ value: choice, label: t(`dates.${choice}`) }))}
        value={value.choice}
        onChange={choose}
        style={styles.field}
      />
      {value.choice === 'chosen' && <DayPickers value={value} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  days: { width: '100%' },
  field: { flexGrow: 1, flexBasis: 150 },
});
