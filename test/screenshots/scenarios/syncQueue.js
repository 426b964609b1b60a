import { connectAdminApp } from '../../../dev/backend/adminApp';
import { updateMission } from '../../../dev/seed/consoleWrites';
import {
  goBack,
  openMission,
  pressStatuses,
} from '../../e2e/pages/missionPages';
import {
  recordVoiceNote,
  signForDelivery,
  takePhoto,
} from '../../e2e/pages/proofPages';
import { createDriverDay } from '../../helpers/emulatorFixtures';
import { waitUntil } from '../../helpers/waitUntil';

const MISSIONS = [
  { sequence: 4, customerName: 'Garage Morel', status: 'in_progress' },
  {
    sequence: 5,
    customerName: 'Pharmacie du Marché',
    status: 'in_progress',
    signatureRequired: true,
  },
];

async function signInDriver(phone, missionFields = MISSIONS) {
  const day = await createDriverDay({ missions: missionFields });
  await phone.signIn(day.driver);
  return day;
}

async function reconnectPhone(phone) {
  await phone.setControls({ isAirplaneMode: true });
  await phone.setControls({ isAirplaneMode: false });
}

export async function captureDrain({ phone, capture }) {
  const { t } = phone;
  const { missions } = await signInDriver(phone);
  await phone.setControls({ isAirplaneMode: true });
  await openMission(phone, missions[1]);
  await takePhoto(phone);
  await signForDelivery(phone, { signerName: 'Paul Morel' });
  await pressStatuses(phone, 'completed');
  await goBack(phone);
  await openMission(phone, missions[0]);
  await recordVoiceNote(phone);
  // A minute later, tracking records another position.
  await phone.setControls({ clockOffsetMs: 60_000 });
  await phone.pressButton(t('sync.offlinePending', { count: 4 }));
  await phone.showsText(t('syncQueue.offlineMessage'));
  await capture('sync-queue-offline');

  await phone.setControls({ isAirplaneMode: false, backendFault: 'http500' });
  await phone.showsText(new RegExp(t('syncQueue.causes.server')));
  await capture('sync-queue-retrying');

  const heldRoutes = [];
  await phone.page.route(/uploadMedia/, route => heldRoutes.push(route));
  await phone.setControls({ backendFault: 'none' });
  await phone.pressButton(t('syncQueue.retryNow'));
  await phone.showsText(t('sync.pending', { count: 3 }));
  await waitUntil(() => heldRoutes.length === 3);
  await capture('sync-queue-sending');

  await Promise.all(heldRoutes.map(route => route.continue()));
  await phone.showsText(t('syncQueue.emptyTitle'));
  await capture('sync-queue-empty');
}

export async function captureErrors({ phone, capture }) {
  const { t } = phone;
  const customerName =
    'Résidence Les Hauts de Valmont, bâtiment C, loge du gardien';
  const { driver, missions } = await signInDriver(phone, [
    { ...MISSIONS[0], customerName },
  ]);
  await phone.page.route(/uploadMedia/, route =>
    route.fulfill({ status: 503 }),
  );
  await openMission(phone, missions[0]);
  await takePhoto(phone);
  await phone.pressButton(t('sync.pending', { count: 1 }));
  await waitUntil(async () => {
    await phone.pressButton(t('syncQueue.retryNow'));
    return phone.getText(t('syncQueue.errorCount', { count: 1 })).isVisible();
  });
  await capture('sync-queue-error');

  await updateMission(missions[0].id, { deleted: true });
  await reconnectPhone(phone);
  await phone.showsText(t('syncQueue.removed'));
  await capture('sync-queue-removed-mission');

  await connectAdminApp()
    .firestore.doc(`users/${driver.id}`)
    .update({ disabled: true });
  await reconnectPhone(phone);
  await phone.showsText(t('access.accountDisabled.title'));
  await capture('sync-queue-account-disabled');
}

export async function captureFailureScreen({ phone, capture }) {
  // The preview's database lives in IndexedDB, so the next start cannot write to it.
  await phone.showsText(phone.t('signIn.tagline'));
  await phone.page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('Injected storage error');
    };
  });
  await phone.page.reload();
  await phone.showsText(phone.t('failure.title'));
  await capture('failure-screen');
}
