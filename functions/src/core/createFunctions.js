import { getFunctionName } from '@toran/domain/operationRouting';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/v2/core';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { createContext } from './createContext.js';
import { dispatchOperation } from './dispatchOperation.js';
import { JOBS, OPERATIONS, PAGES, TRIGGERS } from './features.js';
import { getIpAddress } from './ipAddress.js';
import { logger } from './logger.js';
import { OperationError } from './OperationError.js';

const CALLABLE_OPTIONS = {
  api: { memory: '512MiB', maxInstances: 20 },
  discover: { memory: '1GiB', maxInstances: 10 },
  // A 50-megapixel image decodes to 150 MB, which bounds the concurrency.
  processImage: { memory: '2GiB', maxInstances: 10, concurrency: 4 },
};
const PAGE_OPTIONS = { memory: '512MiB', maxInstances: 20 };
const TRIGGER_OPTIONS = { memory: '512MiB', maxInstances: 10, retry: true };
const JOB_OPTIONS = { memory: '512MiB', maxInstances: 1, timeoutSeconds: 540 };

function mapTable(table, createFunction) {
  return Object.fromEntries(
    Object.entries(table).map(([name, entry]) => [name, createFunction(entry, name)])
  );
}

function createCallable(functionName, options, getContext) {
  const operations = Object.fromEntries(
    Object.entries(OPERATIONS).filter(([name]) => getFunctionName(name) === functionName)
  );
  return onCall(options, async ({ data, auth, rawRequest }) => {
    rawRequest.res.set('Cache-Control', 'no-store');
    try {
      return await dispatchOperation(getContext(), operations, {
        name: data?.operation,
        input: data?.input,
        caller: {
          userId: auth?.uid,
          authTime: auth?.token.auth_time * 1000,
          ipAddress: getIpAddress(rawRequest),
        },
      });
    } catch (error) {
      if (!(error instanceof OperationError)) throw error;
      logger.info(`${error.code}: ${error.message}`);
      throw new HttpsError('failed-precondition', error.code, {
        ...error.details,
        code: error.code,
      });
    }
  });
}

function createTrigger({ document, event, handleEvent }, options, getContext) {
  if (event === 'created') {
    return onDocumentCreated({ ...options, document }, ({ params, data }) =>
      handleEvent({ params, before: null, after: data.data() }, getContext())
    );
  }
  return onDocumentWritten({ ...options, document }, ({ params, data }) =>
    handleEvent(
      { params, before: data.before.data() ?? null, after: data.after.data() ?? null },
      getContext()
    )
  );
}

/**
 * Returns the callables and pages by name, and the function groups `triggers` and `jobs`.
 * `createAdapters` returns `{ config, objectStore, mailer }`.
 * It runs at instance start-up, because secrets are absent when the CLI loads the module to deploy.
 * `runtimeOptions` (region, secrets) apply to every function.
 */
export function createFunctions({ createAdapters, runtimeOptions = {} }) {
  let context;
  onInit(() => {
    const adapters = createAdapters();
    const app = initializeApp();
    context = createContext({ db: getFirestore(app), auth: getAuth(app), ...adapters });
  });
  const getContext = () => context;

  return {
    ...mapTable(CALLABLE_OPTIONS, (options, name) =>
      createCallable(name, { ...runtimeOptions, ...options }, getContext)
    ),
    ...mapTable(PAGES, page =>
      onRequest({ ...runtimeOptions, ...PAGE_OPTIONS, ...page.options }, (request, response) =>
        page.handleRequest(request, response, { ...context, ipAddress: getIpAddress(request) })
      )
    ),
    triggers: mapTable(TRIGGERS, trigger =>
      createTrigger(
        trigger,
        { ...runtimeOptions, ...TRIGGER_OPTIONS, ...trigger.options },
        getContext
      )
    ),
    jobs: mapTable(JOBS, ({ schedule, runJob }) =>
      onSchedule({ ...runtimeOptions, ...JOB_OPTIONS, schedule }, () => runJob(context))
    ),
  };
}
