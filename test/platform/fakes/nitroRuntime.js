import { dependencies } from '../../../package.json';

/** The native objects that `NitroModules.createHybridObject` returns, by name. */
export const hybridObjects = {};

global.NitroModulesProxy = {
  version: dependencies['react-native-nitro-modules'],
  createHybridObject: name => hybridObjects[name] ?? {},
};
