import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True when a row holds less text than usual, because the phone is small or its text is large. */
export const useIsNarrowScreen = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
