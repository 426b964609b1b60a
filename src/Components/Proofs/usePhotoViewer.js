import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows `photos` full screen, starting at `initialIndex`. */
export const usePhotoViewer = () => {
  const navigation = useNavigation();
  return (photos, initialIndex = 0) =>
    navigation.navigate('PhotoViewer', { photos, initialIndex });
};
