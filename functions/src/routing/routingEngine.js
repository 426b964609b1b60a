import { existsSync } from 'node:fs';
import path from 'node:path';
import memoize from 'lodash/memoize';
import { AppError } from '../../../src/Domain/errors';
import { createValhallaConfig } from './valhallaConfig';

const GRAPH_LEVEL_DIRECTORIES = ['0', '1', '2'];

/** Returns the Valhalla Actor of `dataDirectory`. It is kept: a discarded Actor causes false errors. */
export const getRoutingEngine = memoize(dataDirectory => {
  // Valhalla reports missing data with the same code as an address outside the data.
  const hasData = GRAPH_LEVEL_DIRECTORIES.some(name =>
    existsSync(path.join(dataDirectory, name)),
  );
  if (!hasData) {
    throw new AppError(
      'routingUnavailable',
      `No routing data: dataDirectory=${dataDirectory}`,
    );
  }
  // Required here, so that the other functions start without the native library.
  const { Actor } = require('@valhallajs/valhallajs');
  return new Actor(createValhallaConfig(dataDirectory));
});
