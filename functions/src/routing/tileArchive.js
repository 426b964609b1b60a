import { open } from 'node:fs/promises';
import memoize from 'lodash/memoize';
import { EtagMismatch, PMTiles, ResolvedValueCache, TileType } from 'pmtiles';

const RASTER_MIME_TYPES = {
  [TileType.Png]: 'image/png',
  [TileType.Jpeg]: 'image/jpeg',
  [TileType.Webp]: 'image/webp',
};

/** A PMTiles source. The ETag makes the reader drop its cached offsets when the file is replaced. */
function createFileSource(archivePath) {
  async function getBytes(offset, length, _signal, expectedEtag) {
    const file = await open(archivePath);
    try {
      const { size, mtimeMs } = await file.stat();
      const etag = `${size}-${mtimeMs}`;
      if (expectedEtag && expectedEtag !== etag) {
        throw new EtagMismatch(`Archive changed: archivePath=${archivePath}`);
      }
      const bytes = new Uint8Array(length);
      await file.read(bytes, 0, length, offset);
      return { data: bytes.buffer, etag };
    } finally {
      await file.close();
    }
  }

  return { getKey: () => archivePath, getBytes };
}

// The default cache would keep a failed read for the life of the process.
const getArchive = memoize(
  archivePath =>
    new PMTiles(createFileSource(archivePath), new ResolvedValueCache()),
);

/** Returns `{ image, mime }`, or null when the archive has no such tile. */
export async function readTile(archivePath, { z, x, y }) {
  const archive = getArchive(archivePath);
  const tile = await archive.getZxy(z, x, y);
  const { tileType } = await archive.getHeader();
  const mime = RASTER_MIME_TYPES[tileType];
  if (!mime) {
    throw new Error(
      `Archive is not PNG, JPEG or WebP: archivePath=${archivePath}, tileType=${tileType}`,
    );
  }
  return tile ? { image: Buffer.from(tile.data), mime } : null;
}
