import { gzipSync } from 'node:zlib';
import sortBy from 'lodash/sortBy';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

// The pmtiles package only reads. Format: github.com/protomaps/PMTiles, spec/v3/spec.md.
const HEADER_BYTES = 127;
const SPEC_VERSION = 3;

function encodeVarint(value) {
  return value < 128
    ? [value]
    : [128 + (value % 128), ...encodeVarint(Math.floor(value / 128))];
}

function encodeDirectory(entries) {
  const idDeltas = entries.map(
    ({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0),
  );
  const runLengths = entries.map(() => 1);
  const byteLengths = entries.map(({ image }) => image.length);
  // 0 means "directly after the previous tile"; any other value is the offset plus 1.
  const offsets = entries.map((_, index) => (index === 0 ? 1 : 0));
  const values = [
    entries.length,
    ...idDeltas,
    ...runLengths,
    ...byteLengths,
    ...offsets,
  ];
  return gzipSync(Buffer.from(values.flatMap(encodeVarint)));
}

function encodeHeader(sections, entries) {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles');
  header.writeUInt8(SPEC_VERSION, 7);

  let sectionOffset = HEADER_BYTES;
  sections.forEach((section, index) => {
    header.writeBigUInt64LE(BigInt(sectionOffset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(section.length), 16 + index * 16);
    sectionOffset += section.length;
  });
  // The counts of addressed tiles, directory entries and distinct contents.
  for (const countOffset of [72, 80, 88]) {
    header.writeBigUInt64LE(BigInt(entries.length), countOffset);
  }
  const isClustered = 1;
  const [minZoom, maxZoom] = [entries[0].z, entries.at(-1).z];
  header.set(
    [
      isClustered,
      Compression.Gzip,
      Compression.None,
      TileType.Jpeg,
      minZoom,
      maxZoom,
    ],
    96,
  );
  return header;
}

/** Encodes `{ z, x, y, image }` JPEG tiles. With no leaf directory, it holds a few thousand. */
export function encodePmtiles(tiles) {
  const entries = sortBy(
    tiles.map(tile => ({
      ...tile,
      tileId: zxyToTileId(tile.z, tile.x, tile.y),
    })),
    'tileId',
  );
  const metadata = gzipSync('{}');
  const leafDirectories = Buffer.alloc(0);
  const tileData = Buffer.concat(entries.map(({ image }) => image));
  const sections = [
    encodeDirectory(entries),
    metadata,
    leafDirectories,
    tileData,
  ];
  return Buffer.concat([encodeHeader(sections, entries), ...sections]);
}
