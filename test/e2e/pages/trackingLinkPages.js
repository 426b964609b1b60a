import { pressStatuses } from './missionPages';

const BROWSER_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

/** Opens the customer's browser: a new context in the phone's Chromium, with the same screen size. */
export function openCustomerPage(
  phone,
  { language = 'en', ...pageOptions } = {},
) {
  return phone.page
    .context()
    .browser()
    .newPage({
      locale: BROWSER_LOCALES[language],
      viewport: phone.page.viewportSize(),
      ...pageOptions,
    });
}

/** Completes the started mission on screen, and waits until the screen shows it closed. */
export async function completeMission(phone) {
  await pressStatuses(phone, 'completed');
  await phone
    .getButton(phone.t('statusAction.failed'))
    .waitFor({ state: 'hidden' });
}
