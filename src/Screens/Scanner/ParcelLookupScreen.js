export const ParcelLookupScreen = () => null;
