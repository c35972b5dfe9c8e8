import { afterAll, afterEach } from 'vitest';

import { assertIndexesDeclared } from '../testing/indexCoverage.js';
import { createBackend } from './createBackend.js';

/** Returns an isolated backend for one Vitest file. The clock is reset after each test. */
export function useTestBackend(options) {
  const backend = createBackend(options);
  afterEach(() => {
    backend.clock.resetTime();
    backend.mailer.isFailing = false;
  });
  afterAll(async () => {
    await backend.closeBackend();
    await assertIndexesDeclared(backend.projectId);
  });
  return backend;
}
