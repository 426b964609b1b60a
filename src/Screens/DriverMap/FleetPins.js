import { StyleSheet, View } from 'react-native';
import { AppText } from '../../Components/AppText';
import { Icon } from '../../Components/Icon';
import { getInitials } from '../../Domain/personName';
import { lightColors } from '../../Themes/colors';
import { MAP_SHADOW } from '../../Themes/mapAppearance';
import { RADII } from '../../Themes/metrics';
import { STATUS_APPEARANCE } from '../../Themes/statusAppearance';

// Like MissionPin, these keep their colours in both themes.

// Opaque, because the initials are unreadable over other pins.
const FADED_PIN_COLOR = '#6B7685';

const PinText = props => (
  <AppText
    variant="secondaryStrong"
    color="onPrimary"
    allowFontScaling={false}
    {...props}
  />
);

export const DriverPin = ({ displayName, isStale }) => (
  <View style={[styles.driver, isStale && styles.staleDriver]}>
    {displayName ? (
      <PinText>{getInitials(displayName)}</PinText>
    ) : (
      <Icon name="account" size={20} color="onPrimary" />
    )}
  </View>
);

/** Points at its position from above, which leaves the pin of the mission there in view. */
export const SelectedDriverPin = props => (
  <View style={styles.callout}>
    <View style={styles.pointer} />
    <View style={styles.ring}>
      <DriverPin {...props} />
    </View>
  </View>
);

export const ClusterPin = ({ driverCount }) => (
  <View style={[styles.driver, styles.cluster]}>
    <Icon name="account-multiple" size={16} color="onPrimary" />
    <PinText>{driverCount}</PinText>
  </View>
);

/** A mission's status colour alone, where numbered pins would cover the map. */
export const MissionDot = ({ status }) => (
  <View
    style={[
      styles.dot,
      { backgroundColor: lightColors[STATUS_APPEARANCE[status].tone] },
    ]}
  />
);

const styles = StyleSheet.create({
  // A marker is centred on its position, so the lower half stays empty.
  callout: { height: 132, alignItems: 'center' },
  pointer: {
    position: 'absolute',
    top: 38,
    width: 20,
    height: 20,
    backgroundColor: lightColors.highlight,
    transform: [{ rotate: '45deg' }],
  },
  ring: {
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: lightColors.highlight,
  },
  driver: {
    minWidth: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: lightColors.paper,
    backgroundColor: lightColors.ink,
    boxShadow: MAP_SHADOW,
  },
  staleDriver: { backgroundColor: FADED_PIN_COLOR },
  cluster: { flexDirection: 'row', gap: 3, paddingHorizontal: 8 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: lightColors.paper,
  },
});
