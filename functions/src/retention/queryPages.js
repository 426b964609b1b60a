const PAGE_SIZE = 300;

/** Yields the snapshots that match `query`, one page at a time, so memory use does not grow with the volume. */
export async function* listPages(query) {
  let { docs } = await query.limit(PAGE_SIZE).get();
  yield docs;
  while (docs.length === PAGE_SIZE) {
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE_SIZE).get());
    yield docs;
  }
}
