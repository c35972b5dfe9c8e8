import { defineConfig } from 'vitest/config';

const RULES_TESTS = '**/*.rules.test.js';
const OUTBOX_FAULT_TEST = 'dev/chat/outboxFaults.test.js';
const LOAD_TEST = 'functions/src/core/load.test.js';
// Contending transactions wait for the Admin SDK's backoff, which totals about 50 seconds at worst.
const EMULATOR_TIMEOUTS = { testTimeout: 180_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    // The default on 2 cores is 1, but the tests mostly wait for the emulators.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'domain',
          include: ['{domain,scripts,dev}/**/*.test.js'],
          exclude: [OUTBOX_FAULT_TEST, '**/node_modules/**'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{functions,bench}/**/*.test.js', OUTBOX_FAULT_TEST],
          exclude: [RULES_TESTS, LOAD_TEST, '**/node_modules/**'],
          ...EMULATOR_TIMEOUTS,
        },
      },
      { test: { name: 'rules', include: [`functions/${RULES_TESTS}`], ...EMULATOR_TIMEOUTS } },
      { test: { name: 'load', include: [LOAD_TEST], ...EMULATOR_TIMEOUTS } },
    ],
  },
});
