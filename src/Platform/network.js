import NetInfo from '@react-native-community/netinfo';
import { createObservableValue } from './observableValue';

export function createNetwork() {
  // By default, NetInfo polls a Google URL. The app checks its own backend instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // An unknown state counts as connected, so that it never holds back a request.
  const connection = createObservableValue(true);
  NetInfo.addEventListener(({ isConnected }) =>
    connection.setValue(isConnected !== false),
  );
  return { isConnected: connection.getValue, subscribe: connection.subscribe };
}
