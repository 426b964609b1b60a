export const TrackingLinkButton = () => null;
