import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from './useRuntime';

/** True while the screen has focus and the app is in the foreground. */
export const useIsScreenActive = () => {
  const { appState } = useServices();
  const isAppActive = useSyncExternalStore(
    appState.subscribe,
    appState.isActive,
  );
  return useIsFocused() && isAppActive;
};
