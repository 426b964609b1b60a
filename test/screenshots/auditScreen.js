import axe from 'axe-core';
import { MIN_TARGET_SIZE } from '../../src/Themes/metrics';

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];

const TARGET_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';
const TRANSLATION_KEY_PATTERN = /^[a-z]\w+(\.[a-z]\w+)+$|\{\{/;

async function listAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    runOnly => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    AXE_RULES,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(-120)}`),
  );
}

/** Returns the text and bounds of the elements that match `selector` and are not hidden. */
function measureElements(page, selector) {
  return page.locator(selector).evaluateAll(elements =>
    elements
      .filter(
        element =>
          element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      )
      .map(element => ({
        text: element.ariaLabel ?? element.innerText,
        ...element.getBoundingClientRect().toJSON(),
      })),
  );
}

async function listSmallTargets(page) {
  const targets = await measureElements(page, TARGET_SELECTOR);
  return targets
    .filter(
      ({ width, height }) =>
        Math.round(Math.min(width, height)) < MIN_TARGET_SIZE,
    )
    .map(({ width, height, text }) => `target of ${width}×${height}: ${text}`);
}

async function listTextProblems(page) {
  const screenWidth = page.viewportSize().width;
  const texts = await measureElements(page, '[dir=auto]');
  return [
    ...texts
      .filter(
        ({ left, right }) => left < screenWidth && right > screenWidth + 1,
      )
      .map(({ text }) => `text past the screen edge: ${text}`),
    ...texts
      .filter(({ text }) => TRANSLATION_KEY_PATTERN.test(text))
      .map(({ text }) => `untranslated text: ${text}`),
  ];
}

/** Checks the labels, contrast, target sizes, overflow and translations of what `page` shows. */
export async function auditScreen(page) {
  return [
    ...(await listAxeViolations(page)),
    ...(await listSmallTargets(page)),
    ...(await listTextProblems(page)),
  ];
}
