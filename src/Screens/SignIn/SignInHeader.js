import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../Components/AppText';
import { Gradient } from '../../Components/Gradient';
import { Logo } from '../../Components/Logo';

const MIN_TALL_WINDOW_HEIGHT = 700;

export const SignInHeader = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + 12 }]}>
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
    </Gradient>
  );
};

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingBottom: 40,
  },
  brandColumn: { gap: 14 },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
