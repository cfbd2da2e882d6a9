import { useCallback, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { CareArea } from '@/services/clinical/drugSchema';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { libraryMessages } from '@/services/i18n/messages/library';
import { useCareAreas, useRuntime } from '@/services/runtime/hooks';
import { useStored } from '@/services/runtime/useStored';

import { ListHeader } from './ListHeader';
import { useDefaultCareAreaId } from './useDefaultCareAreaId';

interface CareAreaListProps {
  selectedId: string | undefined;
  onSelect: (area: CareArea) => void;
  tabs: ReactNode;
}

export function CareAreaList({ selectedId, onSelect, tabs }: CareAreaListProps): ReactElement {
  return (
    <FlatList
      data={useCareAreas()}
      keyExtractor={(area) => area.id}
      ListHeaderComponent={<ListHeader>{tabs}</ListHeader>}
      renderItem={({ item }) => (
        <CareAreaRow area={item} selected={item.id === selectedId} onPress={() => onSelect(item)} />
      )}
    />
  );
}

interface CareAreaRowProps {
  area: CareArea;
  selected: boolean;
  onPress: () => void;
}

function CareAreaRow({ area, ...row }: CareAreaRowProps): ReactElement {
  const t = useTranslator(libraryMessages);
  const format = useFormat();
  const { library } = useRuntime();
  const isDefault = useDefaultCareAreaId() === area.id;
  const { value: count } = useStored(
    'library',
    useCallback(() => library.countDrugs({ careAreaId: area.id }), [library, area.id]),
  );
  const maxima = t('areaMaxima', { weight: area.maxWeightKg, rate: area.maxRateMlH });

  return (
    <ListRow
      {...row}
      title={format.text(area.name)}
      subtitle={count === undefined ? maxima : `${maxima} · ${t('entries', { count })}`}
    >
      {isDefault && <Badge tone="info" label={t('default')} />}
    </ListRow>
  );
}
