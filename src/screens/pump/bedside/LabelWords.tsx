import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { toMl, type Volume } from '@/services/pump/volume';

import { useLabelLines, type Printed } from '../modules/useContainer';

export const labelFrame = {
  padding: space.md,
  borderRadius: radius.md,
  borderWidth: 1,
  borderColor: colors.control,
};

export function LabelWords({
  label,
  syringeSizeMl,
  large,
}: Printed & { large?: boolean }): ReactElement {
  const term = useTranslator(clinicalMessages);
  const { name, details } = useLabelLines(label);
  return (
    <>
      <Text variant="strong" style={large ? styles.largeName : styles.name}>
        {name}
      </Text>
      {details.length > 0 && <Text style={large && styles.name}>{details.join(' ')}</Text>}
      {syringeSizeMl && <Text>{term('syringeOf', { size: syringeSizeMl })}</Text>}
    </>
  );
}

/** What can be read off the graduations: two figures. */
export function roughMl(volume: Volume): number {
  return Number(toMl(volume, 2).toPrecision(2));
}

const styles = StyleSheet.create({ largeName: { fontSize: 22 }, name: { fontSize: 18 } });
