import { where } from 'firebase/firestore/lite';
import chunk from 'lodash/chunk';

const MAX_IN_FILTER_VALUE_COUNT = 30;

/** A query must filter on every field that its rule compares. */
export function getDriverConstraints(driver) {
  return [
    where('employerId', '==', driver.employerId),
    where('driverId', '==', driver.id),
  ];
}

/** Calls `runQuery(constraints)` for each `in` filter that `values` needs, and joins the results. */
export async function runDriverQueries({ driver, field, values }, runQuery) {
  const results = await Promise.all(
    chunk(values, MAX_IN_FILTER_VALUE_COUNT).map(valueGroup =>
      runQuery([
        ...getDriverConstraints(driver),
        where(field, 'in', valueGroup),
      ]),
    ),
  );
  return results.flat();
}
