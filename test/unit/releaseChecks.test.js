import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { version } from '../../app.json';
import { createEnvironment, PROJECT_ID } from '../../dev/environment';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { getPhoneConfigError } from '../../scripts/checkPhoneConfig';
import { findDevelopmentCode } from '../../scripts/findDevelopmentCode';
import { ROOT_DIRECTORY } from '../../scripts/reactNativeCli';
import { FONTS } from '../../src/Themes/typography';

describe('findDevelopmentCode', () => {
  const findInModule = (modulePath, content = '') =>
    findDevelopmentCode({
      sources: [path.join(ROOT_DIRECTORY, modulePath)],
      sourcesContent: [content],
    });

  test.each(['dev/phoneEntry.js', 'test/fakes/fakeDevice.js'])(
    'reports the module %s',
    modulePath => {
      expect(findInModule(modulePath)).toEqual([
        `${modulePath}: development module`,
      ]);
    },
  );

  test.each([
    createEnvironment().previewUrl,
    PROJECT_ID,
    'connectAuthEmulator(auth, url)',
  ])('reports %s as an emulator address', content => {
    expect(findInModule('index.js', content)).toEqual([
      expect.stringContaining('emulator address'),
    ]);
  });

  test.each([TEST_PASSWORD, ...TEST_LOGINS.map(login => login.email)])(
    'reports %s as a test login',
    content => {
      expect(findInModule('index.js', content)).toEqual([
        `index.js: test login ${content}`,
      ]);
    },
  );

  test("accepts a library's own mention of localhost", () => {
    expect(findInModule('node_modules/firebase/index.js', 'localhost')).toEqual(
      [],
    );
  });
});

describe('getPhoneConfigError', () => {
  const firebase = { apiKey: 'web-api-key', projectId: 'jalon-production' };

  test('accepts a Firebase project without a Google Maps key', () => {
    expect(getPhoneConfigError({ firebase, googleMapsApiKey: '' })).toBeNull();
  });

  test.each([
    ['apiKey', ''],
    ['projectId', ''],
    ['projectId', PROJECT_ID],
  ])('names firebase.%s when it is "%s"', (key, value) => {
    expect(
      getPhoneConfigError({ firebase: { ...firebase, [key]: value } }),
    ).toContain(`firebase.${key}`);
  });

  test('names a misspelled key', () => {
    expect(getPhoneConfigError({ firebase, googleMapKey: 'key' })).toContain(
      'googleMapKey',
    );
  });
});

describe('the iOS project', () => {
  const readIosFile = filePath =>
    readFileSync(path.join(ROOT_DIRECTORY, 'ios', filePath), 'utf8');
  const project = readIosFile('Jalon.xcodeproj/project.pbxproj');
  const info = plist.parse(readIosFile('Jalon/Info.plist'));

  test('has the version of app.json in both configurations', () => {
    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
      version,
      version,
    ]);
  });

  test.each(Object.values(FONTS))(
    'copies and registers the font %s',
    fontName => {
      expect(project).toContain(`${fontName}.ttf in Resources`);
      expect(info.UIAppFonts).toContain(`${fontName}.ttf`);
    },
  );
});
