import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function Checkbox(props: ToggleProps): ReactElement {
  return (
    <ToggleRow {...props} role="checkbox">
      <View style={[styles.box, props.value && styles.ticked]}>
        {props.value && <Check size={16} strokeWidth={3} color={colors.surface} />}
      </View>
    </ToggleRow>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.control,
    borderWidth: 2,
    borderRadius: radius.sm,
  },
  ticked: { backgroundColor: colors.brand, borderColor: colors.brand },
});
