import { setControls } from '../previewControls';

// These controls belong to the browser tab, so they apply to each phone that it opens.
const STORAGE_KEY = 'displaySettings';

function readDisplaySettings() {
  return {
    colorScheme: 'light dark',
    screenSize: '390x844',
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
  };
}

export function applyDisplaySettings(changes = {}) {
  const settings = { ...readDisplaySettings(), ...changes };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  setControls(settings);
}
