import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Banner } from '../../Components/Banner';
import { Icon } from '../../Components/Icon';
import { sortMissions } from '../../Domain/missionListing';
import { useMissionsById, useRouteChanges } from '../../Hooks/useMissions';
import { useControllers } from '../../Hooks/useRuntime';

const CHANGE_ICONS = {
  added: 'plus-circle',
  changed: 'pencil-circle',
  removed: 'minus-circle',
};
const MAX_NAMED_MISSION_COUNT = 3;

export const RouteChangeBanner = ({ style }) => {
  const { t } = useTranslation();
  const { sync } = useControllers();
  const routeChanges = useRouteChanges();
  const missions = Object.values(useMissionsById());

  const describeChanges = changeType => {
    const changedMissions = missions.filter(
      mission => routeChanges[mission.id] === changeType,
    );
    if (changedMissions.length > MAX_NAMED_MISSION_COUNT) {
      return [
        t(`routeChange.${changeType}Count`, { count: changedMissions.length }),
      ];
    }
    return sortMissions(changedMissions).map(({ sequence, customerName }) =>
      t(`routeChange.${changeType}`, { sequence, customerName }),
    );
  };

  const lines = Object.entries(CHANGE_ICONS).flatMap(([changeType, icon]) =>
    describeChanges(changeType).map(text => ({ icon, text })),
  );
  if (lines.length === 0) {
    return null;
  }
  return (
    <Banner
      title={t('routeChange.title')}
      style={style}
      onDismiss={sync.dismissRouteChanges}
    >
      {lines.map(({ icon, text }) => (
        <View key={text} style={styles.line}>
          <Icon scalesWithText name={icon} size={20} color="accent" />
          <AppText variant="notice" color="accent" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Banner>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8, marginTop: 8 },
  text: { flex: 1 },
});
