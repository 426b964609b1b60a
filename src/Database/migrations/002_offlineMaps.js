export const offlineMaps = [
  // `kind` is 'planned' (between two missions) or 'live' (from the vehicle; at most one row).
  // `route` is null for a leg that has no route.
  `CREATE TABLE routeLegs (
    legKey TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    route TEXT
  )`,
  `CREATE TABLE mapTiles (
    tileKey TEXT PRIMARY KEY,
    bytes INTEGER NOT NULL,
    downloadedAt INTEGER NOT NULL
  )`,
];
