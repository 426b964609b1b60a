import { useSelector } from 'react-redux';
import { isClosedStatus } from '../Domain/missionStatus';
import { selectLoadingScans } from '../Redux/parcelLookupSlice';
import { useDetailsByMissionId, useListedMissions } from './useMissions';

/** Returns how many items the open missions expect, and those not seen yet, each with its mission. */
export const useLoadingChecklist = () => {
  const missions = useListedMissions();
  const detailsByMissionId = useDetailsByMissionId();
  const seenItemIds = new Set(
    useSelector(selectLoadingScans).map(scan => scan.itemId),
  );

  const items = missions
    .filter(mission => !isClosedStatus(mission.status))
    .flatMap(mission =>
      detailsByMissionId[mission.id].expectedItems.map(item => ({
        ...item,
        mission,
      })),
    )
    .filter(item => !item.extra);
  const unseenItems = items.filter(
    item => item.scannedAt === null && !seenItemIds.has(item.id),
  );
  return { totalCount: items.length, unseenItems };
};
