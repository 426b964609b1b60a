import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Logo } from '../../Components/Logo';

const MIN_TALL_WINDOW_HEIGHT = 700;

export const SignInHeader = () => {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={styles.header}>
      <View style={isTall ? styles.brandColumn : styles.brandRow}>
        <Logo size={isTall ? 68 : 44} />
        <AppText
          role="heading"
          variant={isTall ? 'hero' : 'display'}
          color="onPrimary"
        >
          {t('common.appName')}
        </AppText>
      </View>
      <AppText color="onHeaderSecondary">{t('signIn.tagline')}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingTop: 12,
    paddingBottom: 16,
  },
  brandColumn: { gap: 14 },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
