const NEXT_STATUSES = {
  planned: ['arrived'],
  arrived: ['in_progress', 'failed'],
  in_progress: ['completed', 'partial', 'failed'],
  completed: [],
  partial: [],
  failed: [],
};

const STATUS_RANKS = {
  planned: 0,
  arrived: 1,
  in_progress: 2,
  completed: 3,
  partial: 3,
  failed: 3,
};

export const MISSION_STATUSES = Object.keys(NEXT_STATUSES);

export function getNextStatuses(status) {
  return NEXT_STATUSES[status];
}

/** True when `status` is strictly further on than `otherStatus`. Closed statuses rank equally. */
export function isStatusAhead(status, otherStatus) {
  return STATUS_RANKS[status] > STATUS_RANKS[otherStatus];
}

export function isClosedStatus(status) {
  return status === 'completed' || status === 'partial' || status === 'failed';
}

export function isOngoingStatus(status) {
  return status === 'arrived' || status === 'in_progress';
}

export function isReasonRequired(status) {
  return status === 'partial' || status === 'failed';
}

export function isMissionLate({ status, slotEnd }, nowMs) {
  return nowMs > slotEnd && !isClosedStatus(status);
}
