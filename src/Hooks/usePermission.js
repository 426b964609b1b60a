import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

/**
 * Asks for a permission when the screen that needs it opens, and checks it again on each return
 * from the system settings. Returns null until the user has answered, then true or false.
 */
export const usePermission = permissionName => {
  const { appState, permissions } = useServices();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    const saveStatus = status => setIsGranted(status === 'granted');
    permissions.request(permissionName).then(saveStatus);
    return appState.subscribe(isActive => {
      if (isActive) {
        permissions.check(permissionName).then(saveStatus);
      }
    });
  }, [appState, permissions, permissionName]);

  return isGranted;
};
