export const PROJECT_ID = 'demo-toran';
export const LOOPBACK_HOST = '127.0.0.1';

const BASE_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  fileServer: 9106,
  smtp: 1025,
  mailInbox: 1080,
  turn: 3478,
  firestoreWebsocket: 9150,
  hub: 4402,
  logging: 4503,
  eventarc: 9204,
  tasks: 9405,
  inspector: 9229,
};

/** Returns every local port, shifted by `offset`. Stacks whose offsets differ by 100 can coexist. */
export function getPorts(offset = 0) {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + Number(offset)])
  );
}
