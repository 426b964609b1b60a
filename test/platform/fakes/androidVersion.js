import { Platform } from 'react-native';
import { onTeardown } from '../../helpers/teardown';

/** Sets `Platform.Version` until the current test ends. */
export function setApiLevel(apiLevel) {
  const spy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  onTeardown(() => spy.mockRestore());
}
