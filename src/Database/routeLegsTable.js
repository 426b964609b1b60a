export async function listLegKeys(database) {
  const rows = await database.query('SELECT legKey FROM routeLegs');
  return rows.map(row => row.legKey);
}

/** Returns null when the leg is not cached or has no route. */
export async function getLegRoute(database, legKey) {
  const [row] = await database.query(
    'SELECT route FROM routeLegs WHERE legKey = ?',
    [legKey],
  );
  return row?.route ? JSON.parse(row.route) : null;
}

export function buildLegInsert({ legKey, kind, route }) {
  return [
    'INSERT OR REPLACE INTO routeLegs (legKey, kind, route) VALUES (?, ?, ?)',
    [legKey, kind, route ? JSON.stringify(route) : null],
  ];
}

export function buildLegDelete(legKey) {
  return ['DELETE FROM routeLegs WHERE legKey = ?', [legKey]];
}

export function buildLiveLegDelete() {
  return ["DELETE FROM routeLegs WHERE kind = 'live'", []];
}
