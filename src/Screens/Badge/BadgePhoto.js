import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Avatar } from '../../Components/Avatar';
import { useIsScreenActive } from '../../Hooks/useIsScreenActive';
import { useControllers } from '../../Hooks/useRuntime';
import { useSyncStatus } from '../../Hooks/useSync';

/** The driver's photo, or their initials while there is none to show. */
export const BadgePhoto = ({ user, size }) => {
  const { t } = useTranslation();
  const { badge } = useControllers();
  const { isOnline } = useSyncStatus();
  const isScreenActive = useIsScreenActive();
  const [photoUri, setPhotoUri] = useState(null);

  // Each visit and each reconnection retries a download that failed.
  useEffect(() => {
    if (isScreenActive) {
      badge.loadPhotoUri().then(setPhotoUri, () => setPhotoUri(null));
    }
  }, [badge, user.badgePhotoUrl, isOnline, isScreenActive]);

  if (!photoUri) {
    return <Avatar name={user.displayName} size={size} />;
  }
  return (
    <Image
      accessible
      aria-label={t('badge.photoLabel', { name: user.displayName })}
      source={{ uri: photoUri }}
      style={{ width: size, height: size, borderRadius: size / 2 }}
      onError={() => setPhotoUri(null)}
    />
  );
};
