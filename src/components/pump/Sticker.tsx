import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { pumpColors } from './pumpColors';
import { lineHeightOf, PumpText, SMALLEST_TEXT } from './PumpText';
import { linesNeeded } from './textFit';

const FRAME = { across: 2, down: 8 };

interface StickerProps {
  name: string;
  details: string[];
  width: number;
  maxHeight: number;
}

export function stickerFits({ name, details, width, maxHeight }: StickerProps): boolean {
  const lines = [name, ...details].reduce(
    (sum, text) => sum + linesNeeded(text, SMALLEST_TEXT, width - FRAME.across),
    0,
  );
  return lines * lineHeightOf(SMALLEST_TEXT) + FRAME.down <= maxHeight;
}

/** The label on a bag or a syringe. Where its words would not fit, it asks to be enlarged. */
export function Sticker(sticker: StickerProps): ReactElement {
  const { name, details, width } = sticker;
  if (!stickerFits(sticker)) {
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
    // The level shows through it.
    backgroundColor: 'rgba(255, 255, 255, 0.8)',
  },
  blank: { paddingHorizontal: 10 },
});
