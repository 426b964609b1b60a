import { createHash } from 'node:crypto';
import { NativeModules } from 'react-native';
import RNFS from 'react-native-fs';
import { files } from '../../src/Platform/files';
import { onTeardown } from '../helpers/teardown';
import { interceptRequests } from './fakes/nativeNetworking';

const { RNFSManager: disk, Networking } = NativeModules;
const CAPTURE_URI = 'file:///tmp/capture.jpg';
const PATH = 'media/photo.jpg';
const ABSOLUTE_PATH = '/documents/jalon/media/photo.jpg';
const TRANSFER = {
  url: 'https://backend.invalid/file',
  path: PATH,
  mime: 'image/jpeg',
};

const getSha256 = content => createHash('sha256').update(content).digest('hex');
const readText = absolutePath => disk.entries.get(absolutePath).toString();
const writeText = (path, text) =>
  files.writeBase64(path, Buffer.from(text).toString('base64'));

function importCapture() {
  disk.addFile('/tmp/capture.jpg', 'pixels');
  return files.importFile(CAPTURE_URI, PATH);
}

function moveDocumentsDirectory(newPath) {
  [...disk.entries].forEach(([path, content]) => {
    disk.entries.delete(path);
    disk.entries.set(path.replace('/documents', newPath), content);
  });
  const property = jest.replaceProperty(RNFS, 'DocumentDirectoryPath', newPath);
  onTeardown(() => property.restore());
}

describe('writing', () => {
  test('returns the size and SHA-256 of an imported capture', async () => {
    expect(await importCapture()).toEqual({
      bytes: 6,
      sha256: getSha256('pixels'),
    });
  });

  test('keeps the capture after an import', async () => {
    await importCapture();

    expect(disk.listFilePaths()).toEqual(['/tmp/capture.jpg', ABSOLUTE_PATH]);
  });

  test('replaces an existing file', async () => {
    await writeText(PATH, 'first');

    await writeText(PATH, 'second');

    expect(readText(ABSOLUTE_PATH)).toBe('second');
  });

  test('excludes the files from backups', async () => {
    await importCapture();

    expect(disk.pathsWithoutBackup).toContain('/documents/jalon');
  });

  test('reports storageFull when the native message is translated', async () => {
    disk.volume.freeSpace = 3;

    await expect(importCapture()).rejects.toMatchObject({
      name: 'AppError',
      code: 'storageFull',
    });
  });

  test('leaves no partial file when storage is full', async () => {
    disk.volume.freeSpace = 3;

    await expect(writeText(PATH, 'pixels')).rejects.toThrow();

    expect(disk.listFilePaths()).toEqual([]);
  });

  test('does not report a missing capture as storageFull', async () => {
    await expect(files.importFile(CAPTURE_URI, PATH)).rejects.toThrow('ENOENT');
  });
});

describe('listing', () => {
  test('gives the relative paths of the files directly in a directory', async () => {
    await writeText(PATH, 'pixels');
    await writeText('media/nested/other.jpg', 'pixels');

    expect(await files.listFiles('media')).toEqual([PATH]);
  });

  test('gives no paths for a missing directory', async () => {
    expect(await files.listFiles('media')).toEqual([]);
  });
});

