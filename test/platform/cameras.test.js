import { renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { nativeCamera } from './fakes/nativeCamera';
import { PhotoCamera } from '../../src/Platform/PhotoCamera';
import { ScannerCamera } from '../../src/Platform/ScannerCamera';

describe('ScannerCamera', () => {
  const onCodesScanned = jest.fn();
  const onUnavailable = jest.fn();
  const emitFrame = values => nativeCamera.codeOutputs[0].emitFrame(values);
  const Scanner = props => (
    <ScannerCamera
      isActive
      onCodesScanned={onCodesScanned}
      onUnavailable={onUnavailable}
      {...props}
    />
  );

  beforeEach(() => jest.clearAllMocks());

  test("asks the platform's decoder for the four formats", async () => {
    await renderAsync(<Scanner />);

    expect(nativeCamera.codeOutputs[0].formats).toEqual(
      Platform.select({
        android: ['qr-code', 'ean-13', 'upc-a', 'code-128', 'data-matrix'],
        ios: ['qr', 'ean-13', 'code-128', 'data-matrix'],
      }),
    );
  });

  test('reports every string of a frame', async () => {
    await renderAsync(<Scanner />);

    emitFrame(['JL-1', undefined, '3012345678902']);

    expect(onCodesScanned).toHaveBeenCalledWith(['JL-1', '3012345678902']);
  });

  test('does not report a frame without codes', async () => {
    await renderAsync(<Scanner />);

    emitFrame([]);

    expect(onCodesScanned).not.toHaveBeenCalled();
  });

  test('keeps its output and calls the latest callback after a re-render', async () => {
    const latestCallback = jest.fn();
    await renderAsync(<Scanner />);

    await screen.rerenderAsync(<Scanner onCodesScanned={latestCallback} />);
    emitFrame(['JL-1']);

    expect(nativeCamera.codeOutputs).toHaveLength(1);
    expect(latestCallback).toHaveBeenCalledWith(['JL-1']);
  });

  test('runs the camera only while active', async () => {
    await renderAsync(<Scanner />);
    expect(nativeCamera.isRunning).toBe(true);

    await screen.rerenderAsync(<Scanner isActive={false} />);

    expect(nativeCamera.isRunning).toBe(false);
  });

  test('receives frames again after the camera of another screen unmounts', async () => {
    const Screens = ({ activeStates }) =>
      activeStates.map((isActive, index) => (
        <Scanner key={index} isActive={isActive} />
      ));
    await renderAsync(<Screens activeStates={[true]} />);
    await screen.rerenderAsync(<Screens activeStates={[false, true]} />);

    await screen.rerenderAsync(<Screens activeStates={[true, false]} />);
    await screen.rerenderAsync(<Screens activeStates={[true]} />);

    expect(nativeCamera.boundOutputs).toContain(nativeCamera.codeOutputs[0]);
  });

  test('ignores a frame that arrives after deactivation', async () => {
    await renderAsync(<Scanner />);
    await screen.rerenderAsync(<Scanner isActive={false} />);

    emitFrame(['JL-1']);

    expect(onCodesScanned).not.toHaveBeenCalled();
  });

  test('turns the torch on again when the camera restarts', async () => {
    await renderAsync(<Scanner isTorchOn />);
    await screen.rerenderAsync(<Scanner isTorchOn isActive={false} />);

    await screen.rerenderAsync(<Scanner isTorchOn />);

    expect(nativeCamera.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  test('stays available when the torch fails', async () => {
    nativeCamera.setTorchMode.mockRejectedValue(new Error('Torch is too hot'));

    await renderAsync(<Scanner isTorchOn />);

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  test('is unavailable on a phone without a back camera', async () => {
    nativeCamera.device = undefined;

    await renderAsync(<Scanner />);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is unavailable when the session cannot start', async () => {
    nativeCamera.openDevice.mockRejectedValue(new Error('Camera is disabled'));

    await renderAsync(<Scanner />);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('PhotoCamera', () => {
  const allocatedObjects = new Set();
  const encodeImage = jest.fn();

  function allocateObject(properties) {
    const object = {
      ...properties,
      dispose: () => allocatedObjects.delete(object),
    };
    allocatedObjects.add(object);
    return object;
  }

  const createImage = (width, height) =>
    allocateObject({
      width,
      height,
      resizeAsync: async (...size) => createImage(...size),
      saveToFileAsync: async (path, format, quality) =>
        encodeImage({ path, format, quality, width, height }),
    });

  // A 4000 x 3000 photo with EXIF orientation 6. It omits the methods that would write its EXIF.
  const createRotatedPhoto = () =>
    allocateObject({
      width: 4000,
      height: 3000,
      toImageAsync: async () => createImage(3000, 4000),
    });

  async function capturePhoto({ isFlashOn = false } = {}) {
    const cameraRef = createRef();
    await renderAsync(
      <PhotoCamera ref={cameraRef} isActive onUnavailable={jest.fn()} />,
    );
    return cameraRef.current.capturePhoto({ isFlashOn });
  }

  beforeEach(() => {
    allocatedObjects.clear();
    encodeImage.mockReset();
    nativeCamera.capturePhoto.mockImplementation(async () =>
      createRotatedPhoto(),
    );
  });

  test('encodes only the upright pixels, at 1200 x 1600 and quality 70', async () => {
    await capturePhoto();

    expect(encodeImage.mock.calls).toMatchObject([
      [{ format: 'jpg', quality: 70, width: 1200, height: 1600 }],
    ]);
  });

  test('returns the URI and size of the saved capture', async () => {
    const capture = await capturePhoto();

    expect(capture).toEqual({
      uri: `file://${encodeImage.mock.lastCall[0].path}`,
      width: 1200,
      height: 1600,
    });
  });

  test.each([
    { isFlashOn: true, hasFlash: true, flashMode: 'on' },
    { isFlashOn: true, hasFlash: false, flashMode: 'off' },
    { isFlashOn: false, hasFlash: true, flashMode: 'off' },
  ])(
    'sets the flash $flashMode for isFlashOn=$isFlashOn, hasFlash=$hasFlash',
    async ({ isFlashOn, hasFlash, flashMode }) => {
      nativeCamera.device.hasFlash = hasFlash;

      await capturePhoto({ isFlashOn });

      expect(nativeCamera.capturePhoto).toHaveBeenCalledWith({ flashMode }, {});
    },
  );

  test('rejects with cameraNotReady until the session has started', async () => {
    nativeCamera.openDevice.mockReturnValue(new Promise(() => {}));

    await expect(capturePhoto()).rejects.toMatchObject({
      code: 'cameraNotReady',
    });
  });

  test('reports storageFull when the photo cannot be saved', async () => {
    encodeImage.mockRejectedValue(new Error('write failed: ENOSPC'));

    await expect(capturePhoto()).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('releases the photo and both images after a failure', async () => {
    encodeImage.mockRejectedValue(new Error('Encoding failed'));

    await expect(capturePhoto()).rejects.toThrow('Encoding failed');

    expect(allocatedObjects.size).toBe(0);
  });
});
