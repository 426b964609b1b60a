export const FakeSignaturePad = () => null;
