import { AppText } from './AppText';

export const FieldError = ({ message }) =>
  message ? (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  ) : null;
