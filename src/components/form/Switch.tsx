import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function Switch(props: ToggleProps): ReactElement {
  return (
    <ToggleRow {...props} role="switch">
      <View style={[styles.track, props.value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </ToggleRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.control },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.surface },
});
