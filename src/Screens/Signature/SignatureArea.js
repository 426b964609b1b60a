import { makeStyles, useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../Components/AppText';
import { useServices } from '../../Hooks/useRuntime';
import { lightColors } from '../../Themes/colors';
import { RADII } from '../../Themes/metrics';

/** The pad with its line and hint. It is light in both themes. Other props go to SignaturePad. */
export const SignatureArea = ({ isRefused, ...padProps }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { SignaturePad } = useServices().views;
  const styles = useStyles();
  // The pad keeps its first height: resizing it for the keyboard would crop the strokes.
  const [height, setHeight] = useState(0);

  return (
    <View
      role="group"
      aria-label={t('signature.pad')}
      style={[
        styles.pad,
        height ? { height } : styles.unmeasured,
        isRefused && styles.refused,
      ]}
      onLayout={event => setHeight(height || event.nativeEvent.layout.height)}
    >
      <SignaturePad
        inkColor={colors.ink}
        paperColor={colors.paper}
        {...padProps}
      />
      <View style={styles.guide}>
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={lightColors.textSecondary}
            strokeOpacity={0.5}
            strokeDasharray="4 4"
          />
        </Svg>
        <AppText
          role={isRefused ? 'alert' : undefined}
          variant={isRefused ? 'secondaryStrong' : 'secondary'}
          align="center"
          style={isRefused ? styles.error : styles.hint}
        >
          {t(isRefused ? 'signature.empty' : 'signature.hint')}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pad: {
    overflow: 'hidden',
    backgroundColor: colors.paper,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  unmeasured: { flexGrow: 1, minHeight: 200 },
  refused: { borderColor: colors.danger },
  guide: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: '12%',
    gap: 8,
    pointerEvents: 'none',
  },
  hint: { color: lightColors.textSecondary },
  error: { color: lightColors.danger },
}));
