// Runs in the page. It multiplies the size of each Text and TextInput by `window.fontScale`.

/** react-native-web does not forward the scaling props to the DOM, so they are read from React. */
function getTextProps(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey];
  while (!['Text', 'TextInput'].includes(fiber.type?.displayName)) {
    fiber = fiber.return;
  }
  return fiber.memoizedProps;
}

function buildScalingRule(element, index) {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } =
    getTextProps(element);
  const multiplier = allowFontScaling
    ? Math.min(window.fontScale, maxFontSizeMultiplier)
    : 1;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return `[data-text-index="${index}"] {
    font-size: calc(${fontSize} * ${multiplier}) !important;
    line-height: calc(${lineHeight} * ${multiplier}) !important;
  }`;
}

const scalingSheet = new CSSStyleSheet();
document.adoptedStyleSheets.push(scalingSheet);

new MutationObserver(() => {
  const elements = [
    ...document.querySelectorAll('[dir=auto], [dir=auto] span'),
  ];
  elements.forEach((element, index) => {
    element.dataset.textIndex = index;
  });
  // The sheet is emptied first, so that getComputedStyle() returns the unscaled sizes.
  scalingSheet.replaceSync('');
  scalingSheet.replaceSync(elements.map(buildScalingRule).join(''));
}).observe(document, { childList: true, characterData: true, subtree: true });
