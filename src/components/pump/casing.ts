import { StyleSheet } from 'react-native';

import { pumpColors } from './pumpColors';

const { brand, edge } = pumpColors;
const CAST = '0 6px 14px rgba(20, 35, 43, 0.12)';

/** The moulded shell of the unit and the modules. Its rim is a shadow, so it takes up no room. */
export const casing = StyleSheet.create({
  shell: {
    borderRadius: 14,
    backgroundColor: pumpColors.body,
    boxShadow: `0 0 0 1px ${edge}, 0 2px 0 1px ${edge}, ${CAST}`,
  },
  selected: { boxShadow: `0 0 0 2px ${brand}, 0 1px 0 2px ${brand}, ${CAST}` },
  screen: { overflow: 'hidden', borderRadius: 10, backgroundColor: pumpColors.display },
});
