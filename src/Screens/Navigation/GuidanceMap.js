import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppMap } from '../../Components/Map/AppMap';
import { MapButtons } from '../../Components/Map/MapButtons';
import { getTrackPosition, listTrackPoints } from '../../Domain/routeTrack';
import { RADII } from '../../Themes/metrics';
import { useGuidanceMarkers } from './useGuidanceMarkers';

// Both zooms draw tiles of a zoom that is cached for offline use.
const STREET_ZOOM = 16.6;
const OPEN_ROAD_ZOOM = 14.6;
const OPEN_ROAD_DISTANCE_M = 1500;
const LOOK_AHEAD_M = 50;
const DRAWN_ROUTE_LENGTH_M = 8000;
const FIX_INTERVAL_MS = 1000;

// The map extends under the rounded corners of the header and of the panel.
const OVERLAP = RADII.sheet;

function getFollowingCamera(
  track,
  { offsetM, maneuverDistanceM, position, deviationCount },
) {
  return {
    center:
      deviationCount > 0
        ? position
        : getTrackPosition(track, offsetM + LOOK_AHEAD_M),
    zoom:
      maneuverDistanceM > OPEN_ROAD_DISTANCE_M ? OPEN_ROAD_ZOOM : STREET_ZOOM,
    transitionMs: FIX_INTERVAL_MS,
  };
}

function getOverviewCamera({ track, position, mission }) {
  return { points: [...(track?.points ?? []), mission, position ?? mission] };
}

/** Follows the vehicle until the driver moves the map or asks for the overview. */
export const GuidanceMap = ({ guidance, mission, coveredHeight }) => {
  const { t } = useTranslation();
  /** Null while the map follows the vehicle. */
  const [fixedCamera, setFixedCamera] = useState(null);

  const { track, progress, isOnRoute, isMuted, setMuted } = guidance;
  const position = progress?.position ?? guidance.fix;

  const markers = useGuidanceMarkers({
    mission,
    track,
    position,
    transitionMs: FIX_INTERVAL_MS,
  });
  const camera = useMemo(
    () =>
      fixedCamera ??
      (isOnRoute
        ? getFollowingCamera(track, progress)
        : getOverviewCamera({ track, position, mission })),
    [fixedCamera, isOnRoute, track, progress, position, mission],
  );
  // Following redraws the line at each fix, so it draws only the part ahead that can be visible.
  const routePoints =
    isOnRoute && !fixedCamera
      ? listTrackPoints(
          track,
          progress.offsetM,
          progress.offsetM + DRAWN_ROUTE_LENGTH_M,
        )
      : track?.points;

  const muteButton = {
    icon: isMuted ? 'volume-off' : 'volume-high',
    color: isMuted ? 'danger' : 'accent',
    label: t(isMuted ? 'guidance.unmute' : 'guidance.mute'),
    onPress: () => setMuted(!isMuted),
  };
  const followButton = {
    icon: 'crosshairs-gps',
    label: t('guidance.follow'),
    onPress: () => setFixedCamera(null),
  };
  const overviewButton = {
    icon: 'map-marker-path',
    label: t('guidance.overview'),
    onPress: () =>
      setFixedCamera(getOverviewCamera({ track, position, mission })),
  };

  return (
    <AppMap
      camera={camera}
      markers={markers}
      routePoints={routePoints}
      padding={{ top: OVERLAP + coveredHeight, bottom: OVERLAP }}
      hasZoomButtons={Boolean(fixedCamera)}
      style={styles.map}
      onUserMove={() => setFixedCamera(camera)}
    >
      <MapButtons buttons={[muteButton]} />
      <MapButtons buttons={[fixedCamera ? followButton : overviewButton]} />
    </AppMap>
  );
};

const styles = StyleSheet.create({
  map: { marginVertical: -OVERLAP },
});
