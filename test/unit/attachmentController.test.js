import times from 'lodash/times';
import { SERVICE_REPORT_TEMPLATE } from '../../dev/seed/formTemplates';
import { listAttachments } from '../../src/Database/attachmentsTable';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_SIGNER_NAME_LENGTH,
  MAX_SVG_PATH_LENGTH,
} from '../../src/Domain/limits';
import { signInOnFakes } from '../helpers/fakeApp';

async function createAttachmentFixture(options) {
  const app = await signInOnFakes(options);
  const { attachments } = app.controllers;
  const { files } = app.services;
  const missionId = app.missions[0].id;
  const addPhoto = overrides =>
    attachments.addPhoto({
      missionId,
      uri: files.createCapture(),
      ...overrides,
    });

  return {
    ...app,
    files,
    missionId,
    addPhoto,
    addPhotos: photoCount =>
      Promise.allSettled(times(photoCount, () => addPhoto())),
    addSignature: overrides =>
      attachments.addSignature({
        missionId,
        pngBase64: 'cG5n',
        svgPath: 'M0 0L50 50',
        signerName: 'Claire Fontaine',
        ...overrides,
      }),
    listMediaPaths: () => files.listFiles('media'),
  };
}

function refuseAttachmentRows({ database }) {
  return database.executeBatch([
    [
      `CREATE TRIGGER refuseAttachments BEFORE INSERT ON attachments
       BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
      [],
    ],
  ]);
}

describe('photo limit', () => {
  const formTemplate = SERVICE_REPORT_TEMPLATE;

  test('refuses the 21st photo', async () => {
    const { addPhoto, addPhotos } = await createAttachmentFixture();
    await addPhotos(20);

    await expect(addPhoto()).rejects.toMatchObject({
      code: 'photoLimitReached',
    });
  });

  test('holds for simultaneous saves', async () => {
    const { addPhotos, listMediaPaths } = await createAttachmentFixture();

    await addPhotos(25);

    expect(await listMediaPaths()).toHaveLength(20);
  });

  test('reserves the last photo for an empty required form field', async () => {
    const { addPhoto, addPhotos } = await createAttachmentFixture({
      formTemplate,
    });
    await addPhotos(19);

    await expect(addPhoto()).rejects.toMatchObject({ code: 'photosReserved' });
    await expect(addPhoto({ fieldKey: 'plate' })).resolves.toBeDefined();
  });

  test('counts a form photo towards the 20', async () => {
    const { addPhoto, addPhotos, controllers, missionId, listMediaPaths } =
      await createAttachmentFixture({ formTemplate });
    const { id } = await addPhoto({ fieldKey: 'plate' });
    await controllers.forms.saveDraft({ missionId, inputs: { plate: id } });

    await addPhotos(20);

    expect(await listMediaPaths()).toHaveLength(20);
  });
});

describe('closed mission', () => {
  const options = { missions: [{ status: 'completed' }] };

  test('accepts a photo', async () => {
    const { addPhoto } = await createAttachmentFixture(options);

    await expect(addPhoto()).resolves.toMatchObject({ kind: 'photo' });
  });

  test('refuses a signature', async () => {
    const { addSignature } = await createAttachmentFixture(options);

    await expect(addSignature()).rejects.toMatchObject({
      code: 'missionClosed',
    });
  });
});

test.each([
  ['signerName', MAX_SIGNER_NAME_LENGTH, 'textTooLong'],
  ['svgPath', MAX_SVG_PATH_LENGTH, 'signatureTooLarge'],
])('refuses a %s over %d characters', async (fieldName, maxLength, code) => {
  const { addSignature } = await createAttachmentFixture();

  await expect(
    addSignature({ [fieldName]: 'x'.repeat(maxLength + 1) }),
  ).rejects.toMatchObject({ code });
});

test('refuses a file over 10 MB', async () => {
  const { addPhoto, files } = await createAttachmentFixture();
  const uri = files.createCapture(Buffer.alloc(MAX_ATTACHMENT_BYTES + 1));

  await expect(addPhoto({ uri })).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

describe('files', () => {
  test('a saved capture leaves the temporary directory', async () => {
    const { addPhoto, files } = await createAttachmentFixture();
    const uri = files.createCapture();

    await addPhoto({ uri });

    expect(files.contentsByPath.has(uri)).toBe(false);
  });

  test('a refused row keeps the capture and leaves no copy', async () => {
    const { addPhoto, files, services, listMediaPaths } =
      await createAttachmentFixture();
    const uri = files.createCapture();
    await refuseAttachmentRows(services);

    await expect(addPhoto({ uri })).rejects.toThrow('disk is full');

    expect(files.contentsByPath.has(uri)).toBe(true);
    expect(await listMediaPaths()).toEqual([]);
  });

  test('a failure after the commit keeps the file of the row', async () => {
    const { addPhoto, services, controllers, listMediaPaths } =
      await createAttachmentFixture();
    const { queue } = controllers.sync;
    const { enqueueRecord } = queue;
    queue.enqueueRecord = async (...args) => {
      await enqueueRecord(...args);
      throw new Error('Failure after the commit');
    };

    await expect(addPhoto()).rejects.toThrow('Failure after the commit');

    const [{ localUri }] = await listAttachments(services.database);
    expect(await listMediaPaths()).toEqual([localUri]);
  });
});
