import { createTranslator } from '../Locales/createTranslator';
import { createStore } from '../Redux/store';
import { createSessionController } from './SessionController';

/** Builds the whole app except its views. Tests and benchmarks drive it without rendering. */
export function createRuntime(services) {
  const store = createStore();
  const i18n = createTranslator(services.locale.getLanguage());
  return {
    services,
    store,
    i18n,
    session: createSessionController({ services, store, i18n }),
  };
}
