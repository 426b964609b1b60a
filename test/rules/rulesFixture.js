import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
  writeBatch,
} from 'firebase/firestore';
import memoize from 'lodash/memoize';
import {
  environment,
  ROOT_DIRECTORY,
} from '../../dev/backend/localEnvironment';

export const RECORD_TIME = Timestamp.fromMillis(
  Date.parse('2027-01-08T09:00:00Z'),
);

const OWNER = { driverId: 'driver', employerId: 'valmont' };
const POSITION = { at: RECORD_TIME, lat: 47.2, lon: 2.3, accuracyM: 8 };
const DRIVER_CLAIMS = { role: 'driver', employerId: 'valmont' };
const MANAGER_CLAIMS = { role: 'manager', employerId: 'valmont' };

/** The key is the uid. `record` is the user document, which defaults to the claims. */
const USERS = {
  driver: { claims: DRIVER_CLAIMS },
  otherDriver: { claims: DRIVER_CLAIMS },
  manager: { claims: MANAGER_CLAIMS },
  foreignManager: { claims: { role: 'manager', employerId: 'armor' } },
  disabledManager: {
    claims: MANAGER_CLAIMS,
    record: { ...MANAGER_CLAIMS, disabled: true },
  },
  demotedManager: { claims: MANAGER_CLAIMS, record: DRIVER_CLAIMS },
  withoutClaims: { claims: {}, record: MANAGER_CLAIMS },
  withoutRole: { claims: { employerId: 'valmont' }, record: MANAGER_CLAIMS },
};

const RECORD_FIELDS = {
  statusEvents: {
    missionId: 'stored',
    from: 'planned',
    to: 'arrived',
    reason: null,
    at: RECORD_TIME,
    lat: null,
    lon: null,
  },
  itemScans: {
    missionId: 'stored',
    itemId: 'stored',
    code: 'JL-1',
    label: '',
    extra: false,
    entryMethod: 'camera',
    scannedAt: RECORD_TIME,
  },
  formResponses: {
    missionId: 'stored',
    templateId: 'stored',
    templateVersion: 1,
    revision: 1,
    fields: [],
    values: { isIntact: false },
    submittedAt: RECORD_TIME,
  },
  positionFixes: POSITION,
  driverPositions: { ...POSITION, trackingState: 'active' },
};

/** Returns a valid record of the user `driver`. */
export function buildRecord(collectionName, overrides) {
  return {
    ...RECORD_FIELDS[collectionName],
    ...OWNER,
    receivedAt: serverTimestamp(),
    ...overrides,
  };
}

const STORED_DOCUMENTS = {
  'employers/valmont': { name: 'Transports Valmont' },
  'missions/stored': {
    ...OWNER,
    status: 'arrived',
    statusReason: null,
    deleted: false,
  },
  'expectedItems/stored': { missionId: 'stored', code: 'JL-1' },
  'formTemplates/stored': { employerId: 'valmont' },
  'statusEvents/stored': buildRecord('statusEvents'),
  'itemScans/stored': buildRecord('itemScans'),
  'formResponses/stored': buildRecord('formResponses'),
  'positionFixes/stored': buildRecord('positionFixes'),
  'driverPositions/driver': buildRecord('driverPositions'),
  'attachments/stored': OWNER,
  'driverProgress/stored': OWNER,
  'emailDeliveries/driver': OWNER,
};

/** Resolves true when `request` succeeds and false when the rules refuse it. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/** Registers the hooks that give each test the stored documents, in a project of its own. */
export function setUpRules(projectId) {
  let testEnvironment;

  const getFirestore = memoize(userId =>
    userId === 'signedOut'
      ? testEnvironment.unauthenticatedContext().firestore()
      : testEnvironment
          .authenticatedContext(userId, USERS[userId].claims)
          .firestore(),
  );

  function writeAsServer(documentPath, data) {
    return testEnvironment.withSecurityRulesDisabled(context =>
      setDoc(doc(context.firestore(), documentPath), data, { merge: true }),
    );
  }

  /** Returns the users for whom `sendRequest(firestore)` succeeds. */
  async function listAllowedUsers(sendRequest) {
    const allowedUserIds = [];
    for (const userId of [...Object.keys(USERS), 'signedOut']) {
      if (await isAllowed(sendRequest(getFirestore(userId)))) {
        allowedUserIds.push(userId);
      }
    }
    return allowedUserIds;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(
      path.join(ROOT_DIRECTORY, 'firestore.rules'),
      'utf8',
    );
    const { host, ports } = environment;
    testEnvironment = await initializeTestEnvironment({
      projectId,
      firestore: { rules, host, port: ports.firestore },
    });
  });

  beforeEach(async () => {
    await testEnvironment.clearFirestore();
    await testEnvironment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [userId, { claims, record = claims }] of Object.entries(
        USERS,
      )) {
        batch.set(doc(firestore, 'users', userId), record);
      }
      for (const [documentPath, data] of Object.entries(STORED_DOCUMENTS)) {
        batch.set(doc(firestore, documentPath), data);
      }
      return batch.commit();
    });
  });

  afterAll(() => testEnvironment.cleanup());

  return { getFirestore, writeAsServer, listAllowedUsers };
}
