import { StyleSheet } from 'react-native';
import { Touchable } from '../Touchable';
import { DriverProgress } from './DriverProgress';

/** A driver in a list. `onPress` receives the driver. */
export const DriverRow = ({ driver, serverNowMs, onPress }) => (
  <Touchable
    testID="driver-row"
    style={styles.row}
    onPress={() => onPress(driver)}
  >
    <DriverProgress driver={driver} serverNowMs={serverNowMs} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});
