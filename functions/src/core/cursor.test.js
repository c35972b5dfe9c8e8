import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { writeSacredCheckIn } from '@toran/dev/fixtures/sacredConnect';
import { beforeAll, expect, test } from 'vitest';

const MEMBER_COUNT = 22;

const backend = useTestBackend();
let members;

beforeAll(async () => {
  members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => backend.createMember()));
  await Promise.all(members.map(member => writeSacredCheckIn(backend, member, 'busy-place')));
});

test.each([
  ['discoverProfiles', 'findSacredCards'],
  ['findSacredCards', 'discoverProfiles'],
])('a cursor of %s is refused by %s', async (issuingOperation, receivingOperation) => {
  const { nextCursor: cursor } = await backend.callOperation(members[0], issuingOperation);

  await expect(
    backend.callOperation(members[0], receivingOperation, { cursor })
  ).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});
