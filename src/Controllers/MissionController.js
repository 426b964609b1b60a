import uuid from 'react-native-uuid';
import { AppError } from '../Domain/errors';
import { MAX_REASON_LENGTH } from '../Domain/limits';
import { listCompletionBlockers } from '../Domain/missionCompletion';
import { getNextStatuses, isReasonRequired } from '../Domain/missionStatus';
import { requireMission, selectMissionDetails } from '../Redux/missionsSlice';

function assertStatusChange({ mission, details, to, reason }) {
  if (!getNextStatuses(mission.status).includes(to)) {
    throw new AppError(
      'missionChanged',
      `Invalid status transition: from=${mission.status}, to=${to}`,
    );
  }
  if (isReasonRequired(to) && !reason) {
    throw new AppError('reasonRequired', `Status requires a reason: to=${to}`);
  }
  if (reason.length > MAX_REASON_LENGTH) {
    throw new AppError(
      'textTooLong',
      `Reason is too long: length=${reason.length}`,
    );
  }
  if (
    to === 'completed' &&
    listCompletionBlockers(mission, details).length > 0
  ) {
    throw new AppError(
      'completionBlocked',
      `Mission has blockers: missionId=${mission.id}`,
    );
  }
}

export function createMissionController(scope, { sync, tracking }) {
  function changeStatus({ missionId, to, reason = '' }) {
    const trimmedReason = reason.trim();
    return sync.queue.enqueueRecord('statusEvents', () => {
      const mission = requireMission(scope.getState(), missionId);
      const details = selectMissionDetails(scope.getState(), missionId);
      assertStatusChange({ mission, details, to, reason: trimmedReason });

      const position = tracking.getRecordablePosition();
      return {
        id: uuid.v4(),
        missionId,
        from: mission.status,
        to,
        reason: trimmedReason || null,
        at: scope.services.clock.now(),
        lat: position?.lat ?? null,
        lon: position?.lon ?? null,
      };
    });
  }

  return { changeStatus };
}
