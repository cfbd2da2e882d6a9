import Pill from 'lucide-react-native/icons/pill';
import { memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { Select } from '@/components/form/Select';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Drug } from '@/services/clinical/drugSchema';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { commonMessages } from '@/services/i18n/messages/common';
import { libraryMessages } from '@/services/i18n/messages/library';
import { libraryFormMessages } from '@/services/i18n/messages/libraryForm';
import { useCareAreas, useRuntime } from '@/services/runtime/hooks';
import { useStored, useStoredList } from '@/services/runtime/useStored';
import { joinFacts } from '@/utils/joinFacts';

import { ListHeader } from './ListHeader';
import { UnreadableBanner } from './UnreadableBanner';

interface DrugListProps {
  /** Undefined shows every care area. */
  careAreaId: string | undefined;
  onCareAreaChange: (id: string | null) => void;
  selectedId: string | undefined;
  onSelect: (drug: Drug) => void;
  tabs: ReactNode;
  actions: ReactNode;
}

export function DrugList({
  careAreaId,
  onCareAreaChange,
  selectedId,
  onSelect,
  tabs,
  actions,
}: DrugListProps): ReactElement {
  const t = useTranslator(libraryMessages);
  const common = useTranslator(commonMessages);
  const format = useFormat();
  const { language } = useLocale();
  const { library } = useRuntime();
  const areaOptions = useCareAreas().map(({ id, name }) => ({
    value: id,
    label: format.text(name),
  }));
  const [typed, setTyped] = useState('');
  const search = typed.trim() || undefined;

  const drugs = useStoredList(
    'library',
    useCallback(
      (limit) => library.listDrugs({ language, careAreaId, search, limit }),
      [library, language, careAreaId, search],
    ),
  );
  const { value: count } = useStored(
    'library',
    useCallback(() => library.countDrugs({ careAreaId, search }), [library, careAreaId, search]),
  );

  const header = (
    <ListHeader>
      {tabs}
      {actions}
      <SearchField label={t('searchDrugs')} value={typed} onChange={setTyped} />
      <Row>
        <Select
          variant="inline"
          label={t('filter')}
          options={[{ value: null, label: t('allCareAreas') }, ...areaOptions]}
          value={careAreaId ?? null}
          onChange={onCareAreaChange}
          style={styles.area}
        />
        <Text variant="caption" tone="quiet" aria-live="polite">
          {count === undefined ? '' : t('entries', { count })}
        </Text>
      </Row>
      {count !== undefined && <UnreadableBanner />}
      {drugs.status === 'failed' && (
        <Banner
          tone="danger"
          message={t('readFailed')}
          action={{ label: common('tryAgain'), onPress: drugs.retry }}
        />
      )}
    </ListHeader>
  );
  const emptyKey = search ? 'noMatches' : 'noDrugs';
  const whileEmpty = {
    loading: <Loading />,
    ready: <EmptyState icon={Pill} title={t(emptyKey)} message={t(`${emptyKey}Help`)} />,
    failed: null,
  };

  return (
    <FlatList
      data={drugs.items}
      keyExtractor={(drug) => drug.id}
      initialNumToRender={12}
      onEndReached={drugs.loadMore}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={whileEmpty[drugs.status]}
      renderItem={({ item }) => (
        <DrugRow
          drug={item}
          areaName={areaOptions.find(({ value }) => value === item.careAreaId)?.label}
          selected={item.id === selectedId}
          onSelect={onSelect}
        />
      )}
    />
  );
}

interface DrugRowProps {
  drug: Drug;
  areaName: string | undefined;
  selected: boolean;
  onSelect: (drug: Drug) => void;
}

const DrugRow = memo(function DrugRow({
  drug,
  areaName,
  selected,
  onSelect,
}: DrugRowProps): ReactElement {
  const t = useTranslator(libraryFormMessages);
  const format = useFormat();
  const facts = [
    areaName,
    drug.doseUnit === 'minutes' ? t('intermittent') : format.unit(drug.doseUnit),
    drug.bolus && t('bolus'),
  ];
  return (
    <ListRow
      title={format.drug(drug)}
      subtitle={joinFacts(facts)}
      selected={selected}
      onPress={() => onSelect(drug)}
      testID="drug-row"
    />
  );
});

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
});
