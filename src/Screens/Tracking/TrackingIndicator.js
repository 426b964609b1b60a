export const TrackingIndicator = () => null;
