import { makeStyles } from '@rneui/themed';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../Components/AppText';
import { Gradient } from '../../Components/Gradient';
import { Screen, ScreenContent } from '../../Components/Screen';
import { RADII } from '../../Themes/metrics';
import { SignInForm } from './SignInForm';
import { SignInHeader } from './SignInHeader';

export const SignInScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);

  return (
    <Screen style={styles.screen}>
      <Gradient style={[styles.background, { paddingTop: insets.top }]}>
        <ScreenContent
          ref={scrollRef}
          bounces={false}
          contentStyle={styles.content}
        >
          <SignInHeader />
          <View
            style={[
              styles.panel,
              { paddingBottom: Math.max(insets.bottom, 16) },
            ]}
          >
            {/* On a small phone, an error pushes the button below the screen. */}
            <SignInForm
              onErrorLayout={() =>
                scrollRef.current?.scrollToEnd({ animated: false })
              }
            />
            <AppText variant="secondary" color="textSecondary" align="center">
              {t('signIn.accountHint')}
            </AppText>
          </View>
        </ScreenContent>
      </Gradient>
    </Screen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { backgroundColor: colors.card },
  background: { flex: 1 },
  content: { padding: 0, gap: 0 },
  panel: {
    flexGrow: 1,
    gap: 16,
    paddingTop: 28,
    paddingHorizontal: 24,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
}));
