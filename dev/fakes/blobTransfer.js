import { AppError } from '../../src/Domain/errors';

// The transfers of the `files` service on `fetch`, for the browser and Node.js stand-ins.

async function sendRequest(url, options) {
  try {
    const response = await fetch(url, options);
    return { status: response.status, blob: await response.blob() };
  } catch (error) {
    throw new AppError('offline', 'File transfer failed', { cause: error });
  }
}

export async function uploadBlob(body, { url, mime, signal }) {
  const headers = { 'Content-Type': mime };
  const { status, blob } = await sendRequest(url, {
    method: 'PUT',
    headers,
    body,
    signal,
  });
  return { status, body: await blob.text() };
}

export async function downloadBlob({ url, signal }) {
  const { status, blob } = await sendRequest(url, { signal });
  if (status !== 200) {
    throw new AppError(
      status >= 500 ? 'server' : 'refused',
      `Download failed: status=${status}`,
    );
  }
  return blob;
}