describe('deleting', () => {
  test('deletes a directory with its files', async () => {
    await writeText(PATH, 'pixels');

    await files.deleteFile('media');

    expect(await files.hasFile(PATH)).toBe(false);
  });

  test('deletes a capture by its URI', async () => {
    disk.addFile('/tmp/capture.jpg', 'pixels');

    await files.deleteTemporaryFile(CAPTURE_URI);

    expect(disk.listFilePaths()).toEqual([]);
  });

  test('accepts a missing file', async () => {
    await expect(files.deleteFile(PATH)).resolves.toBeUndefined();
  });

  test('deleteAllFiles includes captures and the image and HTTP caches', async () => {
    await importCapture();
    disk.addFile('/tmp/captures/note.m4a', 'audio');
    disk.addFile('/caches/image_cache/1.cnt', 'pixels');
    disk.addFile('/caches/http-cache/journal', 'urls');

    await files.deleteAllFiles();

    expect(disk.listFilePaths()).toEqual([]);
  });

  test('deleteAllFiles succeeds when the system protects a cache entry', async () => {
    disk.addFile('/caches/Snapshots/1.ktx', 'pixels');
    disk.unlink = jest.fn().mockRejectedValue(new Error('No permission'));

    await expect(files.deleteAllFiles()).resolves.toBeUndefined();
  });

  test("deleteAllFiles rejects when the app's own files remain", async () => {
    await writeText(PATH, 'pixels');
    disk.unlink = jest.fn().mockRejectedValue(new Error('No permission'));

    await expect(files.deleteAllFiles()).rejects.toThrow('No permission');
  });
});

describe('uploading', () => {
  test('sends a PUT whose body native code reads from the file', async () => {
    const requests = interceptRequests(({ sendResponse }) => sendResponse(200));

    await files.uploadFile(TRANSFER);

    expect(requests).toMatchObject([
      {
        method: 'PUT',
        url: TRANSFER.url,
        headers: { 'content-type': 'image/jpeg' },
        data: { uri: `file://${ABSOLUTE_PATH}` },
      },
    ]);
  });

  test('resolves with the status and body of an HTTP error', async () => {
    interceptRequests(({ sendResponse }) => sendResponse(503, 'No volume'));

    expect(await files.uploadFile(TRANSFER)).toEqual({
      status: 503,
      body: 'No volume',
    });
  });

  test('reports progress', async () => {
    const onProgress = jest.fn();
    interceptRequests(({ reportProgress, sendResponse }) => {
      reportProgress();
      sendResponse(200);
    });

    await files.uploadFile({ ...TRANSFER, onProgress });

    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('rejects with offline when there is no response', async () => {
    interceptRequests(({ failRequest }) => failRequest());

    await expect(files.uploadFile(TRANSFER)).rejects.toMatchObject({
      code: 'offline',
    });
  });

  test('cancels the native request when the signal aborts', async () => {
    const controller = new AbortController();
    interceptRequests(() => controller.abort());

    const upload = files.uploadFile({ ...TRANSFER, signal: controller.signal });

    await expect(upload).rejects.toMatchObject({ code: 'timeout' });
    expect(Networking.abortRequest).toHaveBeenCalledTimes(1);
  });

  test('sends the same SHA-256 after the documents directory moves', async () => {
    const { sha256 } = await importCapture();
    moveDocumentsDirectory('/updated/documents');
    const requests = interceptRequests(({ sendResponse }) => sendResponse(200));

    await files.uploadFile(TRANSFER);

    const sentPath = requests[0].data.uri.replace('file://', '');
    expect(getSha256(readText(sentPath))).toBe(sha256);
  });
});

describe('downloading', () => {
  test('saves the response body', async () => {
    interceptRequests(({ sendResponse }) => sendResponse(200, 'tile'));

    expect(await files.downloadFile(TRANSFER)).toMatchObject({ bytes: 4 });
    expect(readText(ABSOLUTE_PATH)).toBe('tile');
  });

  test.each([
    ['refused', ({ sendResponse }) => sendResponse(404, 'Not found')],
    ['server', ({ sendResponse }) => sendResponse(500, 'Failure')],
    ['offline', ({ failRequest }) => failRequest()],
    ['timeout', ({ failRequest }) => failRequest({ isTimeout: true })],
  ])('rejects with %s and leaves no file', async (code, handleRequest) => {
    interceptRequests(handleRequest);

    await expect(files.downloadFile(TRANSFER)).rejects.toMatchObject({ code });
    expect(disk.listFilePaths()).toEqual([]);
  });
});
