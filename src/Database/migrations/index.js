import { initialSchema } from './001_initialSchema';
import { offlineMaps } from './002_offlineMaps';

/** Each migration is a list of SQL statements; its version is its index plus 1. Append only. */
export const MIGRATIONS = [initialSchema, offlineMaps];
