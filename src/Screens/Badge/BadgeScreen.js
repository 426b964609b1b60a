export const BadgeScreen = () => null;
