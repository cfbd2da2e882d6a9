import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pumpColors } from './pumpColors';
import { lineHeightOf, PumpText, SMALLEST_TEXT } from './PumpText';
import { linesNeeded } from './textFit';

const FRAME = 6;

interface StickerProps {
  name: string;
  details: string[];
  width: number;
  maxHeight: number;
}

/** The label on a bag or a syringe. Where its words would not fit, it asks to be enlarged. */
export function Sticker({ name, details, width, maxHeight }: StickerProps): ReactElement {
  const room = Math.floor((maxHeight - FRAME) / lineHeightOf(SMALLEST_TEXT));
  const needed = [name, ...details].reduce(
    (lines, text) => lines + linesNeeded(text, SMALLEST_TEXT, width - FRAME),
    0,
  );
  if (needed > room) {
    return (
      <View style={[styles.sticker, styles.blank]}>
        <ZoomIn size={18} color={pumpColors.quietInk} />
      </View>
    );
  }
  return (
    <View style={[styles.sticker, { width }]}>
      <PumpText centered size={SMALLEST_TEXT} weight="semiBold" color={pumpColors.ink}>
        {name}
      </PumpText>
      {details.map((detail) => (
        <PumpText key={detail} centered size={SMALLEST_TEXT} color={pumpColors.ink}>
          {detail}
        </PumpText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    paddingVertical: 3,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: pumpColors.edge,
    backgroundColor: pumpColors.surface,
  },
  blank: { paddingHorizontal: 10 },
});
