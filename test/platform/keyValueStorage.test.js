import { NativeModules } from 'react-native';
import { files } from '../../src/Platform/files';
import { createSecureStorage } from '../../src/Platform/secureStorage';
import { settings } from '../../src/Platform/settings';

const { RNKeychainManager: keychain } = NativeModules;

describe.each([
  ['settings', () => settings],
  ['secureStorage', createSecureStorage],
])('%s', (_name, createStorage) => {
  test('returns null for a missing key', async () => {
    expect(await createStorage().getItem('user')).toBeNull();
  });

  test('removes one key and keeps another', async () => {
    const { getItem, removeItem, setItem } = createStorage();
    await setItem('user', 'token');
    await setItem('probe', '1');

    await removeItem('probe');

    expect([await getItem('user'), await getItem('probe')]).toEqual([
      'token',
      null,
    ]);
  });

  test('clears every key', async () => {
    const { clear, getItem, setItem } = createStorage();
    await setItem('user', 'token');
    await setItem('probe', '1');

    await clear();

    expect([await getItem('user'), await getItem('probe')]).toEqual([
      null,
      null,
    ]);
  });
});

// Each call of createSecureStorage stands for one start of the app.
describe('keychain', () => {
  afterEach(() => jest.useRealTimers());

  test('writes entries that a locked phone can read and a backup cannot move', async () => {
    await createSecureStorage().setItem('user', 'token');

    expect(keychain.entries.get('user')).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('retries a read that throws at start-up', async () => {
    await createSecureStorage().setItem('user', 'token');
    keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
      new Error('Keystore is busy'),
    );

    expect(await createSecureStorage().getItem('user')).toBe('token');
  });

  test('keeps the entry when every read throws', async () => {
    await createSecureStorage().setItem('user', 'token');
    keychain.getGenericPasswordForOptions.mockRejectedValue(
      new Error('Keystore is busy'),
    );
    jest.useFakeTimers();

    const [read] = await Promise.allSettled([
      createSecureStorage().getItem('user'),
      jest.runAllTimersAsync(),
    ]);

    expect(read.status).toBe('rejected');
    expect(keychain.entries.get('user').password).toBe('token');
  });

  test('clears the entries of an earlier installation', async () => {
    keychain.entries.set('user', { password: 'earlier token' });

    expect(await createSecureStorage().getItem('user')).toBeNull();
    expect(keychain.entries.size).toBe(0);
  });

  test('keeps, at the next start, a sign-in that followed a sign-out', async () => {
    const secureStorage = createSecureStorage();
    await secureStorage.setItem('user', 'first token');
    await files.deleteAllFiles();
    await secureStorage.clear();
    await settings.clear();

    await secureStorage.setItem('user', 'second token');

    expect(await createSecureStorage().getItem('user')).toBe('second token');
  });

  test('does not let a retried write restore a token after clear', async () => {
    const secureStorage = createSecureStorage();
    keychain.setGenericPasswordForOptions.mockRejectedValueOnce(
      new Error('Keystore is busy'),
    );

    await Promise.all([
      secureStorage.setItem('user', 'token'),
      secureStorage.clear(),
    ]);

    expect(keychain.entries.size).toBe(0);
  });
});
