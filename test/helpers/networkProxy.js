import { once } from 'node:events';
import http from 'node:http';
import { buffer as readBody } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { environment as backendEnvironment } from '../../dev/backend/localEnvironment';
import { onTeardown } from './teardown';

const PROXY_HOST = '127.0.0.1';
const PROXIED_SERVICES = ['auth', 'firestore', 'functions'];
const UPLINK_CHUNK_BYTES = 16_000;

export const isAuthRequest = ({ port }) =>
  port === backendEnvironment.ports.auth;
export const isCommitRequest = ({ url }) => url.includes(':commit');
export const isUploadRequest = ({ url }) => url.includes('/uploadMedia');

function buildErrorResponse(status, statusName) {
  const error = { code: status, status: statusName, message: statusName };
  return { status, body: JSON.stringify({ error }) };
}

const FAULT_RESPONSES = {
  captivePortal: { status: 200, body: '<html>Sign in to the Wi-Fi</html>' },
  http500: buildErrorResponse(500, 'INTERNAL'),
  refusal: buildErrorResponse(403, 'PERMISSION_DENIED'),
  expiredToken: buildErrorResponse(401, 'UNAUTHENTICATED'),
};

/** Returns a function that resolves once `byteCount` bytes have crossed a link that all callers share. */
function createSharedUplink(bitsPerSecond) {
  let idleAtMs = 0;
  return async function transferBytes(byteCount) {
    let chunkEndMs = performance.now();
    for (let offset = 0; offset < byteCount; offset += UPLINK_CHUNK_BYTES) {
      const chunkBits = 8 * Math.min(UPLINK_CHUNK_BYTES, byteCount - offset);
      // From the planned end of the previous chunk, so that a late timer costs no link time.
      chunkEndMs =
        Math.max(idleAtMs, chunkEndMs) + (1000 * chunkBits) / bitsPerSecond;
      idleAtMs = chunkEndMs;
      await delay(Math.max(0, chunkEndMs - performance.now()));
    }
  };
}

async function forwardRequest({ port, method, url, headers, body }) {
  const { host } = backendEnvironment;
  const request = http.request({
    host,
    port,
    method,
    path: url,
    headers,
    agent: false,
  });
  const [response] = await once(request.end(body), 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await readBody(response),
  };
}

/**
 * Starts a loopback proxy between a phone and the emulators, with an optional `link`
 * (`{ roundTripMs, uplinkBitsPerSecond }`). Give the phone its `environment`.
 */
export async function startNetworkProxy({ link } = {}) {
  const transferBytes = link && createSharedUplink(link.uplinkBitsPerSecond);
  const requests = [];
  const heldRequests = [];
  let getFault = () => 'none';

  /** Returns the response for the phone. A rejection resets the connection. */
  async function applyFault(request) {
    const fault = getFault(request);
    switch (fault) {
      case 'none':
        return forwardRequest(request);
      case 'unreachable':
        throw new Error('Connection reset before the request');
      case 'lostResponse':
        await forwardRequest(request);
        throw new Error('Connection reset before the response');
      case 'noAnswer':
        heldRequests.push(request);
        return new Promise(() => {});
      default:
        return FAULT_RESPONSES[fault];
    }
  }

  async function sendOverLink(request) {
    await transferBytes(
      JSON.stringify(request.headers).length + request.body.length,
    );
    await delay(link.roundTripMs / 2);
    const response = await applyFault(request);
    await delay(link.roundTripMs / 2);
    return response;
  }

  async function startServer(port) {
    const server = http.createServer(async (incoming, outgoing) => {
      try {
        const { method, url, headers } = incoming;
        const request = {
          port,
          method,
          url,
          headers,
          body: await readBody(incoming),
        };
        requests.push({ port, url });
        const response = await (link
          ? sendOverLink(request)
          : applyFault(request));
        outgoing
          .writeHead(response.status, response.headers)
          .end(response.body);
      } catch {
        outgoing.destroy();
      }
    });
    await once(server.listen(0, PROXY_HOST), 'listening');
    onTeardown(() => server.close().closeAllConnections());
    return server.address().port;
  }

  const ports = {};
  for (const serviceName of PROXIED_SERVICES) {
    ports[serviceName] = await startServer(
      backendEnvironment.ports[serviceName],
    );
  }

  /** Signed URLs name the emulator itself, so a phone must rewrite them to stay behind the proxy. */
  function rewriteFunctionUrl(url) {
    return Object.assign(new URL(url), {
      host: `${PROXY_HOST}:${ports.functions}`,
    }).href;
  }

  return {
    environment: {
      host: PROXY_HOST,
      ports,
      functionsUrl: rewriteFunctionUrl(backendEnvironment.functionsUrl),
    },
    rewriteFunctionUrl,
    countRequests: (isCounted = () => true) =>
      requests.filter(isCounted).length,
    /**
     * `fault` is 'none', 'unreachable', 'lostResponse', 'noAnswer' or a key of FAULT_RESPONSES.
     * It applies to the requests that `isAffected({ url, headers, body })` accepts.
     */
    setFault(fault, isAffected = () => true) {
      getFault = request => (isAffected(request) ? fault : 'none');
    },
    /** Delivers the requests that got no answer, however late. The phone still gets none. */
    async deliverHeldRequests() {
      await Promise.all(heldRequests.splice(0).map(forwardRequest));
    },
  };
}
