const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

function getIpv6Network(address) {
  const [head, tail = []] = address.split('::').map(part => part.split(':').filter(Boolean));
  const zeros = Array.from({ length: IPV6_GROUP_COUNT - head.length - tail.length }, () => '0');
  return `${[...head, ...zeros, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')}::/64`;
}

/**
 * Returns the client's IPv4 address, or its IPv6 /64 network, within which it can choose any
 * address. Google's front end appends the address to X-Forwarded-For; earlier entries, which
 * `request.ip` would return, are chosen by the client.
 */
export function getIpAddress(request) {
  const forwardedAddresses = request.headers['x-forwarded-for'] ?? request.socket.remoteAddress;
  const address = String(forwardedAddresses).split(',').at(-1).trim();
  // An IPv4-mapped IPv6 address has dots too.
  return address.includes('.') ? address : getIpv6Network(address);
}
