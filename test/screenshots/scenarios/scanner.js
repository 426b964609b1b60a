import { openMission, openTile } from '../../e2e/pages/missionPages';
import { holdLabels, scanItem, typeCode } from '../../e2e/pages/scannerPages';
import { createDriverDay } from '../../helpers/emulatorFixtures';
import { createWorkingDay } from '../workingDay';

export async function captureScanner({ phone, capture }) {
  const { t } = phone;
  const { driver, missions } = await createWorkingDay();
  const [firstParcel, secondParcel, coolBox] = missions[4].items;
  await phone.signIn(driver);
  await openMission(phone, missions[4]);
  await openTile(phone, 'scan');
  await capture('scanner-waiting');

  await scanItem(phone, firstParcel);
  await scanItem(phone, secondParcel);
  await capture('scanner-match');

  await holdLabels(phone, missions[6].items[0].code);
  await phone.showsText(t('scanner.addExtra'));
  await capture('scanner-another-mission');

  await holdLabels(phone, { symbology: 'qrcode', text: 'RET-77302-FR' });
  await phone.showsText(t('scanner.unknown.title'));
  await capture('scanner-unknown-code');
  await phone.pressButton(t('scanner.addExtra'));
  await capture('scanner-extra-item');
  await phone.pressButton(t('scanner.confirmExtra'));

  await holdLabels(phone, firstParcel.code);
  await phone.showsText(t('scanner.repeat.title'));
  await capture('scanner-already-scanned');

  await phone.pressButton(t('scanner.typeCode'));
  await phone.getField(t('scanner.codeField')).fill('3 760123 45');
  await capture('scanner-manual-entry');
  await holdLabels(phone);
  await typeCode(phone, coolBox.code);
  await phone.pressButton(t('scanner.useCamera'));
  await capture('scanner-all-scanned');
}

export async function captureSharedCode({ phone, capture }) {
  const box = {
    code: '3760123450027',
    label: 'Carton de 12 bouteilles de jus de pomme, 75 cl',
  };
  const { driver, missions } = await createDriverDay({
    missions: [{ status: 'in_progress', items: [box, box, box] }],
  });
  await phone.signIn(driver);
  await openMission(phone, missions[0]);
  await openTile(phone, 'scan');
  await phone.pressButton(phone.t('scanner.typeCode'));
  await typeCode(phone, box.code);
  await phone.pressButton(phone.t('scanner.useCamera'));
  await holdLabels(phone, { symbology: 'ean13', text: box.code });
  await phone.showsText(phone.t('scanner.countAnother'));
  await capture('scanner-count-another');
}

export async function captureDeniedCamera({ phone, capture }) {
  const { driver, missions } = await createWorkingDay();
  await phone.setControls({ permissions: { camera: 'denied' } });
  await phone.signIn(driver);
  await openMission(phone, missions[4]);
  await openTile(phone, 'scan');
  await capture('scanner-camera-denied');
  await typeCode(phone, 'RET-77302-FR');
  await capture('scanner-camera-denied-unknown-code');
}

export async function captureParcelLookup({ phone, capture }) {
  const { driver, missions } = await createWorkingDay();
  await phone.signIn(driver);
  await phone.openTab('ParcelLookup');
  await capture('scanner-parcel-lookup-waiting');

  await holdLabels(phone, missions[11].items[0].code);
  await phone.showsText(phone.t('lookup.open'));
  await capture('scanner-parcel-lookup');
}
