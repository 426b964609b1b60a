import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import keyBy from 'lodash/keyBy';
import times from 'lodash/times';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { SERVICE_REPORT_TEMPLATE } from '../../dev/seed/formTemplates';
import { signInOnEmulators } from '../helpers/emulatorApp';
import {
  createDriverDay,
  createManager,
  getServerDocument,
  listDriverDocuments,
} from '../helpers/emulatorFixtures';
import { waitUntil } from '../helpers/waitUntil';
import { openMission, openTile, pressStatuses } from './pages/missionPages';
import { openPhone } from './pages/phone';
import {
  drawSignature,
  fillServiceReport,
  getSignaturePad,
  recordVoiceNote,
  serveBadgePhoto,
  signForDelivery,
  takePhoto,
} from './pages/proofPages';

async function openFirstMission(dayOptions) {
  const day = await createDriverDay(dayOptions);
  const phone = await openPhone();
  await phone.signIn(day.driver);
  await openMission(phone, day.missions[0]);
  return { ...day, phone };
}

function computeSha256(bytes) {
  return createHash('sha256').update(Buffer.from(bytes)).digest('hex');
}

/** Runs in the page, so it has no `await`, which Babel would compile to a helper call. */
function readStoredMediaFiles() {
  const getResult = request =>
    new Promise(resolve => {
      request.onsuccess = () => resolve(request.result);
    });
  const mediaPaths = IDBKeyRange.bound('media/', 'media/~');
  return getResult(indexedDB.open('phone-1-files'))
    .then(database => database.transaction('entries').objectStore('entries'))
    .then(store => getResult(store.getAll(mediaPaths)))
    .then(blobs => Promise.all(blobs.map(blob => blob.arrayBuffer())))
    .then(buffers => buffers.map(buffer => new Uint8Array(buffer)));
}

async function listPhoneFileHashes({ page }) {
  const contents = await page.evaluate(readStoredMediaFiles);
  return contents.map(computeSha256).sort();
}

async function listServerFileHashes(employer, attachments) {
  const { services } = await signInOnEmulators(await createManager(employer));
  const contents = await Promise.all(
    attachments.map(async ({ remoteKey }) => {
      const response = await fetch(await services.mediaStore.getUrl(remoteKey));
      return response.arrayBuffer();
    }),
  );
  return contents.map(computeSha256).sort();
}

async function decodeBarcodes(png) {
  // Without `wasmBinary`, zxing-wasm downloads its decoder from a CDN.
  const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });
  const barcodes = await readBarcodes(new Uint8Array(png));
  return barcodes.map(barcode => barcode.text);
}

/** Resolves true once the element at the centre of `locator` is that element itself. */
function waitUntilUncovered(locator) {
  return waitUntil(() =>
    locator.evaluate(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return (
        document.elementFromPoint(x + width / 2, y + height / 2) === element
      );
    }),
  );
}

test('a technician’s mission done offline reaches the server unchanged after a restart', async () => {
  const { phone, employer, driver, missions } = await openFirstMission({
    missions: [{ status: 'in_progress', signatureRequired: true }],
    formTemplate: SERVICE_REPORT_TEMPLATE,
  });
  await phone.setControls({ isAirplaneMode: true });
  await openTile(phone, 'form');
  await fillServiceReport(phone);
  await phone.pressButton('Submit form');
  await recordVoiceNote(phone);
  await signForDelivery(phone, { signerName: 'Claire Fontaine' });
  await pressStatuses(phone, 'completed');
  await phone.getButton('Back to Today').waitFor();
  const phoneFileHashes = await listPhoneFileHashes(phone);

  await phone.page.reload();
  await phone.showsText('Offline · 5 pending');
  await phone.setControls({ isAirplaneMode: false });
  await phone.showsText('Synced', { timeout: 60_000 });

  const attachments = await listDriverDocuments('attachments', driver);
  const { photo, signature, voice } = keyBy(attachments, 'kind');
  const [response] = await listDriverDocuments('formResponses', driver);
  expect(response.values).toEqual({
    summary: 'Détartrage et purge',
    pressure: 1.5,
    isWorking: false,
    visitType: 'Dépannage',
    parts: ['Filtre', 'Sonde'],
    plate: photo.id,
    nextVisit: '2028-03-14',
  });
  expect(signature.signerName).toBe('Claire Fontaine');
  expect(signature.svgPath).toMatch(/^M[\d. ]+L[\d. ]+$/);
  expect(voice.bytes).toBeGreaterThan(0);
  expect(await listServerFileHashes(employer, attachments)).toEqual(
    phoneFileHashes,
  );
  expect(await getServerDocument('missions', missions[0].id)).toMatchObject({
    status: 'completed',
  });
});

