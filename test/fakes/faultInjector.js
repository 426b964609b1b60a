import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {
  REQUEST_TIMEOUT_MS,
  runWithTimeout,
} from '../../src/API/requestTimeout';
import { AppError } from '../../src/Domain/errors';

const SYNC_SERVICES = ['authAPI', 'missionAPI', 'recordAPI', 'mediaStore'];

const ERROR_CODES_BY_FAULT = {
  unreachable: 'offline',
  captivePortal: 'offline',
  http500: 'server',
  refusal: 'refused',
  sessionExpired: 'sessionExpired',
  accountDisabled: 'accountDisabled',
};

const HEALTH_BY_ERROR_CODE = {
  offline: 'unreachable',
  timeout: 'unreachable',
  server: 'failing',
};

/**
 * The in-memory counterpart of `startNetworkProxy`: wraps the remote services that sync uses.
 * `requests` lists every call as `{ name, args, atMs }`, where `name` is the function's name.
 */
export function createFaultInjector(services) {
  const { clock } = services;
  const requests = [];
  const heldRequests = [];
  let getFault = () => 'none';

  async function applyFault(request, sendRequest) {
    requests.push(request);
    const fault = getFault(request);
    switch (fault) {
      case 'none':
        return sendRequest();
      case 'lostResponse':
        await Promise.allSettled([sendRequest()]);
        throw new AppError('offline', 'Injected fault: the response was lost');
      case 'noAnswer':
        heldRequests.push(sendRequest);
        return runWithTimeout(() => new Promise(() => {}), {
          clock,
          timeoutMs: REQUEST_TIMEOUT_MS,
        });
      default:
        throw new AppError(
          ERROR_CODES_BY_FAULT[fault],
          `Injected fault: fault=${fault}`,
        );
    }
  }

  const wrapEndpoint =
    (endpoint, name) =>
    (...args) =>
      applyFault({ name, args, atMs: clock.now() }, () => endpoint(...args));

  const requestHealth = wrapEndpoint(
    services.healthAPI.fetchHealth,
    'fetchHealth',
  );
  const fetchHealth = () =>
    requestHealth().catch(
      error => HEALTH_BY_ERROR_CODE[error.code] ?? 'healthy',
    );

  return {
    services: {
      ...services,
      ...mapValues(pick(services, SYNC_SERVICES), service =>
        mapValues(service, wrapEndpoint),
      ),
      healthAPI: { fetchHealth },
    },
    requests,
    listRequests: name => requests.filter(request => request.name === name),
    /** `fault` is 'none', 'lostResponse', 'noAnswer' or a key of ERROR_CODES_BY_FAULT. */
    setFault(fault, isAffected = () => true) {
      getFault = request => (isAffected(request) ? fault : 'none');
    },
    async deliverHeldRequests() {
      await Promise.allSettled(
        heldRequests.splice(0).map(sendRequest => sendRequest()),
      );
    },
  };
}
