import vm from 'node:vm';
import { createCanvas } from '@napi-rs/canvas';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

/** `drawStroke(points)` draws on the page that loaded last. */
export const signaturePage = {};

/** Runs the script of react-native-signature-canvas on a real 2D canvas, in a minimal DOM. */
function loadPage(html, postMessage) {
  const listeners = {};
  const addEventListener = (type, listener) => {
    listeners[type] = listener;
  };
  const canvas = Object.assign(createCanvas(300, 200), {
    style: {},
    addEventListener,
    getBoundingClientRect: () => ({ left: 0, top: 0 }),
  });
  const querySelector = selector => (selector === 'canvas' ? canvas : null);
  const context = vm.createContext({
    document: { addEventListener, getElementById: () => ({ querySelector }) },
    window: { ReactNativeWebView: { postMessage } },
    ResizeObserver: class {
      observe() {}
    },
    setTimeout: () => {},
    clearTimeout: () => {},
  });
  vm.runInContext(html.match(/<script>(.*)<\/script>/s)[1], context);
  // The pad drops points that follow each other within 16 ms.
  vm.runInContext('let nowMs = 0; Date.now = () => (nowMs += 20);', context);

  signaturePage.drawStroke = points => {
    const events = points.map(({ x, y }) => ({
      which: 1,
      clientX: x,
      clientY: y,
    }));
    listeners.mousedown(events[0]);
    events.forEach(event => listeners.mousemove(event));
    listeners.mouseup(events.at(-1));
  };
  return context;
}

export const FakeWebView = ({ ref, source, onMessage, onLoadEnd }) => {
  const contextRef = useRef(null);
  const postMessage = useEffectEvent(data =>
    onMessage({ nativeEvent: { data } }),
  );
  const reportLoadEnd = useEffectEvent(onLoadEnd);

  useImperativeHandle(ref, () => ({
    injectJavaScript: script => vm.runInContext(script, contextRef.current),
  }));

  useEffect(() => {
    contextRef.current = loadPage(source.html, data => postMessage(data));
    reportLoadEnd();
  }, [source.html]);

  return null;
};
