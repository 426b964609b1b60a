export const TrackingSheets = () => null;
