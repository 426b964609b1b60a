import {
  buildSvgPath,
  isSignatureDrawn,
} from '../../src/Domain/signatureStrokes';

const buildStroke = (...points) => points.map(([x, y]) => ({ x, y }));

test.each([
  ['an empty pad', []],
  ['a single dot', [buildStroke([40, 40])]],
  ['a tap that slips', [buildStroke([40, 40], [44, 43])]],
  ['two distant dots', [buildStroke([10, 10]), buildStroke([200, 90])]],
])('%s is not a signature', (_name, strokes) => {
  expect(isSignatureDrawn(strokes)).toBe(false);
});

test('one line is a signature', () => {
  expect(isSignatureDrawn([buildStroke([10, 10], [10, 60])])).toBe(true);
});

test('the SVG path has one subpath for each stroke, dots included', () => {
  const strokes = [
    buildStroke([1.26, 2], [30, 40], [50, 60]),
    buildStroke([7, 8]),
  ];

  expect(buildSvgPath(strokes)).toBe('M1.3 2L30 40 50 60M7 8L7 8');
});
