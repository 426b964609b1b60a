import { StyleSheet, View } from 'react-native';
import { Icon } from '../../Components/Icon';
import { lightColors } from '../../Themes/colors';
import { MAP_SHADOW, VEHICLE_HALO_COLOR } from '../../Themes/mapAppearance';
import { RADII } from '../../Themes/metrics';

/** An arrow, or a dot while `headingDeg` is null. */
export const VehicleMarker = ({ headingDeg }) => (
  <View style={styles.halo}>
    <View style={styles.disc}>
      <View style={{ transform: [{ rotate: `${headingDeg ?? 0}deg` }] }}>
        <Icon
          name={headingDeg === null ? 'circle' : 'navigation'}
          size={26}
          color="primary"
        />
      </View>
    </View>
  </View>
);

const circle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.pill,
};

const styles = StyleSheet.create({
  halo: {
    ...circle,
    width: 64,
    height: 64,
    backgroundColor: VEHICLE_HALO_COLOR,
  },
  disc: {
    ...circle,
    width: 38,
    height: 38,
    backgroundColor: lightColors.paper,
    boxShadow: MAP_SHADOW,
  },
});
