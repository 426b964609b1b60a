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
  await phone.pressButton(phone.t('common.save'));
  await waitForMissionDetail(phone);
}

export function chooseOption(phone, label) {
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
