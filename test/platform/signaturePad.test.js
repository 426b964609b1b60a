import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { SignaturePad } from '../../src/Platform/SignaturePad';
import { FakeWebView, signaturePage } from './fakes/signaturePage';

jest.mock('react-native-webview', () => ({
  WebView: require('./fakes/signaturePage').FakeWebView,
}));

const STROKE = [
  { x: 10, y: 20 },
  { x: 120, y: 180 },
  { x: 280, y: 40 },
];
const padRef = createRef();

const Pad = props => (
  <SignaturePad
    ref={padRef}
    inkColor="#121820"
    paperColor="#FFFFFF"
    {...props}
  />
);
const resizePad = (width, height) =>
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width, height } },
  });
const drawStroke = () => act(() => signaturePage.drawStroke(STROKE));
const readStrokes = async () => (await padRef.current.readSignature()).strokes;
const getCanvasFrame = () => screen.UNSAFE_getByType(SignatureCanvas).parent;

function renderPad(props) {
  render(<Pad {...props} />);
  resizePad(300, 200);
}

test('has no strokes when nothing was drawn', async () => {
  renderPad();

  expect(await readStrokes()).toEqual([]);
});

test('gives the strokes and a PNG without its data URL prefix', async () => {
  renderPad();

  drawStroke();

  expect(await padRef.current.readSignature()).toEqual({
    strokes: [STROKE],
    pngBase64: expect.stringMatching(/^iVBORw0KGgo/),
  });
});

test('reports the start and the end of a stroke', () => {
  const events = [];
  renderPad({
    onStrokeStart: () => events.push('start'),
    onStrokeEnd: () => events.push('end'),
  });

  drawStroke();

  expect(events).toEqual(['start', 'end']);
});

test('keeps the strokes through a re-render', async () => {
  renderPad();
  drawStroke();

  screen.rerender(<Pad onStrokeEnd={jest.fn()} />);

  expect(await readStrokes()).toEqual([STROKE]);
});

test.each([
  ['the keyboard', 300, 100, 0.5],
  ['a rotation', 700, 150, 0.75],
])(
  'scales a signed canvas instead of cropping it for %s',
  async (_cause, width, height, scale) => {
    renderPad();
    drawStroke();

    resizePad(width, height);

    expect(getCanvasFrame()).toHaveStyle({
      width: 300,
      height: 200,
      transform: [{ scale }],
    });
    expect(await readStrokes()).toEqual([STROKE]);
  },
);

test('restores the strokes after the system terminates the WebView', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  renderPad();
  drawStroke();

  act(() =>
    screen.UNSAFE_getByType(FakeWebView).props.onContentProcessDidTerminate(),
  );

  expect(await readStrokes()).toEqual([STROKE]);
});

test('has no strokes after clearSignature', async () => {
  renderPad();
  drawStroke();

  act(() => padRef.current.clearSignature());

  expect(await readStrokes()).toEqual([]);
});

test('fills its parent again after clearSignature', () => {
  renderPad();
  drawStroke();
  resizePad(700, 150);

  act(() => padRef.current.clearSignature());

  expect(getCanvasFrame()).toHaveStyle({ width: 700, height: 150 });
});
