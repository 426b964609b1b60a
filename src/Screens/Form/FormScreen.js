export const FormScreen = () => null;
