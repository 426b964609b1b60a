import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../Components/Banner';
import { useServices } from '../../Hooks/useRuntime';
import { MAP_SHADOW } from '../../Themes/mapAppearance';
import { useOpenCoordinates } from './useOpenCoordinates';
import { useRouteWarnings } from './useRouteWarnings';

const useNotices = (guidance, mission) => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { openCoordinates, truckWarning } = useOpenCoordinates(mission);
  const routeWarnings = useRouteWarnings(guidance);
  const { phase, problemCode } = guidance;

  const notices = [];
  if (mission.deleted) {
    notices.push({
      tone: 'danger',
      icon: 'calendar-remove',
      message: t('mission.removedTitle'),
    });
  }
  if (phase === 'locationDenied') {
    notices.push({
      tone: 'warning',
      message: t('guidance.locationDenied.message'),
      action: {
        label: t('common.openSettings'),
        onPress: () => permissions.openSettings(),
      },
    });
  }
  if (phase === 'offRoute' && problemCode) {
    const reason = t(
      problemCode === 'offline'
        ? 'guidance.offRoute.offline'
        : `errors.${problemCode}`,
    );
    notices.push({
      tone: 'warning',
      message: truckWarning ? `${reason} ${truckWarning}` : reason,
      action: {
        label: t('guidance.openCoordinates'),
        onPress: openCoordinates,
      },
    });
  }
  return [...notices, ...routeWarnings];
};

/** Banners over the top of the map. A dismissed one returns once, before the last street. */
export const GuidanceNotices = ({ guidance, mission, onHeightChange }) => {
  const notices = useNotices(guidance, mission);
  const [dismissedKeys, setDismissedKeys] = useState([]);

  const { track, progress } = guidance;
  const isLastTurnNext =
    track && progress.maneuverIndex >= track.maneuvers.length - 2;
  const getKey = ({ message }) => `${message}|${isLastTurnNext}`;

  return (
    <ScrollView
      style={styles.list}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {notices
        .filter(notice => !dismissedKeys.includes(getKey(notice)))
        .map(notice => (
          <Banner
            key={notice.message}
            {...notice}
            style={styles.banner}
            onDismiss={() =>
              setDismissedKeys([...dismissedKeys, getKey(notice)])
            }
          />
        ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { position: 'absolute', top: 0, left: 0, right: 0, maxHeight: '100%' },
  banner: { marginHorizontal: 12, marginVertical: 8, boxShadow: MAP_SHADOW },
});
