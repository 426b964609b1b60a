import { createHash } from 'node:crypto';
import { dirname, basename } from 'node:path/posix';

const DIRECTORY = 'directory';

/**
 * The native module of react-native-fs in memory, with the stricter rules of iOS. `entries` maps
 * each absolute path to a Buffer, or to 'directory'.
 */
export function createNativeFileSystem() {
  const entries = new Map(
    ['/', '/documents', '/caches', '/tmp'].map(path => [path, DIRECTORY]),
  );
  const pathsWithoutBackup = new Set();
  const volume = { freeSpace: 1e10 };

  function readEntry(path) {
    if (!entries.has(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return entries.get(path);
  }

  function createEntry(path, content) {
    readEntry(dirname(path));
    if (entries.has(path)) {
      throw new Error(`An item with the same name already exists: ${path}`);
    }
    entries.set(path, content);
  }

  function writeContent(path, content) {
    createEntry(path, content.subarray(0, volume.freeSpace));
    if (content.length > volume.freeSpace) {
      throw new Error('Impossible d’enregistrer le fichier.');
    }
  }

  function createDirectory(path) {
    if (!entries.has(path)) {
      createDirectory(dirname(path));
      createEntry(path, DIRECTORY);
    }
  }

  const getAttributes = path => ({
    path,
    name: basename(path),
    size: readEntry(path).length,
    type: readEntry(path) === DIRECTORY ? DIRECTORY : 'file',
  });

  return {
    entries,
    pathsWithoutBackup,
    volume,
    listFilePaths: () =>
      [...entries.keys()].filter(path => entries.get(path) !== DIRECTORY),
    addFile(path, content) {
      createDirectory(dirname(path));
      createEntry(path, Buffer.from(content));
    },

    RNFSCachesDirectoryPath: '/caches',
    RNFSDocumentDirectoryPath: '/documents',
    RNFSTemporaryDirectoryPath: '/tmp/',
    RNFSFileTypeDirectory: DIRECTORY,
    RNFSFileTypeRegular: 'file',
    exists: async path => entries.has(path),
    stat: async path => getAttributes(path),
    getFSInfo: async () => volume,
    hash: async (path, algorithm) =>
      createHash(algorithm).update(readEntry(path)).digest('hex'),
    readDir: async directory =>
      [...entries.keys()]
        .filter(path => dirname(path) === directory.replace(/\/$/, ''))
        .map(getAttributes),
    writeFile: async (path, base64) =>
      writeContent(path, Buffer.from(base64, 'base64')),
    copyFile: async (source, target) => writeContent(target, readEntry(source)),
    async moveFile(source, target) {
      createEntry(target, readEntry(source));
      entries.delete(source);
    },
    async mkdir(path, options) {
      createDirectory(path);
      if (options.NSURLIsExcludedFromBackupKey) {
        pathsWithoutBackup.add(path);
      }
    },
    async unlink(target) {
      readEntry(target);
      [...entries.keys()]
        .filter(path => `${path}/`.startsWith(`${target}/`))
        .forEach(path => entries.delete(path));
    },
  };
}
