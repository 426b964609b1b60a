import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Logo } from '../../Components/Logo';
import { useIsShortScreen } from '../../Hooks/useIsShortScreen';

// A constant height keeps the fields still when an error appears below them.
const WINDOW_HEIGHT_RATIO = 0.3;

export const SignInHeader = () => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isTall = !useIsShortScreen();
  const minHeight = isTall ? height * WINDOW_HEIGHT_RATIO : 0;

  return (
    <View style={[styles.header, { minHeight }]}>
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
      <AppText
        variant={isTall ? 'body' : 'secondary'}
        color="onHeaderSecondary"
      >
        {t('signIn.tagline')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingTop: 12,
    paddingBottom: 16,
  },
  brandColumn: { gap: 14 },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
