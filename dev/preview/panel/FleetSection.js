export const FleetSection = () => null;
