import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Blocks every way of leaving the screen while `hasUnsavedWork`. `isBlocked` is then true until the
 * screen calls `cancelLeave`, or `leaveScreen`, which is never blocked.
 */
export const useLeaveGuard = hasUnsavedWork => {
  const navigation = useNavigation();
  const [isBlocked, setIsBlocked] = useState(false);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setIsBlocked(true);
    }
  });

  if (isBlocked && !hasUnsavedWork) {
    setIsBlocked(false);
  }

  const leaveScreen = (action = CommonActions.goBack()) => {
    isLeaveAllowedRef.current = true;
    setIsBlocked(false);
    navigation.dispatch(action);
  };

  return { isBlocked, leaveScreen, cancelLeave: () => setIsBlocked(false) };
};
