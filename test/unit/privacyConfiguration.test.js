import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import difference from 'lodash/difference';
import union from 'lodash/union';
import plist from 'plist';
import { ROOT_DIRECTORY } from '../../dev/backend/localEnvironment';
import { dependencies } from '../../package.json';

const readText = filePath =>
  readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');

function listElements(filePath, tagName) {
  const document = new DOMParser().parseFromString(
    readText(filePath).trim(),
    'text/xml',
  );
  return Array.from(document.getElementsByTagName(tagName));
}

describe('Android', () => {
  const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

  const getShortName = element =>
    element.getAttribute('android:name').split('.').at(-1);

  function listRemovedNames() {
    return listElements(MANIFEST_PATH, '*')
      .filter(element => element.getAttribute('tools:node') === 'remove')
      .map(getShortName);
  }

  function listLibraryManifestPaths() {
    return Object.keys(dependencies)
      .map(name =>
        path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main'),
      )
      .filter(existsSync)
      .flatMap(directory =>
        readdirSync(directory)
          .filter(fileName => fileName.startsWith('AndroidManifest'))
          .map(fileName => path.join(directory, fileName)),
      );
  }

  test('asks only for the permissions in use, those of the libraries included', () => {
    const nameLists = [MANIFEST_PATH, ...listLibraryManifestPaths()].map(
      manifestPath =>
        listElements(manifestPath, 'uses-permission').map(getShortName),
    );

    expect(difference(union(...nameLists), listRemovedNames()).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('removes the components through which the barcode decoder reports usage', () => {
    expect(listRemovedNames()).toEqual(
      expect.arrayContaining([
        'TransportBackendDiscovery',
        'JobInfoSchedulerService',
        'AlarmManagerSchedulerBroadcastReceiver',
      ]),
    );
  });

  test('turns backups off', () => {
    const [application] = listElements(MANIFEST_PATH, 'application');

    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test('excludes the app’s data from a transfer to another phone', () => {
    const excludedDomains = listElements(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
      'exclude',
    )
      .filter(element => element.parentNode.tagName === 'device-transfer')
      .map(element => element.getAttribute('domain'));

    expect(excludedDomains).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  });
});

describe('iOS', () => {
  const info = plist.parse(readText('ios/Jalon/Info.plist'));
  const privacyInfo = plist.parse(readText('ios/Jalon/PrivacyInfo.xcprivacy'));

  test('asks only for the camera, location and the microphone', () => {
    const usageKeys = Object.keys(info).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  test('runs in the background only for spoken guidance and location', () => {
    expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('declares the kinds of data that the app sends', () => {
    const dataTypes = privacyInfo.NSPrivacyCollectedDataTypes.map(entry =>
      entry.NSPrivacyCollectedDataType.replace(
        'NSPrivacyCollectedDataType',
        '',
      ),
    );

    expect(dataTypes.sort()).toEqual([
      'AudioData',
      'EmailAddress',
      'Name',
      'OtherUserContent',
      'PhotosorVideos',
      'PreciseLocation',
      'UserID',
    ]);
  });

  test('declares no advertising tracking', () => {
    expect(privacyInfo).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });
});

test('the app imports no Firebase module that has analytics or an installation id', () => {
  const moduleLists = readdirSync(path.join(ROOT_DIRECTORY, 'src'), {
    recursive: true,
  })
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName =>
      readText(`src/${fileName}`).match(/(?<=from ')firebase\/[^']+/g),
    );

  expect(union(...moduleLists).sort()).toEqual([
    'firebase/app',
    'firebase/auth',
    'firebase/firestore/lite',
    'firebase/functions',
  ]);
});
