import {
  applyRemoval,
  assertVolumeMounted,
} from '../../functions/src/retention/removal';
import { requireConfirmation } from './confirmation';
import { countDocuments } from './dataSubject';

// A removal is `{ name, query, changes }`, as `applyRemoval` takes it.

export function countRemovals(removals) {
  return Promise.all(removals.map(({ query }) => countDocuments(query)));
}

/** Prints what `removals` would do, and asks for confirmation unless `yes` is set. */
export async function confirmRemovals(removals, { mediaDirectory, yes }) {
  assertVolumeMounted(mediaDirectory);
  if (yes) {
    return;
  }
  const counts = await countRemovals(removals);
  removals.forEach(({ name, changes }, index) => {
    const action = changes ? 'To anonymise' : 'To delete';
    console.log(`${action}: ${name} (${counts[index]})`);
  });
  await requireConfirmation();
}

/** Applies `removals` in order, and prints what each one did. */
export async function applyRemovals(removals, { mediaDirectory }) {
  for (const removal of removals) {
    const documentCount = await applyRemoval(removal, mediaDirectory);
    const action = removal.changes ? 'Anonymised' : 'Deleted';
    console.log(`${action}: ${removal.name} (${documentCount})`);
  }
}
