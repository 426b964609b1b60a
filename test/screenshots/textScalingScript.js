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

function scaleText(element) {
  const {
    style,
    allowFontScaling = true,
    maxFontSizeMultiplier = Infinity,
  } = getTextProps(element);
  if (!allowFontScaling) {
    return;
  }
  const multiplier = Math.min(window.fontScale, maxFontSizeMultiplier);
  const flatStyle = Object.assign({}, ...[style].flat(Infinity));
  for (const property of ['fontSize', 'lineHeight']) {
    if (flatStyle[property]) {
      element.style[property] = `${flatStyle[property] * multiplier}px`;
    }
  }
}

new MutationObserver(() =>
  document.querySelectorAll('[dir=auto], [dir=auto] span').forEach(scaleText),
).observe(document, { childList: true, subtree: true });
