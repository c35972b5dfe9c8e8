import { fetchOnNewConnection } from '../stack/fetchOnNewConnection.js';
import { createUploadSignature, FILE_SERVER_SECRET } from './signatures.js';

/** Returns an object store backed by the file server at `baseUrl`. */
export function createFileServerObjectStore({ baseUrl }) {
  function createUrl(route, query) {
    return `${baseUrl}/${route}?${new URLSearchParams(query)}`;
  }

  async function sendRequest(method, url, body) {
    const headers = {
      authorization: `Bearer ${FILE_SERVER_SECRET}`,
      'content-type': 'application/octet-stream',
    };
    const response = await fetchOnNewConnection(url, { method, headers, body });
    if (!response.ok && response.status !== 404) {
      throw new Error(`${method} ${url} failed with status=${response.status}`);
    }
    return response;
  }

  return {
    async createUploadUrl({ path, contentType, maxBytes, expiresAt }) {
      const signature = createUploadSignature({ path, contentType, maxBytes, expiresAt });
      return {
        url: createUrl('upload', { path, maxBytes, expiresAt, signature }),
        headers: { 'content-type': contentType },
      };
    },

    async readObject(path) {
      const response = await sendRequest('GET', createUrl('object', { path }));
      return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
    },

    async writeObject(path, contents) {
      await sendRequest('PUT', createUrl('object', { path }), contents);
    },

    async deleteObject(path) {
      await sendRequest('DELETE', createUrl('object', { path }));
    },

    async listObjects(prefix, { limit } = {}) {
      const response = await sendRequest('GET', createUrl('objects', { prefix }));
      return (await response.json()).slice(0, limit);
    },
  };
}
