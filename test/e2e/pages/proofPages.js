import times from 'lodash/times';
import { openTile } from './missionPages';

// Shrinking loops, as fractions of the pad's width and height.
const SIGNATURE_POINTS = times(30, index => {
  const radius = 0.2 - index * 0.005;
  return {
    x: 0.14 + index * 0.024 + 0.6 * radius * Math.sin(index * 0.8),
    y: 0.68 - radius + radius * Math.cos(index * 0.8),
  };
});

const BADGE_PHOTO_URL = 'https://photos.invalid/lea.svg';
const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" fill="#CBD9E6"/>
  <path d="M26 70V42a24 26 0 0 1 48 0v28z" fill="#4A2E22"/>
  <path d="M12 100c2-20 16-26 38-26s36 6 38 26z" fill="#085CA7"/>
  <path d="M42 60h16v15l-8 9-8-9z" fill="#DCA485"/>
  <ellipse cx="50" cy="45" rx="17" ry="21" fill="#EDBC9E"/>
  <path d="M31 44c0-30 38-30 38 0-6-3-12-8-15-14-5 7-14 12-23 14z" fill="#4A2E22"/>
  <path d="M43 46v1M57 46v1" stroke="#33211A" stroke-width="3" stroke-linecap="round"/>
  <path d="M44 56q6 5 12 0" fill="none" stroke="#A9574B" stroke-width="2" stroke-linecap="round"/>
</svg>`;

function waitForMissionDetail(phone) {
  return phone
    .getButton(new RegExp(`^${phone.t('tiles.voiceNote')}(,|$)`))
    .waitFor();
}

export function getSignaturePad({ page, t }) {
  return page.getByRole('group', { name: t('signature.pad') });
}

/** Presses the shutter and keeps the photo. */
export async function keepNewPhoto(phone) {
  await phone.pressButton(phone.t('photo.capture'));
  await phone.pressButton(phone.t('photo.keep'));
}

/** Starts and ends on Mission detail. */
export async function takePhoto(phone) {
  await openTile(phone, 'photo');
  await keepNewPhoto(phone);
  await phone.pressButton(phone.t('common.done'));
  await waitForMissionDetail(phone);
}

export async function drawSignature(phone) {
  const { mouse } = phone.page;
  const pad = getSignaturePad(phone);
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  const moveMouse = point =>
    mouse.move(x + point.x * width, y + point.y * height);

  await moveMouse(SIGNATURE_POINTS[0]);
  await mouse.down();
  for (const point of SIGNATURE_POINTS) {
    await moveMouse(point);
  }
  await mouse.up();
}

/** Starts and ends on Mission detail. */
export async function signForDelivery(phone, { signerName }) {
  await openTile(phone, 'signature');
  await drawSignature(phone);
  await phone.getField(phone.t('signature.signerName')).fill(signerName);
  await phone.pressButton(phone.t('common.save'));
  await waitForMissionDetail(phone);
}

/** Starts recording, and resolves once the timer has left 0:00. */
export async function startRecording(phone) {
  await phone.pressButton(phone.t('voice.record'));
  await phone.page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
}

/** Starts and ends on Mission detail. */
export async function recordVoiceNote(phone) {
  await openTile(phone, 'voiceNote');
  await startRecording(phone);
  await phone.pressButton(phone.t('voice.stopRecording'));
  await phone.pressButton(phone.t('voice.save'));
  await waitForMissionDetail(phone);
}

function chooseOption(phone, label) {
  return phone.getText(label).click();
}

/** Answers the seven fields of SERVICE_REPORT_TEMPLATE on the open form. */
export async function fillServiceReport(phone) {
  const { t } = phone;
  await phone.getField('Travaux réalisés').fill('Détartrage et purge');
  await phone.getField('Pression (bar)').fill('1,5');
  await chooseOption(phone, t('form.no'));
  await chooseOption(phone, 'Dépannage');
  await chooseOption(phone, 'Sonde');
  await chooseOption(phone, 'Filtre');
  await phone.pressButton(t('form.takePhoto'));
  await keepNewPhoto(phone);
  await phone.pressButton(t('form.chooseDate'));
  await phone.getField('Date').fill('2028-03-14');
}

/** Returns an HTTPS address that the page itself answers with a drawn portrait. */
export async function serveBadgePhoto({ page }) {
  await page.route(BADGE_PHOTO_URL, route =>
    route.fulfill({ contentType: 'image/svg+xml', body: PORTRAIT_SVG }),
  );
  return BADGE_PHOTO_URL;
}

export function scrollToText(phone, text) {
  return phone.getText(text).evaluate(element => {
    element.style.scrollMarginTop = '16px';
    element.scrollIntoView();
  });
}
