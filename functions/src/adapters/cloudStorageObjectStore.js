const NOT_FOUND_STATUS = 404;

/**
 * Returns the object store backed by the Cloud Storage bucket `bucketName`.
 * `storageOptions` go to the `Storage` constructor; the default is the runtime's service account.
 */
export function createCloudStorageObjectStore({ bucketName, storageOptions }) {
  let bucketPromise;

  // The client is created on first use, so functions that handle no image do not load it.
  function getBucket() {
    bucketPromise ??= import('@google-cloud/storage').then(({ Storage }) =>
      new Storage(storageOptions).bucket(bucketName)
    );
    return bucketPromise;
  }

  async function getFile(path) {
    return (await getBucket()).file(path);
  }

  return {
    async createUploadUrl({ path, contentType, maxBytes, expiresAt }) {
      const extensionHeaders = { 'x-goog-content-length-range': `0,${maxBytes}` };
      const file = await getFile(path);
      const [url] = await file.getSignedUrl({
        version: 'v4',
        action: 'write',
        expires: expiresAt,
        contentType,
        extensionHeaders,
      });
      return { url, headers: { 'Content-Type': contentType, ...extensionHeaders } };
    },

    async readObject(path) {
      const file = await getFile(path);
      try {
        const [contents] = await file.download();
        return contents;
      } catch (error) {
        if (error.code === NOT_FOUND_STATUS) {
          return null;
        }
        throw error;
      }
    },

    async writeObject(path, buffer, { contentType }) {
      const file = await getFile(path);
      await file.save(buffer, { contentType, resumable: false });
    },

    async deleteObject(path) {
      const file = await getFile(path);
      await file.delete({ ignoreNotFound: true });
    },

    async listObjects(prefix, { limit } = {}) {
      const bucket = await getBucket();
      const [files] = await bucket.getFiles({ prefix, maxResults: limit });
      return files.map(file => ({
        path: file.name,
        createdAt: Date.parse(file.metadata.timeCreated),
      }));
    },
  };
}
