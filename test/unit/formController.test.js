import times from 'lodash/times';
import { DELIVERY_CHECK_TEMPLATE } from '../../dev/seed/formTemplates';
import { signInOnFakes } from '../helpers/fakeApp';
import { startApp } from '../helpers/startApp';

const INPUTS = { temperature: '4', isIntact: true, recipient: 'Le client' };

// 400,000 characters, but 1.2 MB in UTF-8.
const OVERSIZED_INPUTS = Object.fromEntries(
  times(200, index => [`note${index}`, '€'.repeat(2000)]),
);

async function createFormFixture(options) {
  const app = await signInOnFakes({
    formTemplate: DELIVERY_CHECK_TEMPLATE,
    ...options,
  });
  return {
    ...app,
    forms: app.controllers.forms,
    missionId: app.missions[0].id,
  };
}

test('a draft survives a restart', async () => {
  const { forms, missionId, services, session } = await createFormFixture();
  await forms.saveDraft({ missionId, inputs: { temperature: '4,' } });

  await session.stop();
  const { controllers } = await startApp(services);

  expect(await controllers.forms.loadDraft(missionId)).toEqual({
    temperature: '4,',
  });
});

test('a submission deletes the draft', async () => {
  const { forms, missionId } = await createFormFixture();
  await forms.saveDraft({ missionId, inputs: { temperature: '4' } });

  await forms.submitForm({ missionId, inputs: INPUTS });

  expect(await forms.loadDraft(missionId)).toBeNull();
});

test('sign-out deletes the draft', async () => {
  const { forms, missionId, services, session } = await createFormFixture();
  await forms.saveDraft({ missionId, inputs: { temperature: '4' } });

  await session.signOut();

  expect(await services.database.query('SELECT * FROM formDrafts')).toEqual([]);
});

test('a draft does not fill another template', async () => {
  const { forms, missionId, backend, controllers } = await createFormFixture();
  await forms.saveDraft({ missionId, inputs: { temperature: '4' } });

  backend.setDocument('formTemplates', {
    ...DELIVERY_CHECK_TEMPLATE,
    id: 'other',
  });
  backend.updateMission(missionId, { formTemplateId: 'other' });
  await controllers.sync.refreshRoute();

  expect(await forms.loadDraft(missionId)).toBeNull();
});

test('a correction is a new record with the next revision', async () => {
  const { forms, missionId, backend, controllers } = await createFormFixture();

  await forms.submitForm({ missionId, inputs: INPUTS });
  await forms.submitForm({
    missionId,
    inputs: { ...INPUTS, temperature: '6' },
  });
  await controllers.sync.retryNow();

  expect(backend.listDocuments('formResponses')).toMatchObject([
    { revision: 1, values: { temperature: 4 } },
    { revision: 2, values: { temperature: 6 } },
  ]);
});

test('a response keeps the version and the labels of the downloaded template', async () => {
  const { forms, missionId, backend, controllers } = await createFormFixture();
  backend.setDocument('formTemplates', {
    id: 'template',
    name: 'Edited',
    version: 2,
    fields: [],
  });
  backend.updateMission(missionId, { instructions: 'Edited' });
  await controllers.sync.refreshRoute();

  expect(await forms.submitForm({ missionId, inputs: INPUTS })).toMatchObject({
    templateVersion: 1,
    fields: DELIVERY_CHECK_TEMPLATE.fields,
  });
});

test('a closed mission refuses a submission', async () => {
  const { forms, missionId } = await createFormFixture({
    missions: [{ status: 'completed' }],
  });

  await expect(
    forms.submitForm({ missionId, inputs: INPUTS }),
  ).rejects.toMatchObject({ code: 'missionClosed' });
});

test('a response that Firestore could not hold is refused', async () => {
  const fields = Object.keys(OVERSIZED_INPUTS).map(key => ({
    key,
    label: 'Note',
    type: 'text',
  }));
  const { forms, missionId } = await createFormFixture({
    formTemplate: { name: 'Notes', version: 1, fields },
  });

  await expect(
    forms.submitForm({ missionId, inputs: OVERSIZED_INPUTS }),
  ).rejects.toMatchObject({ code: 'formTooLarge' });
});

test('an oversized draft is refused', async () => {
  const { forms, missionId } = await createFormFixture();

  await expect(
    forms.saveDraft({ missionId, inputs: OVERSIZED_INPUTS }),
  ).rejects.toMatchObject({ code: 'formTooLarge' });
});

test('a template with a megabyte of options can still be answered', async () => {
  const options = times(10_000, index => String(index).padEnd(97, 'x'));
  const field = { key: 'part', label: 'Part', type: 'single_choice', options };
  const { forms, missionId } = await createFormFixture({
    formTemplate: { name: 'Parts', version: 1, fields: [field] },
  });
  const inputs = { part: options[7] };

  expect(await forms.submitForm({ missionId, inputs })).toMatchObject({
    fields: [{ label: 'Part', options: [] }],
    values: inputs,
  });
});

test('an input of no field is not stored', async () => {
  const { forms, missionId } = await createFormFixture();
  const inputs = { ...INPUTS, __name__: 'text' };

  const { values } = await forms.submitForm({ missionId, inputs });

  expect(Object.keys(values)).toEqual(Object.keys(INPUTS));
});

test.each([
  ['a missing required answer', { isIntact: null }],
  ['an invalid number', { temperature: '12,.,3' }],
  ['a choice outside the options', { recipient: 'Personne' }],
])('a submission with %s is refused', async (_description, changes) => {
  const { forms, missionId } = await createFormFixture();

  await expect(
    forms.submitForm({ missionId, inputs: { ...INPUTS, ...changes } }),
  ).rejects.toMatchObject({ code: 'formInvalid' });
});
