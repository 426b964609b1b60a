/** Stores the figures only: no driver's coordinates and no customer's name reach the disk. */
export function buildFleetSummaryUpsert({ data: summary, receivedAt }) {
  const drivers = summary.drivers.map(driver => ({
    ...driver,
    coordinates: null,
    currentCustomerName: null,
  }));
  return [
    'INSERT OR REPLACE INTO fleetSummary (id, summaryJson, receivedAt) VALUES (1, ?, ?)',
    [JSON.stringify({ ...summary, drivers }), receivedAt],
  ];
}

export function buildFleetSummaryDelete() {
  return ['DELETE FROM fleetSummary', []];
}

export async function getFleetSummary(database) {
  const [row] = await database.query(
    'SELECT summaryJson, receivedAt FROM fleetSummary',
  );
  return row
    ? { data: JSON.parse(row.summaryJson), receivedAt: row.receivedAt }
    : null;
}
