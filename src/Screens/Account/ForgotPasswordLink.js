import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../Components/Button';

export const ForgotPasswordLink = buttonProps => {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="plain"
      title={t('forgotPassword.link')}
      style={styles.link}
      {...buttonProps}
    />
  );
};

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -10, paddingHorizontal: 0 },
});
