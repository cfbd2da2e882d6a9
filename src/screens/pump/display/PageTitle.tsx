import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelBadge } from '@/components/pump/ChannelBadge';
import { pumpColors } from '@/components/pump/pumpColors';
import { PumpText, SMALLEST_TEXT } from '@/components/pump/PumpText';
import type { Drug } from '@/services/clinical/drugSchema';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { pumpMessages } from '@/services/i18n/messages/pump';
import type { Slot } from '@/services/pump/slots';

import { Band } from './Band';
import { useDisplayType } from './useDisplayType';

interface PageTitleProps {
  slot?: Slot;
  title: string;
  detail?: string;
  /** Such as Bolus or Review. */
  tag?: string;
}

export function PageTitle({ slot, title, detail, tag }: PageTitleProps): ReactElement {
  const type = useDisplayType();
  return (
    <Band style={{ minHeight: type.titleHeight, paddingVertical: 1 }}>
      {slot && <ChannelBadge slot={slot} size={type.title + 7} selected />}
      <NameAndDetail name={title} detail={detail} size={type.title} />
      {tag && (
        <PumpText size={SMALLEST_TEXT} weight="semiBold" style={styles.tag}>
          {tag}
        </PumpText>
      )}
    </Band>
  );
}

interface NameAndDetailProps {
  name: string;
  detail?: string;
  size: number;
}

/** A name and then its concentration, which moves under a long name whole and is never cut. */
export function NameAndDetail({ name, detail, size }: NameAndDetailProps): ReactElement {
  const { small } = useDisplayType();
  return (
    <View style={styles.words}>
      <PumpText size={name.length > 24 ? small : size} weight="semiBold" numberOfLines={2}>
        {detail ? `${name} ` : name}
      </PumpText>
      {detail && (
        <PumpText size={small} color={pumpColors.displayQuiet}>
          {detail}
        </PumpText>
      )}
    </View>
  );
}

export function DrugTitle({
  drug,
  ...rest
}: Pick<PageTitleProps, 'slot' | 'tag'> & { drug: Drug | null }): ReactElement {
  const t = useTranslator(pumpMessages);
  const term = useTranslator(clinicalMessages);
  const format = useFormat();
  if (!drug) return <PageTitle {...rest} title={term('basicInfusion')} detail={t('noLimits')} />;
  return <PageTitle {...rest} title={format.text(drug.name)} detail={format.strength(drug)} />;
}

const styles = StyleSheet.create({
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: pumpColors.displayRule,
  },
});
