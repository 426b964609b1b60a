import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';

/** The credit that the OpenStreetMap licence requires, in the bottom left corner of its parent. */
export const MapAttribution = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {t('map.attribution')}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    left: 8,
    bottom: 6,
    paddingHorizontal: 5,
    borderRadius: 5,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 16 },
}));
