import { disableNetwork, enableNetwork } from 'firebase/firestore';

// Longer than most tests, and short enough to fire twice within the 20-second wait for an element.
const RECONNECT_INTERVAL_MS = 8000;

/**
 * Reconnects `db` periodically while `isOnline()` is true, and returns the function that stops it.
 *
 * The Firestore emulator corrupts a gRPC Listen stream when a write coincides with a new listener
 * (firebase-tools issue 8654). The stream then stalls, with or without an error, until it is reopened.
 */
export function startStreamWatchdog(db, isOnline) {
  const timer = setInterval(() => {
    if (!isOnline()) return;
    disableNetwork(db);
    enableNetwork(db);
  }, RECONNECT_INTERVAL_MS);
  return () => clearInterval(timer);
}
