import type { ModalProps } from 'react-native';

/** Over the whole screen, either way up. Left to itself, iOS turns a modal to portrait. */
export const MODAL_PROPS: ModalProps = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};
