import last from 'lodash/last';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../Components/Icon';
import { MapPin } from '../../Components/Map/MapPin';
import { MissionPin } from '../../Components/Map/MissionPin';
import { doesRouteEndShort } from '../../Domain/guidancePrompts';
import { VehicleMarker } from './VehicleMarker';

/** The destination, the end of a route that stops short of it, and the vehicle. */
export const useGuidanceMarkers = ({
  mission,
  track,
  position,
  transitionMs,
}) => {
  const { t } = useTranslation();

  return useMemo(() => {
    const markers = [
      {
        id: 'destination',
        lat: mission.lat,
        lon: mission.lon,
        label: mission.address,
        element: <MissionPin mission={mission} tone="accent" />,
      },
    ];
    if (track && doesRouteEndShort(track.route)) {
      markers.push({
        id: 'routeEnd',
        ...last(track.points),
        label: t('guidance.routeEnd'),
        element: (
          <MapPin tone="warning">
            <Icon name="flag-checkered" size={18} color="onPrimary" />
          </MapPin>
        ),
      });
    }
    if (position) {
      markers.push({
        id: 'vehicle',
        lat: position.lat,
        lon: position.lon,
        label: t('guidance.vehicle'),
        element: <VehicleMarker headingDeg={position.headingDeg} />,
        transitionMs,
      });
    }
    return markers;
  }, [mission, track, position, transitionMs, t]);
};