test('the strokes remain after typing the name and rotating the phone', async () => {
  const { phone } = await openFirstMission();
  const canvas = getSignaturePad(phone).locator('canvas');
  const countInkPixels = () =>
    canvas.evaluate(element => {
      const { width, height } = element;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(element, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      return data.filter((red, index) => index % 4 === 0 && red < 128).length;
    });
  await openTile(phone, 'signature');
  await drawSignature(phone);
  const inkPixelCount = await countInkPixels();

  await phone.getField('Signer’s name').fill('Claire Fontaine');
  await phone.page.setViewportSize({ width: 844, height: 390 });
  await waitUntil(() => canvas.evaluate(({ width }) => width > 390));

  expect((await countInkPixels()) / inkPixelCount).toBeCloseTo(1, 1);
});

describe('a long form', () => {
  async function openLongForm() {
    const fields = times(30, index => ({
      key: `reading${index}`,
      label: `Reading ${index}`,
      type: 'number',
      required: index === 15 || index === 29,
    }));
    const { phone } = await openFirstMission({
      formTemplate: { name: 'Readings', version: 1, fields },
    });
    await openTile(phone, 'form');
    return phone;
  }

  test('scrolls to its first error on Submit', async () => {
    const phone = await openLongForm();

    await phone.pressButton('Submit form');

    const firstError = phone.page.getByText(/^Enter a number/).first();
    expect(await waitUntilUncovered(firstError)).toBe(true);
  });

  test('keeps the focused field visible when a keyboard shrinks the screen', async () => {
    const phone = await openLongForm();
    await phone.getField('Reading 4').click();

    await phone.page.setViewportSize({ width: 390, height: 480 });

    expect(await waitUntilUncovered(phone.getField('Reading 4'))).toBe(true);
  });
});

test('the viewer swipes to the next photo and zooms on a double tap', async () => {
  const { phone } = await openFirstMission();
  const { mouse } = phone.page;
  await takePhoto(phone);
  await takePhoto(phone);
  await phone.pressButton(/^Photo 1,/);
  await phone.showsText('Photo 1 of 2');
  await phone.getField('Photo 1').hover();

  await mouse.down();
  await mouse.move(10, 420, { steps: 5 });
  await mouse.up();
  await phone.showsText('Photo 2 of 2');
  await phone.getField('Photo 2').dblclick();

  const isZoomed = async () =>
    (await phone.getField('Photo 2').boundingBox()).width > 1.5 * 390;
  expect(await waitUntil(isZoomed)).toBe(true);
});

test('the badge shows its photo and a readable QR code after an offline restart', async () => {
  const phone = await openPhone({ colorScheme: 'dark' });
  const { driver } = await createDriverDay({
    driver: { badgePhotoUrl: await serveBadgePhoto(phone) },
  });
  const photo = phone.getField('Photo of Léa Martin');
  await phone.signIn(driver);
  await phone.openTab('Badge');
  await photo.waitFor();

  await phone.setControls({ isAirplaneMode: true });
  await phone.page.reload();
  await phone.openTab('Badge');
  await photo.waitFor();

  expect(await decodeBarcodes(await phone.page.screenshot())).toEqual([
    driver.badgeNumber,
  ]);
});
