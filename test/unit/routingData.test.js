import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TileType } from 'pmtiles';
import { encodePmtiles } from '../../dev/town/tiles/pmtilesWriter';
import { getRoutingEngine } from '../../functions/src/routing/routingEngine';
import { readTile } from '../../functions/src/routing/tileArchive';
import { buildRoutingData } from '../../scripts/buildRoutingData';
import { onTeardown } from '../helpers/teardown';

const TILE = { z: 5, x: 16, y: 11 };
const TILE_TYPE_OFFSET = 99;

async function createTemporaryPaths() {
  const directory = await mkdtemp(path.join(tmpdir(), 'jalon-routing-'));
  onTeardown(() => rm(directory, { recursive: true }));
  return {
    directory,
    osmPath: path.join(directory, 'region.osm'),
    outputDirectory: path.join(directory, 'routing'),
    archivePath: path.join(directory, 'region.pmtiles'),
  };
}

function createArchive(content) {
  return encodePmtiles([{ ...TILE, image: Buffer.from(content) }]);
}

describe('routing data', () => {
  test('is unavailable when the directory is empty', async () => {
    const { directory } = await createTemporaryPaths();

    expect(() => getRoutingEngine(directory)).toThrow(
      expect.objectContaining({ code: 'routingUnavailable' }),
    );
  });

  test('is not built from a missing extract', async () => {
    const paths = await createTemporaryPaths();

    await expect(buildRoutingData(paths)).rejects.toThrow(
      'Extract does not exist',
    );
  });

  test('is not built over an existing directory', async () => {
    const { directory, osmPath } = await createTemporaryPaths();
    await writeFile(osmPath, '');

    await expect(
      buildRoutingData({ osmPath, outputDirectory: directory }),
    ).rejects.toThrow('already exists');
  });

  test('leaves nothing behind when the extract has no road', async () => {
    const paths = await createTemporaryPaths();
    await writeFile(paths.osmPath, '<osm version="0.6"></osm>');

    await expect(buildRoutingData(paths)).rejects.toThrow(paths.osmPath);

    expect(await readdir(paths.directory)).toEqual(['region.osm']);
  });
});

describe('tile archive', () => {
  test('is read again after it is replaced', async () => {
    const { archivePath } = await createTemporaryPaths();
    await writeFile(archivePath, createArchive('first'));
    await readTile(archivePath, TILE);

    await writeFile(archivePath, createArchive('second version'));

    expect(String((await readTile(archivePath, TILE)).image)).toBe(
      'second version',
    );
  });

  test('is read once it appears after a failed read', async () => {
    const { archivePath } = await createTemporaryPaths();
    await expect(readTile(archivePath, TILE)).rejects.toMatchObject({
      code: 'ENOENT',
    });

    await writeFile(archivePath, createArchive('first'));

    expect(String((await readTile(archivePath, TILE)).image)).toBe('first');
  });

  test('is rejected when it holds vector tiles', async () => {
    const { archivePath } = await createTemporaryPaths();
    const archive = createArchive('vector');
    archive.writeUInt8(TileType.Mvt, TILE_TYPE_OFFSET);
    await writeFile(archivePath, archive);

    await expect(readTile(archivePath, TILE)).rejects.toThrow(
      'Archive is not PNG, JPEG or WebP',
    );
  });
});
