export const SYNC_APPEARANCE = {
  sent: { tone: 'success', icon: 'check' },
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  uploading: { tone: 'neutral', icon: 'cloud-upload-outline' },
};

/**
 * Returns 'sent' or 'pending' for a record on the driver's phone. A record from the server has no
 * `synced`: it is 'uploading' while its file has not arrived, and otherwise has no state.
 */
export function getSyncState({ synced, remoteKey }) {
  if (synced === undefined) {
    return remoteKey === null ? 'uploading' : null;
  }
  return synced ? 'sent' : 'pending';
}
