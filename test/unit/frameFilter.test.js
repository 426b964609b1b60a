import {
  createScannerFixture,
  GTIN,
  repeatFrames,
} from '../helpers/scannerFixture';

test('counts a label that stays in view once', async () => {
  const { readFrames } = await createScannerFixture();

  expect(await readFrames(...repeatFrames(40, ['JL-1']))).toMatchObject([
    { type: 'match' },
  ]);
});

test('reports a label that comes back into view as a repeat', async () => {
  const { readFrames, clearView } = await createScannerFixture();
  await readFrames(['JL-1']);
  await clearView();

  expect(await readFrames(['JL-1'])).toMatchObject([
    { type: 'repeat', nextItem: null },
  ]);
});

test('ignores one frame of a misread code before the right one', async () => {
  const { readFrames } = await createScannerFixture();

  expect(
    await readFrames(['JL-7'], ['JL-1'], ['JL-1'], ['JL-1']),
  ).toMatchObject([{ type: 'match' }]);
});

test('reports an unknown code once it is read in consecutive frames', async () => {
  const { readFrames } = await createScannerFixture();

  expect(await readFrames(...repeatFrames(10, ['XX']))).toMatchObject([
    { type: 'unknown', code: 'XX' },
  ]);
});

test('reports an unknown label whose two codes are read alternately', async () => {
  const { readFrames } = await createScannerFixture();

  const results = await readFrames(...repeatFrames(10, ['XX'], ['YY']));

  expect(results[0]).toMatchObject({ type: 'unknown', code: 'XX' });
});

test('does not report an unknown code that is read just before a match', async () => {
  const { readFrames } = await createScannerFixture();

  expect(
    await readFrames(...repeatFrames(3, ['ROUTING']), ['JL-1']),
  ).toMatchObject([{ type: 'match' }]);
});

test('does not report an unknown code that alternated with a match', async () => {
  const { readFrames } = await createScannerFixture();
  await readFrames(...repeatFrames(3, ['JL-1'], ['ROUTING']));

  expect(await readFrames(...repeatFrames(40, ['ROUTING']))).toEqual([]);
});

test('reports an unknown parcel next to a match once it is alone for 5 s', async () => {
  const { readFrames } = await createScannerFixture();
  await readFrames(['XX', 'JL-1']);

  expect(await readFrames(...repeatFrames(60, ['XX']))).toMatchObject([
    { type: 'unknown' },
  ]);
});

test('does not report an unknown code that shared a frame with a match', async () => {
  const { readFrames } = await createScannerFixture();

  const results = await readFrames(
    ['ROUTING', 'JL-1'],
    ...repeatFrames(40, ['ROUTING']),
  );

  expect(results).toMatchObject([{ type: 'match' }]);
});

test('does not report an unknown code just after a match', async () => {
  const { readFrames } = await createScannerFixture();

  expect(
    await readFrames(['JL-1'], ...repeatFrames(10, ['ROUTING'])),
  ).toMatchObject([{ type: 'match' }]);
});

test('reports an unknown parcel that is held after a match has left the view', async () => {
  const { readFrames } = await createScannerFixture();

  const results = await readFrames(['JL-1'], ...repeatFrames(20, ['XX']));

  expect(results).toMatchObject([{ type: 'match' }, { type: 'unknown' }]);
});

test('treats two codes of the same item on one label as one scan', async () => {
  const { readFrames } = await createScannerFixture({ codes: [GTIN, GTIN] });

  expect(
    await readFrames([GTIN, `https://id.example/01/${GTIN}/21/A`]),
  ).toMatchObject([{ type: 'match' }]);
});

test('does not report a label again when another one of the mission leaves the view', async () => {
  const { readFrames } = await createScannerFixture();
  await readFrames(['JL-1'], ['JL-1', 'JL-2']);

  expect(await readFrames(...repeatFrames(40, ['JL-1']))).toEqual([]);
});
