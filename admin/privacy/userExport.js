import { existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Timestamp } from 'firebase-admin/firestore';
import pick from 'lodash/pick';
import { listPages } from '../../functions/src/retention/queryPages';
import { assertVolumeMounted } from '../../functions/src/retention/removal';
import { countDocuments, findDataSubject } from './dataSubject';

// The password hash and its salt are left out.
const LOGIN_FIELDS = ['uid', 'email', 'disabled', 'customClaims', 'metadata'];
const OWNER_ONLY_MODE = 0o700;

function serializeDocument(snapshot) {
  // A tracking token is the customer's credential.
  const document = {
    id: snapshot.id,
    ...snapshot.data(),
    trackingToken: undefined,
  };
  return JSON.stringify(document, (_key, value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
}

/** Yields the text of a JSON array with one document on each line. */
async function* serializeDocuments(query) {
  let separator = '\n';
  yield '[';
  for await (const snapshots of listPages(query)) {
    if (snapshots.length > 0) {
      yield separator + snapshots.map(serializeDocument).join(',\n');
      separator = ',\n';
    }
  }
  yield '\n]\n';
}

/** Returns the count of copied files, and the keys of those that are not on the volume. */
async function copyMedia(attachmentQuery, { mediaDirectory, outputDirectory }) {
  const missingKeys = [];
  let fileCount = 0;
  await mkdir(path.join(outputDirectory, 'media'));
  for await (const snapshots of listPages(
    attachmentQuery.select('remoteKey'),
  )) {
    const remoteKeys = snapshots.map(snapshot => snapshot.get('remoteKey'));
    for (const remoteKey of remoteKeys.filter(Boolean)) {
      const sourcePath = path.join(mediaDirectory, remoteKey);
      if (existsSync(sourcePath)) {
        const fileName = path.basename(remoteKey);
        await copyFile(
          sourcePath,
          path.join(outputDirectory, 'media', fileName),
        );
        fileCount += 1;
      } else {
        missingKeys.push(remoteKey);
      }
    }
  }
  return { fileCount, missingKeys };
}

export async function runExportUser(emailOrId, options) {
  const { mediaDirectory, outputDirectory } = options;
  assertVolumeMounted(mediaDirectory);
  if (existsSync(outputDirectory)) {
    throw new Error(`Output directory already exists: ${outputDirectory}`);
  }
  const { authUser, queries } = await findDataSubject(emailOrId);

  await mkdir(outputDirectory, { recursive: true, mode: OWNER_ONLY_MODE });
  await writeFile(
    path.join(outputDirectory, 'login.json'),
    `${JSON.stringify(pick(authUser, LOGIN_FIELDS), null, 2)}\n`,
  );
  for (const [collectionName, query] of Object.entries(queries)) {
    const filePath = path.join(outputDirectory, `${collectionName}.json`);
    await writeFile(filePath, serializeDocuments(query));
    console.log(`Exported: ${collectionName} (${await countDocuments(query)})`);
  }

  const { fileCount, missingKeys } = await copyMedia(
    queries.attachments,
    options,
  );
  console.log(`Exported: media files (${fileCount})`);
  if (missingKeys.length > 0) {
    throw new Error(
      `Export lacks files that are not on the media volume: remoteKeys=${missingKeys}`,
    );
  }
  console.log(`The export is in ${path.resolve(outputDirectory)}`);
}
