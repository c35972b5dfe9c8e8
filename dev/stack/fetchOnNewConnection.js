/**
 * Like `fetch`, but leaves no connection to reuse. A server closes an idle connection after 5
 * seconds, and a process that was blocked meanwhile, as by Jest's transforms, would write to it.
 */
export function fetchOnNewConnection(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return fetch(url, { ...options, headers });
}
