import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { Card } from '../../Components/Card';
import { DriverProgress } from '../../Components/Fleet/DriverProgress';
import { ListRow } from '../../Components/ListRow';
import { MAP_SHADOW } from '../../Themes/mapAppearance';
import { StatusLegend } from './MapLegend';

export const SelectedDriverCard = ({ driver, serverNowMs, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <DriverProgress driver={driver} serverNowMs={serverNowMs} />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          title={t('fleet.map.seeMissions')}
          style={BUTTON_WIDTHS.remaining}
          onPress={() =>
            navigation.navigate('DriverMissions', { driverId: driver.id })
          }
        />
        <Button
          isCompact
          variant="secondary"
          icon="close"
          aria-label={t('fleet.map.showFleet')}
          onPress={onClose}
        />
      </ButtonRow>
    </Card>
  );
};

export const FleetCard = ({ hasPositions, hasMissionPins }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {!hasPositions && (
        <ListRow
          icon="map-marker-off-outline"
          title={t('fleet.map.noPositionsTitle')}
          subtitle={t('fleet.map.noPositionsMessage')}
        />
      )}
      {hasMissionPins ? (
        <StatusLegend />
      ) : (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('fleet.map.selectDriverHint')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, padding: 12, boxShadow: MAP_SHADOW },
});
