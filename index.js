import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import phoneConfig from './phone.config.json';
import { createRemoteServices } from './src/API/createRemoteServices';
import { connectFirebase } from './src/Platform/connectFirebase';
import { createDeviceServices } from './src/Platform/createDeviceServices';

const deviceServices = createDeviceServices(phoneConfig);
const { clock, files, secureStorage } = deviceServices;
const { firebase, functionsUrl } = connectFirebase(
  phoneConfig.firebase,
  secureStorage,
);
const services = {
  ...deviceServices,
  ...createRemoteServices({ firebase, functionsUrl, files, clock }),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
