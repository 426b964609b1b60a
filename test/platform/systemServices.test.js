import { setImmediate as flushPromises } from 'node:timers/promises';
import {
  AppState,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
  Vibration,
} from 'react-native';
import { createAppState } from '../../src/Platform/appState';
import { keepAwake } from '../../src/Platform/keepAwake';
import { linking } from '../../src/Platform/linking';
import { locale } from '../../src/Platform/locale';
import { createNetwork } from '../../src/Platform/network';
import { sharing } from '../../src/Platform/sharing';
import { vibration } from '../../src/Platform/vibration';

const { ReactNativeKCKeepAwake, RNLocalize, RNShare } = NativeModules;

describe('network', () => {
  const emitState = state =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

  test('sends no reachability request', async () => {
    createNetwork();

    emitState({ type: 'wifi', isConnected: true });
    await flushPromises();

    expect(fetch).not.toHaveBeenCalled();
  });

  test('counts an unknown state as connected', () => {
    const network = createNetwork();

    emitState({ type: 'unknown', isConnected: null });

    expect(network.isConnected()).toBe(true);
  });

  test('reports only changes of connectivity', () => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    emitState({ type: 'wifi', isConnected: true });
    emitState({ type: 'none', isConnected: false });
    emitState({ type: 'cellular', isConnected: true });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

test('appState reports one change for inactive followed by background', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createAppState().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('linking', () => {
  test.each([
    ['06.12.34.56.78', 'tel:0612345678'],
    ['+33 (0)6 12 34 56 78', 'tel:+33612345678'],
    ['(0)4 72 00 00 00', 'tel:0472000000'],
  ])('dials %s as %s', async (phoneNumber, expectedUrl) => {
    await linking.openPhoneNumber(phoneNumber);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test("opens coordinates in the platform's map app", async () => {
    await linking.openCoordinates({ lat: 47.2, lon: -1.55 });

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        android: 'geo:47.2,-1.55?q=47.2,-1.55',
        ios: 'maps:?daddr=47.2,-1.55',
      }),
    );
  });

  test('keeps an e-mail address from adding mail headers', async () => {
    await linking.openEmail('dpo@example.fr?bcc=other');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'mailto:dpo@example.fr%3Fbcc%3Dother',
    );
  });

  test('rejects with linkUnsupported when no app opens the link', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(linking.openPhoneNumber('0612345678')).rejects.toMatchObject({
      code: 'linkUnsupported',
    });
  });
});

describe('sharing', () => {
  test('opens the share sheet with the message', async () => {
    await sharing.shareMessage('Follow your delivery');

    expect(RNShare.open.mock.lastCall[0].message).toBe('Follow your delivery');
  });

  test('resolves when the user cancels', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(
      sharing.shareMessage('Follow your delivery'),
    ).resolves.toBeUndefined();
  });
});

test.each([
  [['fr-CA', 'en-US'], 'fr'],
  [['de-DE', 'en-GB'], 'en'],
  [['pt-PT'], 'fr'],
])('locale resolves %j to %s', (languageTags, expectedLanguage) => {
  RNLocalize.getLocales.mockReturnValue(
    languageTags.map(languageTag => ({
      languageTag,
      languageCode: languageTag.slice(0, 2),
    })),
  );

  expect(locale.getLanguage()).toBe(expectedLanguage);
});

test('each scan result has its own vibration', () => {
  ['success', 'repeat', 'problem'].forEach(vibration.vibrate);

  expect(new Set(Vibration.vibrate.mock.calls.map(String)).size).toBe(3);
});

test.each(['activate', 'deactivate'])(
  'keepAwake.%s reaches the native module',
  methodName => {
    keepAwake[methodName]();

    expect(ReactNativeKCKeepAwake[methodName]).toHaveBeenCalledTimes(1);
  },
);
