import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';

import { Touchable } from '@/components/pump/keys/Touchable';
import { pumpColors } from '@/components/pump/pumpColors';
import { PumpText } from '@/components/pump/PumpText';
import type { Drug } from '@/services/clinical/drugSchema';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { pumpMessages } from '@/services/i18n/messages/pump';
import { SYRINGE_SIZES_ML, type Slot } from '@/services/pump/slots';
import { useCareAreas, usePump } from '@/services/runtime/hooks';

import { useScreenStore } from '../screenState';
import { useCommands } from '../useCommands';
import { ChoiceList, type Choice } from './ChoiceList';
import { PageTitle } from './PageTitle';
import { useDisplayType } from './useDisplayType';
import { useOfferedDrugs } from './useDrugList';

export function DrugPage({ slot }: { slot: Slot }): ReactElement {
  const t = useTranslator(pumpMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  const screen = useScreenStore();
  const { press } = useCommands();
  const isSecondary = usePump((pump) => pump.draft?.segment === 'secondary');
  const drugs = useOfferedDrugs();
  const rows = useMemo(() => [null, ...drugs], [drugs]);
  const list = useRef<FlatList<Drug | null>>(null);

  useEffect(() => {
    screen.setState({ soughtRow: null });
    return screen.subscribe(({ soughtRow }, before) => {
      if (!soughtRow || soughtRow === before.soughtRow) return;
      list.current?.scrollToIndex({ index: soughtRow.index, animated: false });
    });
  }, [screen]);

  const describe = (drug: Drug | null): Choice =>
    drug
      ? { id: `drug ${drug.id}`, name: format.text(drug.name), detail: format.strength(drug) }
      : { id: 'basic', name: term('basicInfusion') };
  return (
    <>
      <PageTitle
        slot={slot}
        title={t('drugLibrary')}
        tag={isSecondary ? term('segment.secondary') : undefined}
      />
      <ChoiceList
        ref={list}
        items={rows}
        describe={describe}
        onChoose={(drug) => press({ type: 'chooseDrug', drug })}
      />
    </>
  );
}

export function CareAreaPage(): ReactElement {
  const t = useTranslator(pumpMessages);
  const format = useFormat();
  const { press } = useCommands();
  const currentId = usePump((pump) => pump.careArea.id);
  return (
    <>
      <PageTitle title={t('careAreas')} />
      <ChoiceList
        items={useCareAreas()}
        describe={({ id, name }) => ({ id, name: format.text(name), current: id === currentId })}
        onChoose={(careArea) => press({ type: 'chooseCareArea', careArea })}
      />
    </>
  );
}

const SIZE_ROWS = [SYRINGE_SIZES_ML.slice(0, 4), SYRINGE_SIZES_ML.slice(4)];

/** Every size is in view, and none is marked: the pump cannot tell which is right. */
export function SyringeSizePage({ slot }: { slot: Slot }): ReactElement {
  const t = useTranslator(pumpMessages);
  const format = useFormat();
  const { title } = useDisplayType();
  const { press } = useCommands();
  return (
    <>
      <PageTitle slot={slot} title={t('syringeSize')} />
      {SIZE_ROWS.map((sizes, row) => (
        <View key={row} style={styles.sizes}>
          {sizes.map((sizeMl) => (
            <Touchable
              key={sizeMl}
              onPress={() => press({ type: 'chooseSyringeSize', sizeMl })}
              style={styles.size}
            >
              <PumpText size={title} weight="semiBold">
                {format.quantity(sizeMl, 'mL')}
              </PumpText>
            </Touchable>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sizes: { flex: 1, maxHeight: 90, flexDirection: 'row', gap: 4, padding: 4, paddingTop: 0 },
  size: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: pumpColors.displayField,
  },
});
