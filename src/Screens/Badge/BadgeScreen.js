import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../Components/AppText';
import { Chip } from '../../Components/Chip';
import { Gradient } from '../../Components/Gradient';
import { ScreenContent } from '../../Components/Screen';
import { isBadgeExpired } from '../../Domain/badgeValidity';
import { useFormatters } from '../../Hooks/useFormatters';
import { useNowMs } from '../../Hooks/useNowMs';
import { useAccount } from '../../Hooks/useSession';
import { RADII } from '../../Themes/metrics';
import { BadgeCode } from './BadgeCode';
import { BadgePhoto } from './BadgePhoto';

// The whole badge fits a short screen without scrolling.
const MIN_REGULAR_SCREEN_HEIGHT = 760;
const REGULAR_SIZES = { photo: 132, code: 232, spacing: 16, name: 'display' };
const COMPACT_SIZES = { photo: 76, code: 148, spacing: 8, name: 'title' };

const ValidityChip = ({ validUntil, isExpired }) => {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const styles = useStyles();
  const date = formatFullDate(validUntil);
  return (
    <Chip
      tone={isExpired ? 'danger' : 'success'}
      icon={isExpired ? 'calendar-remove' : 'check-decagram'}
      label={t(isExpired ? 'badge.expiredOn' : 'badge.validUntil', { date })}
      style={styles.validity}
    />
  );
};

export const BadgeScreen = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const { user, employer } = account;
  const isExpired = isBadgeExpired(account, useNowMs());
  const isShortScreen =
    useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
  const sizes = isShortScreen ? COMPACT_SIZES : REGULAR_SIZES;
  const Background = isExpired ? View : Gradient;

  return (
    <Background
      style={[
        styles.screen,
        isExpired && styles.expiredScreen,
        { paddingTop: insets.top },
      ]}
    >
      <ScreenContent contentStyle={styles.content}>
        <View
          style={[
            styles.card,
            { gap: sizes.spacing, padding: sizes.spacing + 6 },
          ]}
        >
          <AppText variant="emphasis" color="accent" align="center">
            {employer.name}
          </AppText>
          <BadgePhoto user={user} size={sizes.photo} />
          <View>
            <AppText role="heading" variant={sizes.name} align="center">
              {user.displayName}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t('roles.driver')}
              {user.badgeNumber &&
                ` · ${t('badge.number', { number: user.badgeNumber })}`}
            </AppText>
          </View>
          <BadgeCode
            badgeNumber={user.badgeNumber}
            isExpired={isExpired}
            size={sizes.code}
          />
          {user.badgeValidUntil && (
            <ValidityChip
              validUntil={user.badgeValidUntil}
              isExpired={isExpired}
            />
          )}
        </View>
      </ScreenContent>
    </Background>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1 },
  expiredScreen: { backgroundColor: colors.destructive },
  content: { alignItems: 'center', justifyContent: 'center' },
  card: {
    alignItems: 'center',
    width: '100%',
    maxWidth: 344,
    backgroundColor: colors.card,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.28)',
  },
  validity: { maxWidth: '100%', paddingHorizontal: 12, paddingVertical: 8 },
}));
