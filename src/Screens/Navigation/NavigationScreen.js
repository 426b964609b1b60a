export const NavigationScreen = () => null;
