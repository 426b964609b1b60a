import { AppState } from 'react-native';
import { createObservableValue } from './observableValue';

/** The `inactive` state of iOS (a call, the app switcher, a system prompt) counts as not active. */
export function createAppState() {
  const foreground = createObservableValue(AppState.currentState === 'active');
  AppState.addEventListener('change', state =>
    foreground.setValue(state === 'active'),
  );
  return { isActive: foreground.getValue, subscribe: foreground.subscribe };
}
