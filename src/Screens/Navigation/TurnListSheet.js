import { useTranslation } from 'react-i18next';
import { AppText } from '../../Components/AppText';
import { Banner } from '../../Components/Banner';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { getManeuverAppearance } from './maneuverAppearance';
import { useRouteFormatters } from './useRouteFormatters';
import { useRouteWarnings } from './useRouteWarnings';

function getTone({ type }, index) {
  if (type === 'arrive') {
    return 'success';
  }
  return index === 0 ? 'accent' : 'neutral';
}

/** The remaining manoeuvres, each with its distance from the vehicle. */
export const TurnListSheet = ({ guidance, mission, onClose }) => {
  const { t } = useTranslation();
  const { formatDistance } = useRouteFormatters();
  const warnings = useRouteWarnings(guidance);

  const { track, progress } = guidance;
  const hasDeparted = progress.offsetM > 0;
  const maneuvers = track.maneuvers.slice(
    hasDeparted ? progress.maneuverIndex : 0,
  );

  return (
    <BottomSheet
      title={t('guidance.turns')}
      subtitle={`${formatDistance(progress.remainingM)} · ${mission.customerName}`}
      actions={
        <Button
          variant="secondary"
          icon="map-outline"
          title={t('guidance.backToMap')}
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      {warnings.map(warning => (
        <Banner key={warning.message} {...warning} />
      ))}
      <ListCard>
        {maneuvers.map((maneuver, index) => (
          <ListRow
            key={`${maneuver.type}-${maneuver.shapeIndex}`}
            {...getManeuverAppearance(maneuver, t)}
            tone={getTone(maneuver, index)}
            subtitle={maneuver.type === 'arrive' ? mission.address : null}
            trailing={
              <AppText variant="secondaryStrong" color="textSecondary">
                {formatDistance(maneuver.offsetM - progress.offsetM)}
              </AppText>
            }
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
};
