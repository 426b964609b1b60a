import { lruMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import { createItemIndex } from '../Domain/barcodeMatching';
import { isClosedStatus } from '../Domain/missionStatus';
import {
  selectDetailsByMissionId,
  selectListedMissions,
  selectMissionsById,
} from '../Redux/missionsSlice';

/** Returns a function that gives the index of the listed missions' items, those of open missions first. */
export function createDayItemIndexGetter(scope) {
  const listMissionIds = lruMemoize(_missionsById => {
    const missions = selectListedMissions(
      scope.getState(),
      scope.services.clock.now(),
    );
    return sortBy(missions, mission => isClosedStatus(mission.status)).map(
      mission => mission.id,
    );
  });

  // A scan changes a mission's details but not its `expectedItems`, so it does not rebuild the index.
  const indexItemLists = lruMemoize((...itemLists) =>
    createItemIndex(itemLists.flat().filter(item => !item.extra)),
  );
  const indexMissions = lruMemoize((missionIds, detailsByMissionId) =>
    indexItemLists(
      ...missionIds.map(
        missionId => detailsByMissionId[missionId].expectedItems,
      ),
    ),
  );

  return function getDayItemIndex() {
    const state = scope.getState();
    return indexMissions(
      listMissionIds(selectMissionsById(state)),
      selectDetailsByMissionId(state),
    );
  };
}
