import { getAuth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { applyRemoval } from '../../functions/src/retention/removal';
import { ERASED_DRIVER_ID, findDataSubject } from './dataSubject';
import { applyRemovals, confirmRemovals } from './erasure';

function listUserRemovals(queries) {
  const buildDeletion = name => ({ name, query: queries[name] });
  const buildAnonymisation = (name, changes) => ({
    name,
    query: queries[name],
    changes: { driverId: ERASED_DRIVER_ID, ...changes },
  });
  return [
    buildDeletion('positionFixes'),
    buildDeletion('driverPositions'),
    {
      name: 'voice notes with their files',
      query: queries.attachments.where('kind', '==', 'voice'),
    },
    buildAnonymisation('attachments'),
    buildAnonymisation('statusEvents', { lat: null, lon: null }),
    buildAnonymisation('itemScans'),
    buildAnonymisation('formResponses'),
    buildAnonymisation('missions', { updatedAt: FieldValue.serverTimestamp() }),
    buildDeletion('driverProgress'),
    buildDeletion('emailDeliveries'),
    buildDeletion('passwordResetRequests'),
    buildDeletion('users'),
  ];
}

export async function runEraseUser(emailOrId, options) {
  const { userId, authUser, queries } = await findDataSubject(emailOrId);
  const removals = listUserRemovals(queries);
  console.log(`User ${userId} (${authUser?.email ?? 'no login'})`);
  await confirmRemovals(removals, options);

  // Access ends first, so that a phone that is still signed in adds nothing during the erasure.
  await applyRemoval({ query: queries.users, changes: { disabled: true } });
  await applyRemovals(removals, options);
  // The login goes last, so that an interrupted erasure can be run again with the same address.
  if (authUser) {
    await getAuth().deleteUser(userId);
    console.log('Deleted: login (1)');
  }
}
