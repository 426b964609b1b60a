export const PasswordReminder = () => null;
