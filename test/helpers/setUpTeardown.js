import { runTeardown } from './teardown';

afterEach(runTeardown);
