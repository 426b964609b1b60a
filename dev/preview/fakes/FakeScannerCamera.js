export const FakeScannerCamera = () => null;
