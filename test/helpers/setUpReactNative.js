// Each library's documented Jest set-up.
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

// The first render of the whole app can take seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
