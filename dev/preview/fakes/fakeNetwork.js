import { getControls, subscribeToControl } from '../previewControls';

const FAULT_RESPONSES = {
  unreachable: () => Promise.reject(new TypeError('Failed to fetch')),
  noAnswer: () => new Promise(() => {}),
  captivePortal: async () => new Response('<html>Sign in to the Wi-Fi</html>'),
  http500: async () =>
    new Response('{"error":{"status":"INTERNAL"}}', { status: 500 }),
};

export const fakeNetwork = {
  isConnected: () => !getControls().isAirplaneMode,
  subscribe: listener =>
    subscribeToControl('isAirplaneMode', isAirplaneMode =>
      listener(!isAirplaneMode),
    ),
};

/** Applies airplane mode and the selected fault to every `fetch` that leaves the page's origin. */
export function installNetworkFaults() {
  const browserFetch = window.fetch;
  window.fetch = (resource, options) => {
    const { isAirplaneMode, backendFault } = getControls();
    const createResponse =
      FAULT_RESPONSES[isAirplaneMode ? 'unreachable' : backendFault];
    const { protocol, origin } = new URL(
      resource.url ?? resource,
      location.href,
    );
    const isLocal = protocol === 'data:' || origin === location.origin;
    return createResponse && !isLocal
      ? createResponse()
      : browserFetch(resource, options);
  };
}
