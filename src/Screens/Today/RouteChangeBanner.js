import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { sortMissions } from '../../Domain/missionListing';
import { useMissionsById, useRouteChanges } from '../../Hooks/useMissions';
import { useControllers } from '../../Hooks/useRuntime';

const CHANGE_TYPES = ['added', 'changed', 'removed'];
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

  const lines = CHANGE_TYPES.flatMap(describeChanges);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Banner
      icon="swap-vertical"
      title={t('routeChange.title')}
      message={lines.join('\n')}
      style={style}
      onDismiss={sync.dismissRouteChanges}
    />
  );
};
