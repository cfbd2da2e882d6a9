import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';
import type { Icon } from '../ui/icon';
import { PumpText } from './PumpText';

interface EmptyHookProps {
  width: number;
  height: number;
  label?: string;
}

/** The outline of a bag or a syringe that the learner has yet to choose. */
export function EmptyHook({ width, height, label }: EmptyHookProps): ReactElement {
  return (
    <View style={[styles.outline, { width, height }]}>
      <Plus size={22} color={colors.brandPressed} />
      {label && (
        <PumpText centered size={13} weight="semiBold" color={colors.brandPressed}>
          {label}
        </PumpText>
      )}
    </View>
  );
}

/** Says what a tap on a bag leads to. */
export function CornerMark({ icon: MarkIcon }: { icon: Icon }): ReactElement {
  return (
    <View style={styles.mark}>
      <MarkIcon size={12} color={colors.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: radius.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.control,
  },
  mark: {
    position: 'absolute',
    bottom: 0,
    right: -3,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
});
