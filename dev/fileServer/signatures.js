import { createHmac } from 'node:crypto';

/** Authorises the server's own requests and signs upload URLs. It protects only local test data. */
export const FILE_SERVER_SECRET = 'local-file-server-secret';

export function createUploadSignature({ path, contentType, maxBytes, expiresAt }) {
  return createHmac('sha256', FILE_SERVER_SECRET)
    .update([path, contentType, maxBytes, expiresAt].join('\n'))
    .digest('hex');
}
