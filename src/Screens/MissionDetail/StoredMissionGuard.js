import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMission } from '../../Hooks/useMissions';

/** The phone drops earlier days while it runs, so a screen left open overnight returns to Today. */
export const StoredMissionGuard = ({ missionId, children }) => {
  const navigation = useNavigation();
  const isStored = useMission(missionId) !== null;

  useEffect(() => {
    if (!isStored) {
      navigation.popTo('Tabs', { screen: 'Today' });
    }
  }, [isStored, navigation]);

  return isStored ? children : null;
};
