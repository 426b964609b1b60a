import { StyleSheet } from 'react-native';
import { RADII } from '../Themes/metrics';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

export const GradientIcon = ({ icon }) => (
  <Gradient name="tile" style={styles.tile}>
    <Icon name={icon} size={26} color="onPrimary" />
  </Gradient>
);

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
