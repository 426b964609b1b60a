export const DrivingSection = () => null;
