import { randomBytes } from 'node:crypto';
import { z } from 'zod';

const TOKEN_BYTES = 16;
const tokenSchema = z.string().min(1).max(256);

export function isTrackingToken(value) {
  return tokenSchema.safeParse(value).success;
}

/** Returns the mission's token, after creating it if there is none. Null when the mission is gone. */
export async function ensureTrackingToken(missionSnapshot) {
  if (isTrackingToken(missionSnapshot.get('trackingToken'))) {
    return missionSnapshot.get('trackingToken');
  }
  const reference = missionSnapshot.ref;
  // The trigger and a driver's request can both get here, and must agree on one token.
  return reference.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) {
      return null;
    }
    if (isTrackingToken(snapshot.get('trackingToken'))) {
      return snapshot.get('trackingToken');
    }
    // Hexadecimal, because messaging apps can leave a trailing `-` or `_` out of a link.
    const trackingToken = randomBytes(TOKEN_BYTES).toString('hex');
    transaction.update(reference, { trackingToken });
    return trackingToken;
  });
}
