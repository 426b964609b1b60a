export const PhotoScreen = () => null;
