/**
 * Returns the client's IP address. Google's front end appends it to X-Forwarded-For; earlier
 * entries, which `request.ip` would return, are chosen by the client.
 */
export function getIpAddress(request) {
  const forwardedAddresses = request.headers['x-forwarded-for'] ?? request.socket.remoteAddress;
  return String(forwardedAddresses).split(',').at(-1).trim();
}
