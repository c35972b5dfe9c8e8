import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { beforeAll, expect, test } from 'vitest';

import { refuseUserAddresses } from '../auth/refusedAddresses.js';

const backend = useTestBackend();
let moderator;

beforeAll(async () => {
  moderator = await backend.createModerator();
  await backend.createMember({
    firstName: 'Manpreet',
    user: { userId: 'user-1', email: 'manpreet@toran.test', phoneNumber: '+447700900123' },
  });
  await backend.createMember({ firstName: 'மீரா' });
  await backend.createRelative({ firstName: 'Hansa' });
});

const findAccounts = text => backend.callOperation(moderator, 'findAccounts', { text });

async function refuseAddress(email) {
  const batch = backend.db.batch();
  refuseUserAddresses(batch, backend.context, { authId: `former-${email.length}`, email });
  await batch.commit();
}

test.each([
  [' Manpreet@Toran.test ', ['Manpreet']],
  ['0044 7700 900-123', ['Manpreet']],
  ['user-1', ['Manpreet']],
  ['MANP', ['Manpreet']],
  ['hansa', ['Hansa']],
  ['மீ', ['மீரா']],
  ['users/user-1', []],
  ['nobody@toran.test', []],
])('finds %j', async (text, expectedNames) => {
  const { items } = await findAccounts(text);

  expect(items.map(item => item.firstName)).toEqual(expectedNames);
});

test('reports that an address is refused', async () => {
  await refuseAddress('refused@toran.test');

  expect((await findAccounts('Refused@toran.test')).isAddressRefused).toBe(true);
});

test('lifts a refusal and audits it', async () => {
  await refuseAddress('lifted@toran.test');

  await backend.callOperation(moderator, 'allowAddress', { text: 'Lifted@toran.test' });

  expect((await findAccounts('lifted@toran.test')).isAddressRefused).toBe(false);
  expect(await backend.listDocuments('auditLog', { action: 'addressAllowed' })).toHaveLength(1);
});
