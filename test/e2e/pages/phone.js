import { chromium } from 'playwright-core';
import which from 'which';
import { environment } from '../../../dev/backend/localEnvironment';
import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { createTranslator } from '../../../src/Locales/createTranslator';
import { onTeardown } from '../../helpers/teardown';

const ACTION_TIMEOUT_MS = 30_000;

// Development notices of react-native-web and Reanimated, and Chromium's own line for each
// failed request.
const THIRD_PARTY_LOG_PATTERN =
  /pointerEvents is deprecated|"shadow\*" style props|useNativeDriver|Reduced motion setting|Failed to load resource/;

function launchChromium(extraArguments) {
  const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH; install it or set CHROMIUM_PATH.',
    );
  }
  const mediaArguments = [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ];
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', ...mediaArguments, ...extraArguments],
  });
}

/** Returns a function that throws when the page has logged a warning or an error. */
function watchLoggedProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !THIRD_PARTY_LOG_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
  return () => {
    if (problems.length > 0) {
      throw new Error(
        `The app logged warnings or errors:\n${problems.join('\n')}`,
      );
    }
  };
}

/**
 * Opens the app in a new Chromium, as a fresh install. `controls` are the preview's controls.
 * `preparePage(page)` runs before the app loads.
 * The teardown fails when the app has logged a warning or an error.
 */
export async function openPhone({
  language = 'en',
  colorScheme = 'light',
  viewport = { width: 390, height: 844 },
  deviceScaleFactor = 1,
  controls = {},
  chromiumArguments = [],
  preparePage,
  pathname = '/app.html',
} = {}) {
  const browser = await launchChromium(chromiumArguments);
  const page = await browser.newPage({
    colorScheme,
    viewport,
    deviceScaleFactor,
    reducedMotion: 'reduce',
  });
  onTeardown(watchLoggedProblems(page));
  onTeardown(() => browser.close());

  const requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));

  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.addInitScript(
    initialControls => {
      localStorage['phone-1:controls'] ??= JSON.stringify(initialControls);
    },
    { language, ...controls },
  );
  await preparePage?.(page);
  await page.goto(`${environment.previewUrl}${pathname}`);

  const { t } = createTranslator(language);
  const getButton = name =>
    page.getByRole('button', { name, exact: true }).last();
  const getField = name =>
    page.getByLabel(name, { exact: true }).filter({ visible: true }).last();
  const getText = text =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last();

  async function submitSignIn({ email, password = TEST_PASSWORD }) {
    await getField(t('signIn.email')).fill(email);
    await getField(t('signIn.password')).fill(password);
    await getButton(t('signIn.submit')).click();
  }

  /** A driver with an open mission gets the location notice, which is accepted by default. */
  async function signIn(user, { acceptsLocationNotice = true } = {}) {
    await submitSignIn(user);
    await page.getByRole('tablist').waitFor();
    const startDayButton = getText(t('tracking.startDay'));
    if (acceptsLocationNotice && (await startDayButton.isVisible())) {
      await getButton(t('tracking.notice.accept')).click();
      await startDayButton.waitFor({ state: 'hidden' });
    }
  }

  return {
    page,
    t,
    requestedUrls,
    getButton,
    getField,
    getText,
    submitSignIn,
    signIn,
    pressButton: name => getButton(name).click(),
    openTab: tabName =>
      page.getByRole('tab', { name: t(`tabs.${tabName}`) }).click(),
    /** Resolves true once `text` is visible, and rejects after the timeout. */
    showsText: (text, options) =>
      getText(text)
        .waitFor(options)
        .then(() => true),
    setControls: changes =>
      page.evaluate(value => window.setPreviewControls(value), changes),
    listDeviceEvents: () => page.evaluate(() => window.deviceEvents),
  };
}
