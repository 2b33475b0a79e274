import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20270122, numRuns: 1000 });

beforeEach(() => setTimeZone('UTC'));
