/* global FileReader */
import { AppError } from '../Domain/errors';

// The transfers of react-native-fs lose HTTP statuses, ignore cancellation on Android, and on iOS
// never settle after a resumable failure. XMLHttpRequest keeps the bytes in native code too.

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Sends an opened request and resolves once it has a response, whatever the status. */
async function sendRequest(request, { body, signal }) {
  const timeoutError = new AppError(
    'timeout',
    'File transfer timed out or was aborted',
  );
  if (signal?.aborted) {
    throw timeoutError;
  }

  const abortRequest = () => request.abort();
  signal?.addEventListener('abort', abortRequest);
  try {
    await new Promise((resolve, reject) => {
      request.onload = resolve;
      request.onabort = () => reject(timeoutError);
      request.ontimeout = () => reject(timeoutError);
      request.onerror = () =>
        reject(new AppError('offline', 'File transfer got no response'));
      request.send(body);
    });
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}

function readAsBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').pop());
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function uploadFromUri(uri, { url, mime, signal, onProgress }) {
  const request = new XMLHttpRequest();
  request.open('PUT', url);
  request.setRequestHeader('Content-Type', mime);
  request.upload.onprogress = onProgress;
  await sendRequest(request, { body: { uri }, signal });
  return { status: request.status, body: request.responseText };
}

export async function downloadBase64({ url, signal }) {
  const request = new XMLHttpRequest();
  request.open('GET', url);
  request.responseType = 'blob';
  request.timeout = DOWNLOAD_TIMEOUT_MS;
  await sendRequest(request, { signal });

  const { status, response: blob } = request;
  try {
    if (status !== 200) {
      throw new AppError(
        status >= 500 ? 'server' : 'refused',
        `Download failed: status=${status}`,
      );
    }
    return await readAsBase64(blob);
  } finally {
    // The garbage collector does not see the native memory of a blob.
    blob.close();
  }
}
