import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useAsyncAction } from '../../Hooks/useAsyncAction';
import { useIsSheetOpen } from '../../Hooks/useOpenSheets';
import { useControllers } from '../../Hooks/useRuntime';
import { useTrackingPrompt } from '../../Hooks/useTracking';
import { LocationNoticeSheet } from './LocationNoticeSheet';
import { ResumeSheet } from './ResumeSheet';

const SHEETS_BY_PROMPT = { notice: LocationNoticeSheet, resume: ResumeSheet };

// A prompt waits while a camera, the signature pad, a form or the guidance is on screen.
const INTERRUPTIBLE_ROUTE_NAMES = [
  'Today',
  'MissionDetail',
  'Settings',
  'YourData',
];

// Outside a navigator, `useNavigation` returns the container's own object.
const useCurrentRouteName = () => {
  const container = useNavigation();
  const subscribe = useCallback(
    listener => container.addListener('state', listener),
    [container],
  );
  return useSyncExternalStore(
    subscribe,
    () => container.getCurrentRoute()?.name,
  );
};

/** Shows the pending tracking prompt once nothing else needs the screen. */
export const TrackingSheets = () => {
  const { tracking } = useControllers();
  const Sheet = SHEETS_BY_PROMPT[useTrackingPrompt()];
  const routeName = useCurrentRouteName();
  const isAnySheetOpen = useIsSheetOpen();
  const [isOpen, setIsOpen] = useState(false);

  const startTracking = useAsyncAction(tracking.startTracking);
  const hasPrompt = Boolean(Sheet);
  const canOpen =
    !isAnySheetOpen && INTERRUPTIBLE_ROUTE_NAMES.includes(routeName);

  useEffect(() => {
    setIsOpen(wasOpen => hasPrompt && (wasOpen || canOpen));
  }, [hasPrompt, canOpen]);

  return hasPrompt && isOpen ? (
    <Sheet onAccept={startTracking.run} onClose={tracking.dismissPrompt} />
  ) : null;
};
