export const YourDataScreen = () => null;
