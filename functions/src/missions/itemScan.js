import { getFirestore } from 'firebase-admin/firestore';

/**
 * Copies a driver's scan onto the console's `expectedItems`. Idempotent. The rules accept a scan
 * without reading its mission, so the assignment is checked here.
 */
export function applyScanToItem(scan) {
  const firestore = getFirestore();
  const missionReference = firestore.collection('missions').doc(scan.missionId);
  const itemReference = firestore.collection('expectedItems').doc(scan.itemId);

  return firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(missionReference, itemReference);
    const [mission, item] = snapshots.map(snapshot => snapshot.data());
    if (
      mission?.driverId !== scan.driverId ||
      mission.employerId !== scan.employerId
    ) {
      return;
    }

    const { missionId, code, label, scannedAt } = scan;
    if (scan.extra && !item) {
      transaction.create(itemReference, {
        missionId,
        code,
        label,
        scannedAt,
        extra: true,
      });
    } else if (
      !scan.extra &&
      item?.missionId === missionId &&
      !item.scannedAt
    ) {
      transaction.update(itemReference, { scannedAt });
    }
  });
}
