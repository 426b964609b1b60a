/* eslint-disable @react-native/no-deep-imports */
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// React Native's own XMLHttpRequest and FileReader, which Jest does not install, on fake native modules.

const contentsByBlobId = new Map();
let lastRequestId = 0;

NativeModules.FileReaderModule = {
  readAsDataURL: async ({ blobId }) =>
    `data:image/png;base64,${Buffer.from(contentsByBlobId.get(blobId)).toString('base64')}`,
};
global.FileReader = require('react-native/Libraries/Blob/FileReader').default;
global.XMLHttpRequest =
  require('react-native/Libraries/Network/XMLHttpRequest').default;

function readIosRequest(
  { method, url, headers, data, responseType },
  reportId,
) {
  lastRequestId += 1;
  reportId(lastRequestId);
  return { id: lastRequestId, method, url, headers, data, responseType };
}

function readAndroidRequest(method, url, id, headers, data, responseType) {
  return {
    id,
    method,
    url,
    headers: Object.fromEntries(headers),
    data,
    responseType,
  };
}

const readRequest = Platform.select({
  android: readAndroidRequest,
  ios: readIosRequest,
});

function createRequestControls({ id, url, responseType }) {
  const emitEvent = (name, ...args) =>
    DeviceEventEmitter.emit(name, [id, ...args]);
  return {
    reportProgress: () => emitEvent('didSendNetworkData', 1, 2),
    failRequest: ({ isTimeout = false } = {}) =>
      emitEvent('didCompleteNetworkResponse', 'Request failed', isTimeout),
    sendResponse(status, body = '') {
      const blob = { blobId: `blob-${id}`, offset: 0, size: body.length };
      contentsByBlobId.set(blob.blobId, body);
      emitEvent('didReceiveNetworkResponse', status, {}, url);
      emitEvent('didReceiveNetworkData', responseType === 'blob' ? blob : body);
      emitEvent('didCompleteNetworkResponse', null);
    },
  };
}

/** Calls `handleRequest` with the controls of each native request, and returns the request log. */
export function interceptRequests(handleRequest) {
  const requests = [];
  NativeModules.Networking.abortRequest.mockClear();
  NativeModules.Networking.sendRequest.mockImplementation((...args) => {
    const request = readRequest(...args);
    requests.push(request);
    setImmediate(handleRequest, createRequestControls(request));
  });
  return requests;
}
