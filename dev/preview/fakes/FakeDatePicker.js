export const FakeDatePicker = () => null;
