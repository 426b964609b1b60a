import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import phoneConfig from '../phone.config.json';
import { createRemoteServices } from '../src/API/createRemoteServices';
import { createDeviceServices } from '../src/Platform/createDeviceServices';
import { connectEmulators } from './connectEmulators';
import { createEnvironment } from './environment';

// Babel inlines both variables from the environment of `npm start`.
const environment = createEnvironment({
  host: process.env.JALON_DEV_HOST,
  portOffset: Number(process.env.JALON_PORT_OFFSET ?? 0),
});
const { functionsUrl } = environment;

const deviceServices = createDeviceServices(phoneConfig);
const { clock, files, secureStorage } = deviceServices;
const firebase = connectEmulators({
  environment,
  persistence: getReactNativePersistence(secureStorage),
});
const services = {
  ...deviceServices,
  ...createRemoteServices({ firebase, functionsUrl, files, clock }),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
