export const TrackingBanner = () => null;
