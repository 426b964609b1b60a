import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { Card } from '../../Components/Card';
import { DriverProgress } from '../../Components/Fleet/DriverProgress';
import { Touchable } from '../../Components/Touchable';
import { MAP_SHADOW } from '../../Themes/mapAppearance';
import { StatusLegend } from './MapLegend';

export const SelectedDriverCard = ({
  driver,
  serverNowMs,
  onOpenLegend,
  onClose,
}) => {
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
          icon="information-outline"
          aria-label={t('fleet.map.legend')}
          onPress={onOpenLegend}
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

export const FleetCard = ({ hasPositions, hasMissionPins, onOpenLegend }) => {
  const { t } = useTranslation();
  return (
    <Touchable accessibilityHint={t('fleet.map.legend')} onPress={onOpenLegend}>
      <Card style={styles.card}>
        {!hasPositions && (
          <Banner
            icon="map-marker-off-outline"
            message={t('fleet.map.noPositionsNotice')}
          />
        )}
        {hasMissionPins ? (
          <StatusLegend />
        ) : (
          <Banner
            icon="gesture-tap"
            message={t('fleet.map.selectDriverHint')}
          />
        )}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, padding: 12, boxShadow: MAP_SHADOW },
});
