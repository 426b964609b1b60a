import times from 'lodash/times';
import { connectAdminApp } from '../../dev/backend/adminApp';
import { buildMission } from '../../dev/seed/builders';
import { saveMissions, updateMission } from '../../dev/seed/consoleWrites';
import { addDays } from '../../src/Domain/workDay';
import {
  selectMalformedMissionCount,
  selectRouteChanges,
} from '../../src/Redux/missionsSlice';
import { downloadMedia, NOTE_TEMPLATE } from '../helpers/driverPhone';
import { isUploadRequest } from '../helpers/networkProxy';
import {
  createProxiedFixture,
  startProxiedPhone,
} from '../helpers/proxiedFixture';
import { waitUntil } from '../helpers/waitUntil';

const ITEMS = [{ code: 'JL-1', label: 'Parcel' }];

async function signInOnNewPhone(driver) {
  const { phone } = await startProxiedPhone();
  await phone.signIn(driver);
  return phone;
}

describe('the first download', () => {
  test('reads the items of more missions than the rules allow in one query', async () => {
    const { phone, missions } = await createProxiedFixture({
      missions: Array(25).fill({ items: ITEMS }),
    });

    expect(
      missions.flatMap(mission => phone.getDetails(mission).expectedItems),
    ).toHaveLength(25);
  });

  test('lists a mission whose template does not exist', async () => {
    const { phone, mission } = await createProxiedFixture({
      missions: [{ formTemplateId: 'absent-template' }],
    });

    expect(phone.listMissions()).toHaveLength(1);
    expect(phone.getDetails(mission).formTemplate).toBeNull();
  });

  test('reports a malformed mission and lists the others', async () => {
    const { phone } = await createProxiedFixture({
      missions: [{ lat: 'north' }, {}],
    });

    expect(phone.listMissions()).toHaveLength(1);
    expect(phone.selectState(selectMalformedMissionCount)).toBe(1);
  });
});

describe('a new phone', () => {
  test('can complete a mission with the scan, form and signature of the first phone', async () => {
    const { phone, driver, mission } = await createProxiedFixture({
      missions: [{ items: ITEMS, signatureRequired: true }],
      formTemplate: NOTE_TEMPLATE,
    });
    await phone.changeStatuses(mission, 'arrived', 'in_progress');
    const scan = await phone.scanItem(mission.items[0]);
    const response = await phone.submitForm(mission);
    await phone.addSignature(mission);
    await phone.drainItems();

    const newPhone = await signInOnNewPhone(driver);
    await newPhone.changeStatuses(mission, 'completed');

    expect(newPhone.getDetails(mission)).toMatchObject({
      itemScans: [{ ...scan, synced: true }],
      formResponses: [{ values: response.values, synced: true }],
      attachments: [{ kind: 'signature', localUri: null, synced: true }],
    });
  });

  test('shows the photos that were uploaded and no other', async () => {
    const { phone, proxy, services, driver, mission } =
      await createProxiedFixture();
    await phone.addPhoto(mission, Buffer.from('uploaded'));
    await phone.drainItems();
    proxy.setFault('unreachable', isUploadRequest);
    await phone.addPhoto(mission, Buffer.from('interrupted'));
    await phone.drainItems();

    const { attachments } = (await signInOnNewPhone(driver)).getDetails(
      mission,
    );

    expect(attachments).toHaveLength(1);
    const content = await downloadMedia(
      services.mediaStore,
      attachments[0].remoteKey,
    );
    expect(content.toString()).toBe('uploaded');
  });

  test('restores the records of one commit in the order of the work', async () => {
    const { phone, network, clock, driver, mission } =
      await createProxiedFixture({
        formTemplate: NOTE_TEMPLATE,
      });
    network.setConnected(false);
    for (const status of ['arrived', 'in_progress', 'partial']) {
      await phone.submitForm(mission);
      await phone.addExtraItem(mission);
      await phone.changeStatuses(mission, status);
      clock.setTime(clock.now() + 1000);
    }
    network.setConnected(true);
    await phone.drainItems();

    const newPhone = await signInOnNewPhone(driver);

    const listRecordIds = ({ statusEvents, itemScans, formResponses }) =>
      [...statusEvents, ...itemScans, ...formResponses].map(
        record => record.id,
      );
    expect(listRecordIds(newPhone.getDetails(mission))).toEqual(
      listRecordIds(phone.getDetails(mission)),
    );
  });
});

describe('the periodic check', () => {
  test.each([
    ['changed', { address: '2 rue Neuve' }],
    ['removed', { driverId: 'another-driver' }],
  ])(
    'announces a mission as %s after the edit %j',
    async (changeType, changes) => {
      const { phone, clock, mission } = await createProxiedFixture({
        missions: [{}, {}],
      });
      await phone.refreshRoute();
      await updateMission(mission.id, changes);

      await clock.advanceTime(60_000);
      await waitUntil(() => phone.selectState(selectRouteChanges)[mission.id]);

      expect(phone.selectState(selectRouteChanges)).toEqual({
        [mission.id]: changeType,
      });
    },
  );

  test('reads no mission that the phone already has', async () => {
    const { phone, services, driver, mission } = await createProxiedFixture();

    const updatedMissions = await services.missionAPI.fetchUpdatedMissions({
      driver,
      dates: [mission.date],
      updatedAfterMs: phone.getMission(mission).updatedAt,
    });

    expect(updatedMissions).toEqual([]);
  });

  test('covers more dates than one query accepts', async () => {
    const { services, employer, driver, mission } =
      await createProxiedFixture();
    const dates = times(35, index => addDays(mission.date, -index));
    await saveMissions([buildMission({ employer, driver, date: dates[34] })]);

    expect(await services.missionAPI.countMissions({ driver, dates })).toBe(2);
  });
});

test('a malformed user record is reported and does not block route changes', async () => {
  const { phone, driver, mission } = await createProxiedFixture();
  await connectAdminApp()
    .firestore.doc(`users/${driver.id}`)
    .update({ badgeValidUntil: '31/12/2027' });
  await updateMission(mission.id, { address: '2 rue Neuve' });

  await expect(phone.refreshRoute()).rejects.toMatchObject({
    code: 'accountIncomplete',
  });

  expect(phone.getMission(mission).address).toBe('2 rue Neuve');
});

test('a mission that was reassigned at sign-in comes back with its records', async () => {
  const { phone, driver, mission } = await createProxiedFixture();
  const { id } = await phone.addExtraItem(mission);
  await phone.drainItems();
  await updateMission(mission.id, { driverId: 'another-driver' });
  const newPhone = await signInOnNewPhone(driver);
  await updateMission(mission.id, { driverId: driver.id });

  await newPhone.refreshRoute();

  expect(newPhone.getDetails(mission).itemScans).toMatchObject([{ id }]);
});
