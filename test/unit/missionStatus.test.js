import { DELIVERY_CHECK_TEMPLATE } from '../../dev/seed/formTemplates';
import { isMissionLate } from '../../src/Domain/missionStatus';
import { signInOnFakes } from '../helpers/fakeApp';

async function changeStatus({ mission, formTemplate, ...change }) {
  const { controllers, missions } = await signInOnFakes({
    missions: [mission],
    formTemplate,
  });
  return controllers.missions.changeStatus({
    missionId: missions[0].id,
    ...change,
  });
}

test.each([
  ['planned', 'arrived'],
  ['arrived', 'in_progress'],
  ['in_progress', 'completed'],
])('moves a mission from %s to %s', async (from, to) => {
  await expect(
    changeStatus({ mission: { status: from }, to }),
  ).resolves.toMatchObject({ from, to });
});

test.each([
  ['planned', 'completed'],
  ['planned', 'failed'],
  ['arrived', 'partial'],
  ['in_progress', 'arrived'],
  ['completed', 'failed'],
])('refuses to move a mission from %s to %s', async (from, to) => {
  await expect(
    changeStatus({ mission: { status: from }, to, reason: 'Absent' }),
  ).rejects.toMatchObject({ code: 'missionChanged' });
});

test.each(['partial', 'failed'])('refuses %s with a blank reason', async to => {
  await expect(
    changeStatus({ mission: { status: 'in_progress' }, to, reason: '  ' }),
  ).rejects.toMatchObject({ code: 'reasonRequired' });
});

test.each([
  ['an unscanned item', { items: [{ code: 'JL-1' }] }, undefined],
  ['a missing signature', { signatureRequired: true }, undefined],
  ['an unsubmitted form', {}, DELIVERY_CHECK_TEMPLATE],
])('refuses completion with %s', async (_description, fields, formTemplate) => {
  const mission = { status: 'in_progress', ...fields };

  await expect(
    changeStatus({ mission, formTemplate, to: 'completed' }),
  ).rejects.toMatchObject({ code: 'completionBlocked' });
});

test('completes a mission whose only unscanned item is extra', async () => {
  const mission = {
    status: 'in_progress',
    items: [{ code: 'JL-1', extra: true }],
  };

  await expect(
    changeStatus({ mission, to: 'completed' }),
  ).resolves.toMatchObject({ to: 'completed' });
});

test.each([
  { status: 'planned', nowMs: 1000, isLate: false },
  { status: 'planned', nowMs: 1001, isLate: true },
  { status: 'in_progress', nowMs: 1001, isLate: true },
  { status: 'partial', nowMs: 1001, isLate: false },
])(
  'late is $isLate for $status at $nowMs with slotEnd=1000',
  ({ status, nowMs, isLate }) => {
    expect(isMissionLate({ status, slotEnd: 1000 }, nowMs)).toBe(isLate);
  },
);
