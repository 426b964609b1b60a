import times from 'lodash/times';
import { DELIVERY_CHECK_TEMPLATE } from '../../dev/seed/formTemplates';
import { signInOnFakes } from '../helpers/fakeApp';
import { startApp } from '../helpers/startApp';

const VALUES = { temperature: 4, isIntact: true, recipient: 'Le client' };

// 400,000 characters, but 1.2 MB in UTF-8.
const OVERSIZED_VALUES = Object.fromEntries(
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

  await forms.submitForm({ missionId, values: VALUES });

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

  await forms.submitForm({ missionId, values: VALUES });
  await forms.submitForm({ missionId, values: { ...VALUES, temperature: 6 } });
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

  expect(await forms.submitForm({ missionId, values: VALUES })).toMatchObject({
    templateVersion: 1,
    fields: DELIVERY_CHECK_TEMPLATE.fields,
  });
});

test('a closed mission refuses a submission', async () => {
  const { forms, missionId } = await createFormFixture({
    missions: [{ status: 'completed' }],
  });

  await expect(
    forms.submitForm({ missionId, values: VALUES }),
  ).rejects.toMatchObject({ code: 'missionClosed' });
});

test('a response that Firestore could not hold is refused', async () => {
  const { forms, missionId } = await createFormFixture();

  await expect(
    forms.submitForm({ missionId, values: OVERSIZED_VALUES }),
  ).rejects.toMatchObject({ code: 'formTooLarge' });
});

test('an oversized draft is refused', async () => {
  const { forms, missionId } = await createFormFixture();

  await expect(
    forms.saveDraft({ missionId, inputs: OVERSIZED_VALUES }),
  ).rejects.toMatchObject({ code: 'formTooLarge' });
});

test('a template with a megabyte of options can still be answered', async () => {
  const options = times(10_000, index => String(index).padEnd(97, 'x'));
  const field = { key: 'part', label: 'Part', type: 'single_choice', options };
  const { forms, missionId } = await createFormFixture({
    formTemplate: { name: 'Parts', version: 1, fields: [field] },
  });
  const values = { part: options[7] };

  expect(await forms.submitForm({ missionId, values })).toMatchObject({
    fields: [{ label: 'Part', options: [] }],
    values,
  });
});

test('a key that Firestore reserves never reaches the queue', async () => {
  const { forms, missionId } = await createFormFixture();
  const values = JSON.parse('{ "__proto__": "text" }');

  await expect(forms.submitForm({ missionId, values })).rejects.toThrow(
    'Keys of values must come from listFormFields',
  );
});
