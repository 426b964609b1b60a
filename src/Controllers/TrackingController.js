export function createTrackingController() {
  return { getRecordablePosition: () => null };
}
