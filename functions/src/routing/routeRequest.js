import { logger } from 'firebase-functions';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
} from '../../../src/Domain/documentSchemas';
import { AppError } from '../../../src/Domain/errors';
import { MAX_ROUTE_LEG_COUNT } from '../../../src/Domain/limits';
import { parseArguments, requireActiveUser } from '../common/callableGuards';
import { computeLegRoutes } from './legRouting';
import { getRoutingEngine } from './routingEngine';
import { ROUTING_DATA_DIRECTORY } from './routingSettings';
import { getVehicle } from './vehicle';

const positionSchema = z.strictObject({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
const legSchema = z.strictObject({
  origin: positionSchema.extend({
    headingDeg: z.number().min(0).max(360).nullish(),
  }),
  destination: positionSchema,
});
const argumentsSchema = z.strictObject({
  legs: z.array(legSchema).min(1).max(MAX_ROUTE_LEG_COUNT),
  language: z.enum(['en', 'fr']),
});

/** Routes each leg for the caller's own vehicle. Stores and logs no position. */
export async function handleRouteRequest(request) {
  const user = await requireActiveUser(request);
  const { legs, language } = parseArguments(argumentsSchema, request.data);
  try {
    const vehicle = getVehicle(user);
    const engine = getRoutingEngine(ROUTING_DATA_DIRECTORY.value());
    return await computeLegRoutes(engine, { legs, vehicle, language });
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    logger.error(error.message);
    throw new HttpsError(
      'failed-precondition',
      `Routing failed: errorCode=${error.code}`,
      {
        errorCode: error.code,
      },
    );
  }
}
