import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const ToastCard = ({ tone, icon, message, isVisible }) => {
  const { colors } = useTheme().theme;
  return (
    <Card
      role="alert"
      aria-hidden={!isVisible}
      style={[styles.toast, { borderLeftColor: colors[tone] }]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="notice" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
};

function createToastRenderer(tone, icon) {
  return ({ text1, isVisible }) =>
    text1 ? (
      <ToastCard
        tone={tone}
        icon={icon}
        message={text1}
        isVisible={isVisible}
      />
    ) : null;
}

const TOAST_RENDERERS = {
  success: createToastRenderer('success', 'check-circle'),
  info: createToastRenderer('accent', 'information'),
  error: createToastRenderer('danger', 'alert-circle'),
};

/** Renders the toasts of `Toast.show({ type, text1 })`. */
export const Toasts = () => {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + 8} />;
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '92%',
    borderLeftWidth: 6,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1 },
});
