import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { runDeletionTrigger } from '@toran/dev/fixtures/account';
import { createConversation } from '@toran/dev/fixtures/chat';
import { checkIn } from '@toran/dev/fixtures/places';
import { afterEach, expect, test, vi } from 'vitest';

const backend = useTestBackend();

afterEach(() => vi.restoreAllMocks());

function failObjectDeletion(pathPart) {
  vi.spyOn(backend.objectStore, 'deleteObject').mockImplementation(async path => {
    if (path.includes(pathPart)) throw new Error('store is down');
  });
}

test("a failing lifecycle handler does not skip the later features' handlers", async () => {
  const member = await backend.createMember();
  await checkIn(backend, member);
  await backend.callOperation(member, 'deleteAccount');
  failObjectDeletion('photos/');

  await expect(runDeletionTrigger(backend, member)).rejects.toThrow('store is down');

  expect(await backend.listDocuments('checkIns', { userId: member.userId })).toEqual([]);
});

test('a Firebase Auth outage does not delay the rest of an account deletion', async () => {
  const { member, conversationId } = await createConversation(backend);
  await backend.callOperation(member, 'deleteAccount');
  vi.spyOn(backend.auth, 'deleteUser').mockRejectedValue(new Error('Auth is down'));

  await expect(runDeletionTrigger(backend, member)).rejects.toThrow('Auth is down');

  expect((await backend.getDocument(`conversations/${conversationId}`)).status).toBe('readOnly');
});

test.each([
  ['sweepPhotoObjects', 'photoDeletions'],
  ['deleteVerificationImages', 'verificationImageDeletions'],
])('a failing record does not block the later records of %s', async (jobName, collectionName) => {
  await backend.db.doc(`${collectionName}/failing`).set({ path: 'photos/failing', dueAt: 1 });
  await backend.db.doc(`${collectionName}/later`).set({ path: 'photos/later', dueAt: 2 });
  failObjectDeletion('failing');

  await expect(backend.runJob(jobName)).rejects.toThrow('store is down');

  expect(await backend.getDocument(`${collectionName}/later`)).toBeNull();
});
