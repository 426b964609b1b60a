import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { markWipePending } from '../src/Controllers/localWipe';
import { createPreviewServices } from './preview/createPreviewServices';
import { startDrivingSimulator } from './preview/drivingSimulator';
import { PHONE_NAME } from './preview/previewControls';

const RUN_ID_KEY = `${PHONE_NAME}:runId`;

/** Each start of the server seeds a new backend, which knows nothing of this phone's session. */
async function wipeEarlierRun(services) {
  const earlierRunId = localStorage.getItem(RUN_ID_KEY);
  if (earlierRunId && earlierRunId !== process.env.PREVIEW_RUN_ID) {
    await markWipePending(services);
  }
  localStorage.setItem(RUN_ID_KEY, process.env.PREVIEW_RUN_ID);
}

async function startPreview() {
  const services = await createPreviewServices();
  await wipeEarlierRun(services);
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
