import { loadImage } from '@napi-rs/canvas';
import { environment } from '../../dev/backend/localEnvironment';
import { createTileAPI } from '../../src/API/TileAPI';

const DEPOT_TILE = { z: 17, x: 66373, y: 45994 };

async function fetchTile(tile) {
  const response = await fetch(
    createTileAPI(environment.functionsUrl).getTileUrl(tile),
  );
  const { status, headers } = response;
  return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
}

test('serves a 512 px JPEG', async () => {
  const { headers, body } = await fetchTile(DEPOT_TILE);

  const image = await loadImage(body);
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect([image.width, image.height]).toEqual([512, 512]);
});

test('lets the client cache a tile', async () => {
  const { headers } = await fetchTile(DEPOT_TILE);

  expect(headers.get('cache-control')).toBe('public, max-age=86400');
});

test.each([
  ['outside the archive', { z: 17, x: 1, y: 1 }],
  ['outside the grid', { z: 5, x: 32, y: 11 }],
  ['past the maximum zoom', { z: 40, x: 1, y: 1 }],
  ['with a malformed path', { z: 'a', x: -1, y: 1.5 }],
])('answers 404 for a tile %s', async (_description, tile) => {
  expect((await fetchTile(tile)).status).toBe(404);
});
