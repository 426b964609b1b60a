export const SignatureScreen = () => null;
