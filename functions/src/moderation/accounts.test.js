import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { beforeAll, describe, expect, test } from 'vitest';

import { writeAuditEntry } from './auditLog.js';
import { grantModeratorRole, revokeModeratorRole } from './moderatorRole.js';

const backend = useTestBackend();
let moderator;

beforeAll(async () => {
  moderator = await backend.createModerator({ email: 'moderator@toran.test' });
});

const suspendAccount = ({ userId }, note = '') =>
  backend.callOperation(moderator, 'suspendAccount', { userId, reason: 'harassment', note });
const reinstateAccount = ({ userId }) =>
  backend.callOperation(moderator, 'reinstateAccount', {
    userId,
    reason: 'appeal_upheld',
    note: '',
  });
const listEntries = ({ userId }, cursor) =>
  backend.callOperation(moderator, 'listAuditEntries', { targetUserId: userId, cursor });
const getUser = ({ userId }) => backend.getDocument(`users/${userId}`);

describe('suspension', () => {
  test('applies to the next request of an existing session', async () => {
    const member = { ...(await backend.createMember()), authTime: backend.clock.getTime() };

    await suspendAccount(member);

    await expect(backend.callOperation(member, 'getVerificationStatus')).rejects.toMatchObject({
      code: 'ACCOUNT_SUSPENDED',
    });
  });

  test('applies to a family-only account', async () => {
    const relative = await backend.createRelative();

    await suspendAccount(relative);

    expect(await getUser(relative)).toMatchObject({
      status: 'suspended',
      suspensionReason: 'harassment',
    });
  });

  test('writes one audit entry when the call is retried', async () => {
    const member = await backend.createMember();

    await suspendAccount(member);
    await suspendAccount(member);

    expect((await listEntries(member)).items).toHaveLength(1);
  });

  test('refuses a staff account', async () => {
    await expect(suspendAccount(await backend.createModerator())).rejects.toMatchObject({
      code: 'STAFF_ACCOUNT',
    });
  });

  test('reinstatement restores the profile and its badge', async () => {
    const member = await backend.createMember();
    await suspendAccount(member);

    await reinstateAccount(member);

    expect(await backend.getDocument(`profiles/${member.userId}`)).toMatchObject({
      status: 'active',
      verification: 'verified',
    });
    expect(await getUser(member)).not.toHaveProperty('suspensionReason');
  });

  test('reinstatement cannot revive a deleted account', async () => {
    const account = await backend.createAccount({ status: 'deleted' });

    await expect(reinstateAccount(account)).rejects.toMatchObject({ code: 'ACCOUNT_NOT_FOUND' });
  });
});

describe('audit log', () => {
  test('lists who did what and why, newest first', async () => {
    const member = await backend.createMember({ firstName: 'Vikram' });
    await suspendAccount(member, 'Third warning');
    backend.clock.advanceTime(1000);
    await reinstateAccount(member);

    expect((await listEntries(member)).items).toMatchObject([
      { action: 'accountReinstated', reason: 'appeal_upheld' },
      {
        action: 'accountSuspended',
        reason: 'harassment',
        note: 'Third warning',
        actor: { address: 'moderator@toran.test' },
        target: { firstName: 'Vikram' },
      },
    ]);
  });

  test('returns 20 entries a page', async () => {
    const member = await backend.createMember();
    const batch = backend.db.batch();
    for (let entryIndex = 0; entryIndex < 25; entryIndex += 1) {
      writeAuditEntry(batch, backend.context, {
        action: 'imagesViewed',
        targetUserId: member.userId,
      });
    }
    await batch.commit();

    const firstPage = await listEntries(member);
    const secondPage = await listEntries(member, firstPage.nextCursor);

    expect([firstPage.items.length, secondPage.items.length]).toEqual([20, 5]);
  });

  test('keeps an entry, without its reason and note, after account deletion', async () => {
    const member = await backend.createMember();
    await suspendAccount(member, 'Third warning');

    await backend.lifecycle.deleteAccountData(backend.context, member);

    expect((await listEntries(member)).items).toMatchObject([
      { action: 'accountSuspended', reason: null, note: '' },
    ]);
  });
});

describe('moderator role', () => {
  test('a grant gives access, whatever the case of the address', async () => {
    const account = await backend.createAccount({ email: 'new.staff@toran.test' });

    await grantModeratorRole(backend.context, ' New.Staff@Toran.test ');

    expect(await backend.callOperation(account, 'getModerationCounts')).toEqual({
      openReportCount: 0,
      photoReviewCount: 0,
    });
  });

  test('a revocation is audited as an action of the operator', async () => {
    const account = await backend.createModerator();

    await revokeModeratorRole(backend.context, account.email);

    expect((await listEntries(account)).items).toMatchObject([
      { action: 'moderatorRevoked', actor: null },
    ]);
  });

  test.each(['createMember', 'createRelative'])(
    'a grant refuses an account from %s',
    async factoryName => {
      const { email } = await backend[factoryName]();

      await expect(grantModeratorRole(backend.context, email)).rejects.toThrow(
        'is a personal account'
      );
    }
  );

  test('a grant refuses an unknown address', async () => {
    await expect(grantModeratorRole(backend.context, 'nobody@toran.test')).rejects.toThrow(
      'No account has email=nobody@toran.test'
    );
  });
});
