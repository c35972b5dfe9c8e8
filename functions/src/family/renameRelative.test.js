import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createFamily } from '@toran/dev/fixtures/family';
import { expect, test } from 'vitest';

const backend = useTestBackend();

test("the group sees a relative's new name, trimmed", async () => {
  const { seeker, voters, groupId } = await createFamily(backend, { voterCount: 1 });

  await backend.callOperation(voters[0], 'renameRelative', { firstName: ' હંસા ' });

  const { people } = await backend.callOperation(seeker, 'getFamilyPeople', { groupId });
  expect(people.map(person => person.firstName)).toEqual(['Anjali', 'હંસા']);
});

test('a member cannot change their name as a relative', async () => {
  const member = await backend.createMember();

  await expect(
    backend.callOperation(member, 'renameRelative', { firstName: 'Anju' })
  ).rejects.toMatchObject({ code: 'FORBIDDEN' });
});
