export const CameraSection = () => null;
