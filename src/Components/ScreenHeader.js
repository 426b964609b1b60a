import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';

/** The header of a stacked screen. `isOverlay` makes it transparent, with a close button. */
export const ScreenHeader = ({ title, trailing, isOverlay = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const Background = isOverlay ? View : Gradient;
  const sideStyle = trailing ? styles.wideSide : styles.side;

  return (
    <Background style={[styles.header, { paddingTop: insets.top + 2 }]}>
      <View style={sideStyle}>
        <IconButton
          icon={isOverlay ? 'close' : 'chevron-left'}
          size={30}
          color="onPrimary"
          label={t(isOverlay ? 'common.close' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        role="heading"
        variant="emphasis"
        color="onPrimary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </Background>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingBottom: 6,
  },
  side: { minWidth: 48 },
  wideSide: { minWidth: 76 },
  title: { flex: 1, fontSize: 18 },
  trailing: { alignItems: 'flex-end', paddingRight: 8 },
});
