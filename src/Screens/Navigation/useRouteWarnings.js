import { useTranslation } from 'react-i18next';
import { doesRouteEndShort } from '../../Domain/guidancePrompts';
import { useRouteFormatters } from './useRouteFormatters';

const RESTRICTION_ICONS = {
  height: 'arrow-collapse-vertical',
  weight: 'weight',
};

/** Returns the Banner props of what the route cannot avoid and the vehicle has not yet passed. */
export const useRouteWarnings = ({ track, progress }) => {
  const { t } = useTranslation();
  const { formatDistance, formatHeight, formatWeight } = useRouteFormatters();
  if (!track) {
    return [];
  }

  const { route } = track;
  const isOnFirstStreet = progress.maneuverIndex === 1;
  const warnings = route.restrictions
    .filter(({ position }) => position === 'destination' || isOnFirstStreet)
    .map(({ position, type, limit }) => ({
      tone: 'danger',
      icon: RESTRICTION_ICONS[type],
      message: t(`guidance.restriction.${position}.${type}`, {
        limit: type === 'height' ? formatHeight(limit) : formatWeight(limit),
      }),
    }));
  if (doesRouteEndShort(route)) {
    warnings.push({
      tone: 'warning',
      icon: 'map-marker-distance',
      message: t('guidance.endsShort', {
        distance: formatDistance(route.destinationGapM),
      }),
    });
  }
  return warnings;
};
