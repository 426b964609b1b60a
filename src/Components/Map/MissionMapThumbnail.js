export const MissionMapThumbnail = () => null;
