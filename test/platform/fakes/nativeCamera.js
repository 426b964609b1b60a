import { hybridObjects } from './nitroRuntime';

// The hybrid objects of react-native-vision-camera and of its barcode package.

const createInitialState = () => ({
  device: { id: 'back', position: 'back', hasFlash: true, hasTorch: true },
  isRunning: false,
  openDevice: jest.fn(async () => {}),
  setTorchMode: jest.fn(async () => {}),
  capturePhoto: jest.fn(),
  /** One `{ formats, emitFrame(values) }` per code output that was created. */
  codeOutputs: [],
  /** The outputs that receive frames. On Android, configuring any session unbinds all the others. */
  boundOutputs: [],
});

export const nativeCamera = createInitialState();

beforeEach(() => {
  Object.assign(nativeCamera, createInitialState());
});

const ignoreListener = () => ({ remove() {} });

function createSession() {
  const listeners = new Map();
  const createSubscriber = type => listener => {
    listeners.set(type, listener);
    return { remove: () => listeners.delete(type) };
  };
  return {
    async configure(connections) {
      nativeCamera.boundOutputs = connections.flatMap(({ outputs }) =>
        outputs.map(({ output }) => output),
      );
      return [{ setTorchMode: nativeCamera.setTorchMode, dispose() {} }];
    },
    async start() {
      await nativeCamera.openDevice();
      nativeCamera.isRunning = true;
      listeners.get('started')?.();
    },
    async stop() {
      nativeCamera.isRunning = false;
      listeners.get('stopped')?.();
    },
    dispose() {},
    addOnStartedListener: createSubscriber('started'),
    addOnStoppedListener: createSubscriber('stopped'),
    addOnErrorListener: ignoreListener,
    addOnInterruptionStartedListener: ignoreListener,
    addOnInterruptionEndedListener: ignoreListener,
  };
}

const deviceFactory = {
  get cameraDevices() {
    return nativeCamera.device ? [nativeCamera.device] : [];
  },
  getDefaultCamera: () => nativeCamera.device,
  addOnCameraDevicesChangedListener: ignoreListener,
};

hybridObjects.CameraFactory = {
  createDeviceFactory: async () => deviceFactory,
  createCameraSession: async () => createSession(),
  createOrientationManager: () => ({
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createPhotoOutput: () => ({ capturePhoto: nativeCamera.capturePhoto }),
  createObjectOutput({ enabledObjectTypes }) {
    const output = {
      formats: enabledObjectTypes,
      setOnObjectsScannedCallback(onObjectsScanned) {
        output.emitFrame = values =>
          onObjectsScanned(values.map(value => ({ value })));
      },
    };
    nativeCamera.codeOutputs.push(output);
    return output;
  },
};

hybridObjects.BarcodeScannerFactory = {
  createBarcodeScannerOutput({ barcodeFormats, onBarcodeScanned }) {
    const output = {
      formats: barcodeFormats,
      emitFrame: values =>
        onBarcodeScanned(values.map(rawValue => ({ rawValue }))),
    };
    nativeCamera.codeOutputs.push(output);
    return output;
  },
};
