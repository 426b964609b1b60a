import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { BottomSheet } from '../../Components/BottomSheet';
import { MISSION_STATUSES } from '../../Domain/missionStatus';
import { ClusterPin, DriverPin, MissionDot } from './FleetPins';

const DRIVER_SYMBOLS = {
  liveDriver: <DriverPin />,
  staleDriver: <DriverPin isStale />,
  driverGroup: <ClusterPin driverCount={3} />,
};

export const StatusLegend = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.statuses}>
      {MISSION_STATUSES.map(status => (
        <View key={status} style={styles.status}>
          <MissionDot status={status} />
          <AppText variant="chip" maxFontSizeMultiplier={1.2}>
            {t(`status.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export const LegendSheet = ({ onClose }) => {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('fleet.map.legend')} onClose={onClose}>
      <StatusLegend />
      {Object.entries(DRIVER_SYMBOLS).map(([name, symbol]) => (
        <View key={name} style={styles.driver}>
          <View aria-hidden style={styles.symbol}>
            {symbol}
          </View>
          <AppText style={styles.meaning}>{t(`fleet.map.${name}`)}</AppText>
        </View>
      ))}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  statuses: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minWidth: '33%',
    paddingRight: 4,
  },
  driver: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  symbol: { width: 52, alignItems: 'center' },
  meaning: { flex: 1 },
});
