import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useControllers, useServices } from '../../Hooks/useRuntime';
import { useTrackingStatus } from '../../Hooks/useTracking';

/** Returns `{ icon, title, onPress }` for what the driver can do about tracking now, or null. */
export const useTrackingAction = () => {
  const { t } = useTranslation();
  const { tracking } = useControllers();
  const { permissions } = useServices();
  const status = useTrackingStatus();

  const resume = {
    icon: 'play',
    titleKey: 'tracking.resume',
    perform: tracking.startTracking,
  };
  const pause = {
    icon: 'pause',
    titleKey: 'tracking.pause',
    perform: tracking.pauseTracking,
  };
  const actionsByStatus = {
    notStarted: {
      icon: 'weather-sunset-up',
      titleKey: 'tracking.startDay',
      perform: tracking.startDay,
    },
    active: pause,
    unavailable: pause,
    paused: resume,
    resumable: resume,
    denied: {
      icon: 'cog-outline',
      titleKey: 'common.openSettings',
      perform: permissions.openSettings,
    },
  };
  const action = actionsByStatus[status];
  const { run } = useAsyncAction(() => action.perform());

  return action
    ? { icon: action.icon, title: t(action.titleKey), onPress: run }
    : null;
};
