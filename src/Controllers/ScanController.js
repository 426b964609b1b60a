import uuid from 'react-native-uuid';
import { AppError } from '../Domain/errors';
import { MAX_CODE_LENGTH, MAX_ITEM_LABEL_LENGTH } from '../Domain/limits';
import { selectMissionDetails } from '../Redux/missionsSlice';
import { createDayItemIndexGetter } from './dayItemIndex';
import { assertMissionOpen } from './missionGuards';
import { createScanSession } from './scanSession';

export function createScanController(scope, { sync }) {
  const getDayItemIndex = createDayItemIndexGetter(scope);

  function saveScan({ missionId, itemId, code, label, extra, entryMethod }) {
    return sync.queue.enqueueRecord('itemScans', () => {
      assertMissionOpen(scope.getState(), missionId);
      if (code.length > MAX_CODE_LENGTH) {
        throw new AppError(
          'textTooLong',
          `Code is too long: length=${code.length}`,
        );
      }
      return {
        id: uuid.v4(),
        missionId,
        itemId,
        code,
        label: label.slice(0, MAX_ITEM_LABEL_LENGTH),
        extra,
        entryMethod,
        scannedAt: scope.services.clock.now(),
      };
    });
  }

  /** `entryMethod` is 'camera' or 'manual'. */
  function recordItemScan({ item, code, entryMethod }) {
    const { id: itemId, missionId, label } = item;
    return saveScan({
      missionId,
      itemId,
      code,
      label,
      extra: false,
      entryMethod,
    });
  }

  function addExtraItem({ missionId, code, label, entryMethod }) {
    return saveScan({
      missionId,
      itemId: uuid.v4(),
      code,
      label,
      extra: true,
      entryMethod,
    });
  }

  function createSession(missionId) {
    return createScanSession({
      clock: scope.services.clock,
      saveMatch: recordItemScan,
      getContext: () => ({
        itemIndex: getDayItemIndex(),
        isItemExpected: item => item.missionId === missionId,
        itemScans: selectMissionDetails(scope.getState(), missionId).itemScans,
      }),
    });
  }

  return { createSession, recordItemScan, addExtraItem };
}
