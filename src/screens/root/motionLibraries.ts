/**
 * A quarter of the app's code, which no key needs. They are one chunk because Gesture Handler
 * imports Reanimated. Anywhere else, import only their types, or both return to the first load.
 */
export { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
export { default as Animated } from 'react-native-reanimated';
