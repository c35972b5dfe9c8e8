import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../ports.js';

/** Starts a TCP proxy to `targetPort` on a free loopback port. */
export async function startProxy(targetPort) {
  const sockets = new Set();
  let stoppingPrefix = null;

  const server = createServer(socket => {
    sockets.add(socket);
    const targetSocket = connect(targetPort, LOOPBACK_HOST);
    socket.on('data', chunk => {
      if (!stoppingPrefix || !String(chunk).startsWith(stoppingPrefix)) return;
      targetSocket.destroy();
      stopProxy();
    });
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });

  function stopProxy() {
    stoppingPrefix = null;
    server.close();
    sockets.forEach(socket => socket.destroy());
  }

  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address();

  return {
    port,
    /** Closes the port and every open connection. */
    stop: stopProxy,

    /** Stops on the next HTTP request that starts with `prefix`, before the target receives it. */
    stopOnRequest(prefix) {
      stoppingPrefix = prefix;
    },

    /** Opens the same port again, if it is closed. */
    async start() {
      if (!server.listening) await once(server.listen(port, LOOPBACK_HOST), 'listening');
    },
  };
}
