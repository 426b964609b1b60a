import { AppError } from '../Domain/errors';
import { isClosedStatus } from '../Domain/missionStatus';
import { requireMission } from '../Redux/missionsSlice';

/** The scans, form and signature of a closed mission are read-only. */
export function assertMissionOpen(state, missionId) {
  const { status } = requireMission(state, missionId);
  if (isClosedStatus(status)) {
    throw new AppError(
      'missionClosed',
      `Mission is closed: missionId=${missionId}, status=${status}`,
    );
  }
}
