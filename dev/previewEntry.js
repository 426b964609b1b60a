import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createPreviewServices } from './preview/createPreviewServices';
import { startDrivingSimulator } from './preview/drivingSimulator';

async function startPreview() {
  const services = await createPreviewServices();
  startDrivingSimulator(services);
  AppRegistry.registerComponent(appName, () => App);
  // The screens benchmark measures start-up from this mark.
  performance.mark('appStart');
  AppRegistry.runApplication(appName, {
    initialProps: { services },
    rootTag: document.getElementById('root'),
  });
}

startPreview();
