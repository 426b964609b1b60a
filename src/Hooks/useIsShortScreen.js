import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short screen, and on any screen once the text is large enough. */
export const useIsShortScreen = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
};
