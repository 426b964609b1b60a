import { rm } from 'node:fs/promises';
import path from 'node:path';
import { getFirestore } from 'firebase-admin/firestore';
import { getRemoteKey, isVolumeMounted } from '../media/mediaVolume';
import { listPages } from './queryPages';

export function assertVolumeMounted(mediaDirectory) {
  if (!isVolumeMounted(mediaDirectory)) {
    throw new Error(
      `Media volume is not mounted: mediaDirectory=${mediaDirectory}`,
    );
  }
}

// The key is computed, because an interrupted upload can leave a file whose record has no `remoteKey`.
async function deleteAttachmentFiles(snapshots, mediaDirectory) {
  assertVolumeMounted(mediaDirectory);
  await Promise.all(
    snapshots.map(snapshot => {
      const key = getRemoteKey({ id: snapshot.id, kind: snapshot.get('kind') });
      return rm(path.join(mediaDirectory, key), { force: true });
    }),
  );
}

/**
 * Applies `changes` to the documents of `query`, or deletes them when there are none, and returns
 * their count. A file goes before its record and a processed document no longer matches, so an
 * interrupted removal resumes by running again.
 */
export async function applyRemoval({ query, changes }, mediaDirectory) {
  const writer = getFirestore().bulkWriter();
  let documentCount = 0;
  try {
    for await (const snapshots of listPages(query)) {
      if (!changes && snapshots[0]?.ref.parent.id === 'attachments') {
        await deleteAttachmentFiles(snapshots, mediaDirectory);
      }
      const writes = snapshots.map(({ ref }) =>
        changes ? writer.update(ref, changes) : writer.delete(ref),
      );
      await Promise.all([...writes, writer.flush()]);
      documentCount += snapshots.length;
    }
  } finally {
    await writer.close();
  }
  return documentCount;
}
