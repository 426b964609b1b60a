import { selectPendingCount } from '../../src/Redux/syncSlice';
import { NOTE_TEMPLATE } from '../helpers/driverPhone';
import { createOfflineFixture, repeatAction } from '../helpers/queueFixture';
import { createSyncFixture } from '../helpers/syncFixture';

describe('saving an action', () => {
  test('does not wait for a backend that gives no answer', async () => {
    const { phone, faults, mission } = await createSyncFixture();
    faults.setFault('noAnswer');

    await phone.changeStatuses(mission, 'arrived', 'in_progress');

    expect(phone.getMission(mission).status).toBe('in_progress');
  });

  test('stores a path that does not depend on the documents directory', async () => {
    const { phone, mission } = await createOfflineFixture();

    const { id } = await phone.addPhoto(mission);
    await phone.restartApp();

    const expectedPath = { localUri: `media/${id}.jpg` };
    expect(await phone.listItems()).toMatchObject([{ record: expectedPath }]);
    expect(phone.getDetails(mission).attachments).toMatchObject([expectedPath]);
  });

  test.each([
    [
      'a status change',
      (phone, mission) => phone.changeStatuses(mission, 'arrived'),
    ],
    ['a scan', (phone, mission) => phone.addExtraItem(mission)],
    ['a form', (phone, mission) => phone.submitForm(mission)],
    ['a photo', (phone, mission) => phone.addPhoto(mission)],
    ['a signature', (phone, mission) => phone.addSignature(mission)],
  ])(
    'rejects %s for a mission that is not stored',
    async (_name, performAction) => {
      const { phone } = await createOfflineFixture();

      await expect(
        performAction(phone, { id: 'purged' }),
      ).rejects.toMatchObject({ code: 'missionChanged' });
    },
  );

  test('replaces lone surrogates and keeps surrogate pairs', async () => {
    const { phone, mission } = await createOfflineFixture({
      formTemplate: NOTE_TEMPLATE,
    });

    await phone.submitForm(mission, { note: '\uDCE6 Colis 📦\uD83D' });

    const [{ record }] = await phone.listItems();
    expect(record.values.note).toBe('\uFFFD Colis 📦\uFFFD');
  });
});

describe('the pending count', () => {
  test('is one per user action, also after a restart', async () => {
    const { phone, mission } = await createOfflineFixture({
      formTemplate: NOTE_TEMPLATE,
    });
    await phone.changeStatuses(mission, 'arrived');
    await phone.addExtraItem(mission);
    await phone.submitForm(mission);
    await phone.addPhoto(mission);
    await phone.addSignature(mission);
    expect(phone.selectState(selectPendingCount)).toBe(5);

    await phone.restartApp();

    expect(phone.selectState(selectPendingCount)).toBe(5);
  });

  test('leaves out positions, which are one entry', async () => {
    const { phone } = await createOfflineFixture();

    await repeatAction(3, () => phone.recordFix());

    expect(phone.selectState(selectPendingCount)).toBe(0);
    expect(await phone.loadQueueContents()).toMatchObject({
      items: [],
      positionHistoryItem: { record: { fixCount: 3 } },
    });
  });
});
