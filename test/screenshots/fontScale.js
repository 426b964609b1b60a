import path from 'node:path';

/**
 * Emulates the phone's text size setting, which react-native-web ignores. Call it before `page`
 * loads the app.
 */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(`window.fontScale = ${fontScale};`);
  await page.addInitScript({
    path: path.join(__dirname, 'textScalingScript.js'),
  });
  // In react-native-web, useWindowDimensions() returns a constant fontScale of 1.
  await page.route('**/app.js', async route => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`),
    });
  });
}
