import PointerIcon from 'lucide-react-native/icons/pointer';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pumpColors } from './pumpColors';

interface Pointing {
  /** The control that a guided walk wants pressed next. */
  id: string;
  withHand: boolean;
}

export const PointerContext = createContext<Pointing | null>(null);

/** Rings the control that it is in, while that is the one to press. */
export function Pointer({ id }: { id: string }): ReactElement | null {
  const pointing = useContext(PointerContext);
  if (pointing?.id !== id) return null;
  return (
    <View aria-hidden testID="pointer" style={styles.ring}>
      {pointing.withHand && (
        <View style={styles.hand}>
          <PointerIcon size={14} color={pumpColors.ink} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: 9,
    borderWidth: 3,
    borderColor: pumpColors.displayActive,
    boxShadow: `0 0 0 3px ${pumpColors.ink}`,
  },
  hand: {
    position: 'absolute',
    right: -3,
    bottom: -12,
    padding: 3,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: pumpColors.ink,
    backgroundColor: pumpColors.displayActive,
  },
});
