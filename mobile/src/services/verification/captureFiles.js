// The URI of each ID or selfie file is recorded while the file exists, so that a file left by a
// killed app is deleted at the next launch.
const KEY_PREFIX = 'capture:';

export function recordCapture({ storage }, { captureId, uri }) {
  return storage.setItem(KEY_PREFIX + captureId, uri);
}

export async function deleteCapture({ storage, fileService }, { captureId, uri }) {
  await fileService.deleteFile(uri);
  await storage.removeItem(KEY_PREFIX + captureId);
}

export async function deleteRecordedCaptures({ storage, fileService }) {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
  for (const key of keys) {
    const capture = { captureId: key.slice(KEY_PREFIX.length), uri: await storage.getItem(key) };
    await deleteCapture({ storage, fileService }, capture);
  }
}
