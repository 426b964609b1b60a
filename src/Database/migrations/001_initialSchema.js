// Column names are the Firestore field names. Times are epoch milliseconds.
// The SQL runs on SQLite 3.9 (Android 7): no UPSERT, RETURNING, window function or JSON1.

const DOWNLOADED_TABLES = [
  `CREATE TABLE account (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    email TEXT NOT NULL,
    user TEXT NOT NULL,
    employer TEXT NOT NULL
  )`,
  `CREATE TABLE missions (
    id TEXT PRIMARY KEY,
    driverId TEXT NOT NULL,
    date TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    customerName TEXT NOT NULL,
    customerPhone TEXT,
    address TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    slotStart INTEGER NOT NULL,
    slotEnd INTEGER NOT NULL,
    instructions TEXT NOT NULL,
    formTemplateId TEXT,
    signatureRequired INTEGER NOT NULL,
    status TEXT NOT NULL,
    statusReason TEXT,
    trackingToken TEXT,
    deleted INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE expectedItems (
    id TEXT PRIMARY KEY,
    missionId TEXT NOT NULL,
    code TEXT NOT NULL,
    label TEXT NOT NULL,
    scannedAt INTEGER,
    extra INTEGER NOT NULL
  )`,
  'CREATE INDEX expectedItemsByMission ON expectedItems (missionId)',
  `CREATE TABLE formTemplates (
    missionId TEXT PRIMARY KEY,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    version INTEGER NOT NULL,
    fields TEXT NOT NULL
  )`,
  `CREATE TABLE fleetSummary (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    summaryJson TEXT NOT NULL,
    receivedAt INTEGER NOT NULL
  )`,
];

const PHONE_WRITTEN_TABLES = [
  `CREATE TABLE statusEvents (
    id TEXT PRIMARY KEY,
    missionId TEXT NOT NULL,
    "from" TEXT NOT NULL,
    "to" TEXT NOT NULL,
    reason TEXT,
    at INTEGER NOT NULL,
    lat REAL,
    lon REAL
  )`,
  `CREATE TABLE itemScans (
    id TEXT PRIMARY KEY,
    missionId TEXT NOT NULL,
    itemId TEXT NOT NULL,
    code TEXT NOT NULL,
    label TEXT NOT NULL,
    extra INTEGER NOT NULL,
    entryMethod TEXT NOT NULL,
    scannedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE formDrafts (
    missionId TEXT PRIMARY KEY,
    templateId TEXT NOT NULL,
    "values" TEXT NOT NULL
  )`,
  `CREATE TABLE formResponses (
    id TEXT PRIMARY KEY,
    missionId TEXT NOT NULL,
    templateId TEXT NOT NULL,
    templateVersion INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    fields TEXT NOT NULL,
    "values" TEXT NOT NULL,
    submittedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    missionId TEXT NOT NULL,
    kind TEXT NOT NULL,
    localUri TEXT,
    remoteKey TEXT,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    durationS INTEGER,
    signerName TEXT,
    svgPath TEXT,
    createdAt INTEGER NOT NULL
  )`,
  // Coordinates exist only in the queue item, so the phone keeps no trail once a fix is sent.
  `CREATE TABLE positionFixes (
    id TEXT PRIMARY KEY,
    at INTEGER NOT NULL
  )`,
  `CREATE TABLE queueItems (
    queueIndex INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    channel TEXT NOT NULL,
    collection TEXT NOT NULL,
    missionId TEXT,
    record TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    retryCount INTEGER NOT NULL DEFAULT 0,
    nextAttemptAt INTEGER NOT NULL DEFAULT 0,
    errorCode TEXT,
    blocksChannel INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX queueItemsByChannel ON queueItems (channel, queueIndex)',
  'CREATE INDEX queueItemsByCollection ON queueItems (collection)',
];

export const initialSchema = [...DOWNLOADED_TABLES, ...PHONE_WRITTEN_TABLES];
