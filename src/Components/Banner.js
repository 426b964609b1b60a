import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADII } from '../Themes/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/**
 * A tinted notice. `children` replace `message`, and `action` is `{ label, onPress }`. A 'danger'
 * banner is announced as an alert.
 */
export const Banner = ({
  tone = 'accent',
  icon,
  title,
  message,
  action,
  onDismiss,
  style,
  children,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Fill`] }, style]}
    >
      {icon && <Icon scalesWithText name={icon} size={22} color={tone} />}
      <View style={styles.text}>
        {title && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        {children ?? (
          <AppText variant="notice" color={tone}>
            {message}
          </AppText>
        )}
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <AppText variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
            <Icon name="arrow-right" size={18} color={tone} />
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          color={tone}
          label={t('common.dismiss')}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
  text: { flex: 1, alignSelf: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -4,
    marginBottom: -12,
  },
  actionLabel: { flexShrink: 1 },
  dismiss: { margin: -12 },
});
