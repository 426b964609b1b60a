/* eslint-disable @react-native/no-deep-imports */
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';
import initSqlJs from 'sql.js';
import '../../helpers/setUpReactNative';
import './nativeCamera';
import './nativeSound';

const GLOBALS_MISSING_ON_PHONE = [
  'crypto',
  'DOMException',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
];

const encodeJson = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');
const ID_TOKEN = `e30.${encodeJson({ sub: 'driver-1', iat: 1, exp: 3601 })}.signature`;

const RESPONSES_BY_URL_PART = {
  'accounts:signInWithPassword': {
    localId: 'driver-1',
    idToken: ID_TOKEN,
    refreshToken: 'refresh-token',
    expiresIn: '3600',
  },
  'accounts:lookup': { users: [{ localId: 'driver-1' }] },
  'documents:runQuery': [],
  getMediaUrl: { result: { url: 'signed-url' } },
};

/**
 * Replaces Node's globals with React Native's, runs `requireEntryPoint`, and returns the name and
 * the component that it registered.
 */
export async function loadEntryPoint(requireEntryPoint) {
  // The fake SQLite needs Node's globals while it loads.
  await initSqlJs();
  GLOBALS_MISSING_ON_PHONE.forEach(name => delete global[name]);
  delete Intl.PluralRules;
  Object.assign(global, { URL, URLSearchParams, self: global });
  Object.defineProperty(global, 'navigator', {
    value: { product: 'ReactNative' },
  });

  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  requireEntryPoint();
  const [appName, getComponent] = registerComponent.mock.lastCall;
  return { appName, Root: getComponent() };
}

/** Renders the app up to its sign-in screen, and returns its services. */
export async function renderEntryPoint({ Root }) {
  render(<Root />);
  await screen.findByRole('button', { name: 'Sign in' }, { timeout: 30_000 });
  return screen.UNSAFE_getByType(Root).children[0].props.services;
}

/** Signs in through the Firebase SDK, whose requests all get a canned response. */
export async function signInWithCannedResponses({ authAPI }) {
  fetch.mockImplementation(async url => {
    const [, body] = Object.entries(RESPONSES_BY_URL_PART).find(([urlPart]) =>
      url.includes(urlPart),
    );
    return new Response(JSON.stringify(body));
  });
  await authAPI.signIn({ email: 'driver@example.fr', password: 'password' });
}
