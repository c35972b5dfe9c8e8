import { FEATURES } from './features.js';
import { processEach } from './processEach.js';

const systemClock = { getTime: () => Date.now() };

/** Returns a function that runs each feature's `handlerName` in turn and merges their results. */
function combineHandlers(handlerName) {
  const handlers = FEATURES.map(feature => feature.lifecycle?.[handlerName]).filter(Boolean);
  return async (context, parameters) => {
    const results = await processEach(handlers, handler => handler(context, parameters));
    return Object.assign({}, ...results);
  };
}

// Handlers are idempotent and run after the causing transaction, so a retry completes them.
const lifecycle = {
  handleProfileChange: combineHandlers('handleProfileChange'),
  handleBlockChange: combineHandlers('handleBlockChange'),
  handleMatchEnd: combineHandlers('handleMatchEnd'),
  handleCheckInChange: combineHandlers('handleCheckInChange'),
  exportAccountData: combineHandlers('exportAccountData'),
  deleteAccountData: combineHandlers('deleteAccountData'),
};

/** Returns the context that every operation, job, trigger and page receives. */
export function createContext({ db, auth, config, objectStore, mailer, clock = systemClock }) {
  return { db, auth, config, objectStore, mailer, clock, lifecycle };
}
