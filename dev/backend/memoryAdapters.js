/** Returns a clock that follows real time, plus the offset that a test adds. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}

/** Returns a mailer that appends to `sentMail`, and throws while `isFailing` is true. */
export function createMemoryMailer() {
  const mailer = {
    sentMail: [],
    isFailing: false,
    async sendMail(mail) {
      if (mailer.isFailing) throw new Error('SMTP connection refused');
      mailer.sentMail.push(mail);
    },
  };
  return mailer;
}

/** Returns an in-memory object store. An upload URL is `memory:` followed by the object path. */
export function createMemoryObjectStore(clock) {
  const objects = new Map();
  return {
    async createUploadUrl({ path }) {
      return { url: `memory:${path}`, headers: {} };
    },
    async readObject(path) {
      return objects.get(path)?.buffer ?? null;
    },
    async writeObject(path, buffer) {
      objects.set(path, { buffer, createdAt: clock.getTime() });
    },
    async deleteObject(path) {
      objects.delete(path);
    },
    async listObjects(prefix, { limit } = {}) {
      return [...objects]
        .filter(([path]) => path.startsWith(prefix))
        .slice(0, limit)
        .map(([path, { createdAt }]) => ({ path, createdAt }));
    },
  };
}
