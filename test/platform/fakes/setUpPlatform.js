import { NativeModules } from 'react-native';
import { createNativeModules } from './nativeModules';

// Libraries keep the module objects that they find at import, so each test refills the same ones.
function resetNativeModules() {
  Object.entries(createNativeModules()).forEach(([name, nativeModule]) => {
    NativeModules[name] = Object.assign(
      NativeModules[name] ?? {},
      nativeModule,
    );
  });
}

resetNativeModules();
global.fetch = jest.fn();

beforeEach(() => {
  resetNativeModules();
  // No platform test reaches a host: one that needs a response sets its own implementation.
  fetch.mockReset().mockRejectedValue(new TypeError('Network request failed'));
});
