import merge from 'lodash/merge';

/** Separates the storage of several phones in one browser: `/?phone=2`. */
export const PHONE_NAME = `phone-${new URLSearchParams(location.search).get('phone') ?? 1}`;

const STORAGE_KEY = `${PHONE_NAME}:controls`;

const DEFAULT_CONTROLS = {
  isAirplaneMode: false,
  isBackgrounded: false,
  /** 'none', 'unreachable', 'noAnswer', 'captivePortal' or 'http500'. */
  backendFault: 'none',
  language: navigator.language.startsWith('fr') ? 'fr' : 'en',
  clockOffsetMs: 0,
  permissions: {
    camera: 'granted',
    microphone: 'granted',
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
  },
};

const listeners = new Set();

function readControls() {
  return merge(
    {},
    DEFAULT_CONTROLS,
    JSON.parse(localStorage.getItem(STORAGE_KEY)),
  );
}

let controls = readControls();

function reloadControls() {
  const previousControls = controls;
  controls = readControls();
  listeners.forEach(listener => listener(controls, previousControls));
}

/** The state of the simulated phone, shared by the panel and the app through localStorage. */
export function getControls() {
  return controls;
}

export function setControls(changes) {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...controls, ...changes }),
  );
  reloadControls();
}

export function subscribeToControls(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function subscribeToControl(controlName, listener) {
  return subscribeToControls((nextControls, previousControls) => {
    if (nextControls[controlName] !== previousControls[controlName]) {
      listener(nextControls[controlName]);
    }
  });
}

/** Records what a phone would do outside its screen, for the panel and for tests. */
export function reportDeviceEvent(type, detail) {
  window.top.deviceEvents.push({ type, detail });
  window.top.dispatchEvent(new CustomEvent('deviceEvent'));
}

window.addEventListener(
  'storage',
  event => event.key === STORAGE_KEY && reloadControls(),
);
window.deviceEvents = [];
window.setPreviewControls = setControls;
