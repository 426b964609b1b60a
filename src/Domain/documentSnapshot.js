import mapValues from 'lodash/mapValues';

function convertTimestamp(value) {
  return typeof value?.toMillis === 'function'
    ? Math.floor(value.toMillis())
    : value;
}

/** Returns the data of a client or Admin SDK snapshot with its `id`, and timestamps as epoch ms. */
export function readSnapshot(snapshot) {
  return { ...mapValues(snapshot.data(), convertTimestamp), id: snapshot.id };
}
