import { logger } from 'firebase-functions';
import { getWorkDate } from '../../../src/Domain/workDay';
import { computeLegDurationS } from '../routing/legRouting';
import { getRoutingEngine } from '../routing/routingEngine';
import { ROUTING_DATA_DIRECTORY } from '../routing/routingSettings';
import { fetchEmployer } from '../common/employers';
import { createArrivalEstimator } from './arrivalEstimator';
import { PAGE_HEADERS, renderPage } from './page/renderPage';
import {
  fetchOpenRoute,
  fetchRecentPosition,
  findMissionByToken,
} from './trackingQueries';
import { createTrackingView, isLinkExpired } from './trackingView';

// Unknown, deleted and expired tokens share this view, so a response tells nothing about a token.
const EXPIRED_VIEW = { state: 'expired' };
const HTTP_STATUSES = { expired: 404, unavailable: 503 };

const estimateArrivalMs = createArrivalEstimator({
  fetchOpenRoute,
  computeDurationS: request =>
    computeLegDurationS(
      getRoutingEngine(ROUTING_DATA_DIRECTORY.value()),
      request,
    ),
});

/** Returns null when there is no estimate, in which case the page shows the time slot. */
async function findArrivalMs(mission, { timeZone, nowMs }) {
  const workDate = getWorkDate(nowMs, timeZone);
  if (mission.status !== 'planned' || mission.date !== workDate) {
    return null;
  }
  try {
    const position = await fetchRecentPosition(mission, nowMs);
    return (
      position &&
      (await estimateArrivalMs({ mission, position, workDate, nowMs }))
    );
  } catch (error) {
    logger.error(`ETA failed: missionId=${mission.id}, cause=${error.message}`);
    return null;
  }
}

async function loadView(token) {
  const mission = await findMissionByToken(token);
  if (!mission) {
    return EXPIRED_VIEW;
  }
  const { timeZone } = await fetchEmployer(mission.employerId);
  const nowMs = Date.now();
  if (isLinkExpired(mission, { timeZone, nowMs })) {
    return EXPIRED_VIEW;
  }
  const arrivalMs = await findArrivalMs(mission, { timeZone, nowMs });
  return createTrackingView(mission, { arrivalMs, timeZone, nowMs });
}

export async function handlePageRequest(request, response) {
  const language = request.acceptsLanguages('fr', 'en') || 'en';
  const view = await loadView(request.query.token).catch(error => {
    logger.error(`Tracking page failed: cause=${error.message}`);
    return { state: 'unavailable' };
  });
  response
    .status(HTTP_STATUSES[view.state] ?? 200)
    .set(PAGE_HEADERS)
    .send(renderPage(view, language));
}
