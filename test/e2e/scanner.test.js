import { createDriverDay } from '../helpers/emulatorFixtures';
import { openMission, openTile } from './pages/missionPages';
import { openPhone } from './pages/phone';
import { holdLabels } from './pages/scannerPages';

const PARCEL = { code: 'JL-20481-01', label: 'Parcel' };

async function openScanner({ items = [PARCEL], controls } = {}) {
  const { driver, missions } = await createDriverDay({
    missions: [{ status: 'in_progress', items }],
  });
  const phone = await openPhone({ controls });
  await phone.signIn(driver);
  await openMission(phone, missions[0]);
  await openTile(phone, 'scan');
  return phone;
}

test('acceptance 6: a code that is not in the list offers "Add as extra item"', async () => {
  const phone = await openScanner();

  await holdLabels(phone, 'XX-99999');

  expect(await phone.showsText('Add as extra item')).toBe(true);
});

test('acceptance 7: a denied camera shows the explanation and the manual entry field', async () => {
  const phone = await openScanner({
    controls: { permissions: { camera: 'denied' } },
  });

  expect(await phone.showsText('Camera access is off')).toBe(true);
  expect(await phone.getField('Code on the label').isEditable()).toBe(true);
});

test('decodes QR, EAN-13, Code 128 and DataMatrix labels from images, with no tap between them', async () => {
  const labels = [
    {
      symbology: 'qrcode',
      text: 'https://id.example/01/00036000291452',
      code: '036000291452',
    },
    { symbology: 'ean13', text: '3760123450027', code: '3760123450027' },
    {
      symbology: 'gs1-128',
      text: '(00)376123450000010008',
      code: '376123450000010008',
    },
    {
      symbology: 'gs1datamatrix',
      text: '(01)03012345678902(17)280131(10)LOT7(21)SN42',
      code: '(01)03012345678902(21)SN42',
    },
  ];
  const phone = await openScanner({
    items: labels.map(({ symbology, code }) => ({ code, label: symbology })),
  });

  for (const label of labels) {
    await holdLabels(phone, label);
    await phone.showsText(`${label.symbology} scanned`);
  }

  expect(await phone.showsText('All items scanned')).toBe(true);
});
