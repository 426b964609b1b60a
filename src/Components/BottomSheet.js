import { makeStyles } from '@rneui/themed';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { useSheetRegistration } from '../Hooks/useOpenSheets';
import { RADII, SCREEN_MARGIN } from '../Themes/metrics';
import { AppText } from './AppText';
import { Toasts } from './Toasts';

/** Opens when mounted. `children` scroll; `actions` stay visible below them. */
export const BottomSheet = ({
  title,
  subtitle,
  actions,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef(null);

  useSheetRegistration();
  useEffect(() => {
    sheetRef.current.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.55}
      backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      // The sheet is a modal, which would cover the app's own toasts.
      ExtraOverlayComponent={<Toasts />}
      onClose={onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, actions && styles.aboveActions]}
      >
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      {actions && <View style={styles.actions}>{actions}</View>}
    </ActionSheet>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 4,
    backgroundColor: colors.controlBorder,
  },
  content: {
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
  },
  aboveActions: { paddingBottom: 4 },
  titles: { gap: 2 },
  actions: {
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
}));
