import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import {
  employerSchema,
  formTemplateSchema,
  userSchema,
} from '../../src/Domain/documentSchemas';
import { AppError } from '../../src/Domain/errors';
import { isStatusAhead } from '../../src/Domain/missionStatus';
import { createFakeRouter } from './fakeRouter';

/** The remote services over in-memory collections, for one user. It refuses what the mission rule refuses. */
export function createFakeBackend({ user, employer, files }) {
  const collections = {};
  let serverTimeMs = 0;
  let failureCode = null;

  const getCollection = name => (collections[name] ??= new Map());
  const listDocuments = name => [...getCollection(name).values()];
  const getDocument = (name, id) => getCollection(name).get(id);
  const setDocument = (name, document) =>
    getCollection(name).set(document.id, document);

  function updateMission(id, changes) {
    serverTimeMs += 1;
    setDocument('missions', {
      ...getDocument('missions', id),
      updatedAt: serverTimeMs,
      ...changes,
      id,
    });
  }

  function saveMission({ items, updatedAt, ...mission }) {
    updateMission(mission.id, mission);
    items.forEach(item => setDocument('expectedItems', item));
  }

  function listMissions({ driver, dates }) {
    return listDocuments('missions').filter(
      mission => mission.driverId === driver.id && dates.includes(mission.date),
    );
  }

  function isUpdateAllowed({ missionId, status }) {
    const mission = getDocument('missions', missionId);
    const isWritable = mission?.driverId === user.id && !mission.deleted;
    return (
      isWritable &&
      (status === mission.status || isStatusAhead(status, mission.status))
    );
  }

  function commitRecords({ driver, entries, missionUpdates }) {
    if (!missionUpdates.every(isUpdateAllowed)) {
      throw new AppError('refused', 'Fake backend refused a mission update');
    }
    for (const { collection, record } of entries) {
      const id = collection === 'driverPositions' ? driver.id : record.id;
      setDocument(collection, { ...record, id, driverId: driver.id });
    }
    missionUpdates.forEach(({ missionId, ...changes }) =>
      updateMission(missionId, changes),
    );
  }

  function signIn({ email, password }) {
    if (email !== user.email || password !== TEST_PASSWORD) {
      throw new AppError(
        'wrongCredentials',
        `Fake backend refused the login: email=${email}`,
      );
    }
  }

  function upload({ localUri, ...attachment }) {
    const remoteKey = `fake/${attachment.id}`;
    setDocument('attachments', { ...attachment, remoteKey, driverId: user.id });
    setDocument('mediaFiles', {
      id: remoteKey,
      content: files.contentsByPath.get(localUri),
    });
    return remoteKey;
  }

  const createEndpoint =
    handleRequest =>
    async (...args) => {
      if (failureCode) {
        throw new AppError(
          failureCode,
          `Fake backend failure: failureCode=${failureCode}`,
        );
      }
      return handleRequest(...args);
    };

  setDocument('users', user);
  const services = {
    authAPI: {
      signIn: createEndpoint(signIn),
      signOut: async () => {},
      fetchAccount: createEndpoint(() => ({
        email: user.email,
        user: userSchema.parse(getDocument('users', user.id)),
        employer: employerSchema.parse(employer),
      })),
    },
    missionAPI: {
      fetchMissions: createEndpoint(listMissions),
      fetchUpdatedMissions: createEndpoint(query =>
        listMissions(query).filter(
          mission => mission.updatedAt > query.updatedAfterMs,
        ),
      ),
      countMissions: createEndpoint(query => listMissions(query).length),
      fetchExpectedItems: createEndpoint(missionIds =>
        listDocuments('expectedItems').filter(item =>
          missionIds.includes(item.missionId),
        ),
      ),
      fetchFormTemplate: createEndpoint(
        id =>
          formTemplateSchema.safeParse(getDocument('formTemplates', id)).data ??
          null,
      ),
    },
    recordAPI: {
      commitRecords: createEndpoint(commitRecords),
      fetchDriverRecords: createEndpoint(({ collection }) =>
        listDocuments(collection),
      ),
      fetchMissionRecords: createEndpoint(({ collection, missionIds }) =>
        listDocuments(collection).filter(record =>
          missionIds.includes(record.missionId),
        ),
      ),
    },
    healthAPI: {
      fetchHealth: async () =>
        failureCode === 'offline' ? 'unreachable' : 'healthy',
    },
    mediaStore: {
      upload: createEndpoint(upload),
      getUrl: createEndpoint(remoteKey => `https://media.invalid/${remoteKey}`),
    },
    router: createFakeRouter(),
    // A data URL, so that caching a tile needs no server.
    tileAPI: { getTileUrl: ({ z, x, y }) => `data:image/png,${z}-${x}-${y}` },
  };

  return {
    services,
    listDocuments,
    getDocument,
    setDocument,
    deleteDocument: (name, id) => getCollection(name).delete(id),
    saveMission,
    updateMission,
    /** Makes every request fail with this AppError code, until it is set to null. */
    setFailure(errorCode) {
      failureCode = errorCode;
    },
  };
}
