import { makeStyles, useTheme } from '@rneui/themed';
import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { RADII } from '../../Themes/metrics';

const CodeNotice = ({ tone, icon, title, message, size }) => {
  const { colors } = useTheme().theme;
  const styles = useStyles();
  const fillStyle = { minHeight: size, backgroundColor: colors[`${tone}Fill`] };
  return (
    <View style={[styles.notice, fillStyle]}>
      <Icon name={icon} size={size / 3.5} color={tone} />
      <AppText variant="title" color={tone} align="center">
        {title}
      </AppText>
      <AppText variant="notice" color={tone} align="center">
        {message}
      </AppText>
    </View>
  );
};

/** The QR code of the badge number. An expired badge has none, so that it cannot pass a scan. */
export const BadgeCode = ({ badgeNumber, isExpired, size }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  if (isExpired) {
    return (
      <CodeNotice
        tone="danger"
        icon="close-octagon"
        title={t('badge.expired')}
        message={t('badge.renew')}
        size={size}
      />
    );
  }
  if (!badgeNumber) {
    return (
      <CodeNotice
        tone="neutral"
        icon="qrcode-remove"
        title={t('badge.noNumber')}
        message={t('badge.askForNumber')}
        size={size}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('badge.codeLabel', { number: badgeNumber })}
      style={styles.code}
    >
      {/* Without onError, a number too long for a QR code throws during rendering. */}
      <QRCode
        value={badgeNumber}
        size={size}
        quietZone={size / 10}
        onError={noop}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  code: {
    overflow: 'hidden',
    backgroundColor: colors.paper,
    borderRadius: RADII.card,
  },
  notice: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 12,
    borderRadius: RADII.card,
  },
}));
