import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { createFamily, createOpenProposal, joinFamily } from '@toran/dev/fixtures/family';
import { addTestPhoto } from '@toran/dev/fixtures/media';
import { CREATE_PROFILE_INPUT } from '@toran/dev/fixtures/profiles';
import { DAY_MS, HOUR_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

const backend = useTestBackend();
const { callOperation, getDocument, listDocuments } = backend;
const UNKNOWN_CODE = 'ZZZZ9999';

function getErrorCode(promise) {
  return promise.then(
    () => null,
    error => error.code
  );
}

async function joinAsNewRelative(invite) {
  return joinFamily(backend, await backend.createRelative(), invite);
}

describe('codes', () => {
  test('the invite has a code without 0, O, 1, I or L, and a link to the page', async () => {
    const { seeker, groupId, code } = await createFamily(backend);

    const { invite } = await callOperation(seeker, 'getFamilyInvite', { groupId });

    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(invite.url).toBe(`http://127.0.0.1:5001/demo-toran/us-central1/invite?code=${code}`);
  });

  test('a signed-out caller previews the group name and the seeker’s first name', async () => {
    const { groupId, code } = await createFamily(backend);

    expect(await callOperation(null, 'previewFamilyInvite', { code })).toEqual({
      groupId,
      groupName: 'Shah family',
      ownerFirstName: 'Anjali',
      isFull: false,
    });
  });

  test.each([
    ['in lower case with a dash', code => `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase()],
    ['as a pasted link', code => `Join us: https://toran.example/invite?code=${code}`],
  ])('a code works %s', async (_description, formatCode) => {
    const { groupId, code } = await createFamily(backend);

    expect(await joinAsNewRelative({ code: formatCode(code) })).toEqual({
      groupId,
      proposalId: null,
    });
  });

  test('a code works one hour before its expiry', async () => {
    const family = await createFamily(backend);
    backend.clock.advanceTime(7 * DAY_MS - HOUR_MS);

    expect(await getErrorCode(joinAsNewRelative(family))).toBeNull();
  });

  test('a code is expired after 7 days and creates no membership', async () => {
    const family = await createFamily(backend);
    backend.clock.advanceTime(7 * DAY_MS);

    expect(await getErrorCode(joinAsNewRelative(family))).toBe('INVITE_EXPIRED');
    expect((await getDocument(`familyGroups/${family.groupId}`)).members).toEqual({});
  });

  test('renewing replaces the previous code', async () => {
    const family = await createFamily(backend);

    const { invite } = await callOperation(family.seeker, 'createFamilyInvite', {
      groupId: family.groupId,
    });

    expect(await getErrorCode(joinAsNewRelative(family))).toBe('INVITE_REVOKED');
    expect(await getErrorCode(joinAsNewRelative(invite))).toBeNull();
  });

  test('revoking leaves the group without a code', async () => {
    const { seeker, groupId, code } = await createFamily(backend);

    await callOperation(seeker, 'revokeFamilyInvite', { groupId });

    expect(await getErrorCode(joinAsNewRelative({ code }))).toBe('INVITE_REVOKED');
    expect(await callOperation(seeker, 'getFamilyInvite', { groupId })).toEqual({ invite: null });
  });

  test('the code of a suspended seeker is refused as revoked', async () => {
    const family = await createFamily(backend);
    await backend.updateMember(family.seeker, { status: 'suspended' });

    expect(await getErrorCode(joinAsNewRelative(family))).toBe('INVITE_REVOKED');
  });
});

describe('joining', () => {
  test('an account without a profile becomes family-only', async () => {
    const { code } = await createFamily(backend);
    const account = await backend.createAccount();

    await callOperation(account, 'joinFamilyGroup', {
      code,
      relation: 'parent',
      firstName: ' હંસા ',
      isAdult: true,
    });

    expect(await getDocument(`users/${account.userId}`)).toMatchObject({
      role: 'family',
      firstName: 'હંસા',
    });
  });

  test('an account without a profile must confirm being 18 or older', async () => {
    const { code } = await createFamily(backend);
    const input = { code, relation: 'parent', firstName: 'Hansa' };

    expect(
      await getErrorCode(callOperation(await backend.createAccount(), 'joinFamilyGroup', input))
    ).toBe('RELATIVE_DETAILS_REQUIRED');
  });

  test.each(['Hansa\nOpen example.test', '\u202eHansa', '\u200b'])(
    'refuses the first name %j',
    async firstName => {
      const { code } = await createFamily(backend);
      const input = { code, relation: 'parent', firstName, isAdult: true };

      expect(
        await getErrorCode(callOperation(await backend.createAccount(), 'joinFamilyGroup', input))
      ).toBe('INVALID_INPUT');
    }
  );

  test('an account with an unconfirmed address cannot join', async () => {
    const family = await createFamily(backend);

    expect(await getErrorCode(joinFamily(backend, { userId: 'unconfirmed' }, family))).toBe(
      'ADDRESS_NOT_CONFIRMED'
    );
  });

  test('a member who joins keeps the member role', async () => {
    const member = await backend.createMember({ verification: 'none' });

    await joinFamily(backend, member, await createFamily(backend));

    expect((await getDocument(`users/${member.userId}`)).role).toBe('member');
  });

  test('returns the proposal that waits for its first voter', async () => {
    const scenario = await createOpenProposal(backend, { voterCount: 0 });

    expect((await joinAsNewRelative(scenario)).proposalId).toBe(scenario.proposalId);
  });

  test('notifies the owner of a join', async () => {
    const { seeker, groupId } = await createFamily(backend, { voterCount: 1 });

    expect(await listDocuments('inboxItems', { recipientId: seeker.userId })).toMatchObject([
      { type: 'memberJoined', params: { groupId, groupName: 'Shah family', firstName: 'Hansa' } },
    ]);
  });

  test('a second join is refused as already joined', async () => {
    const family = await createFamily(backend, { voterCount: 1 });

    expect(await getErrorCode(joinFamily(backend, family.voters[0], family))).toBe(
      'ALREADY_JOINED'
    );
  });

  test('the owner cannot join their own group', async () => {
    const family = await createFamily(backend);

    expect(await getErrorCode(joinFamily(backend, family.seeker, family))).toBe('INVITE_OWN_GROUP');
  });

  test('a relative joins several groups', async () => {
    const { voters } = await createFamily(backend, { voterCount: 1 });

    expect(
      await getErrorCode(joinFamily(backend, voters[0], await createFamily(backend)))
    ).toBeNull();
  });

  test('a relative who creates a profile becomes a member and keeps their groups', async () => {
    const {
      voters: [relative],
      groupId,
    } = await createFamily(backend, { voterCount: 1 });
    await addTestPhoto(backend, relative);

    await callOperation(relative, 'createProfile', CREATE_PROFILE_INPUT);

    expect((await getDocument(`users/${relative.userId}`)).role).toBe('member');
    expect((await getDocument(`familyGroups/${groupId}`)).viewerIds).toContain(relative.userId);
  });

  test('12 concurrent joins give 8 members', async () => {
    const family = await createFamily(backend);
    const relatives = await Promise.all(Array.from({ length: 12 }, () => backend.createRelative()));

    const errorCodes = await Promise.all(
      relatives.map(relative => getErrorCode(joinFamily(backend, relative, family)))
    );

    expect(errorCodes.filter(Boolean)).toEqual(Array(4).fill('GROUP_FULL'));
    expect(Object.keys((await getDocument(`familyGroups/${family.groupId}`)).members)).toHaveLength(
      8
    );
  });
});

describe('guessing', () => {
  async function guessCodes(guessCount, submitGuess) {
    for (let guessIndex = 0; guessIndex < guessCount; guessIndex += 1) {
      expect(await getErrorCode(submitGuess())).toBe('INVITE_NOT_FOUND');
    }
  }

  test('after 10 unknown codes an account is refused even a correct one, for an hour', async () => {
    const family = await createFamily(backend);
    const relative = await backend.createRelative();
    await guessCodes(10, () => joinFamily(backend, relative, { code: UNKNOWN_CODE }));

    expect(await getErrorCode(joinFamily(backend, relative, family))).toBe('INVITE_THROTTLED');
    backend.clock.advanceTime(HOUR_MS);
    expect(await getErrorCode(joinFamily(backend, relative, family))).toBeNull();
  });

  test('deleting the guessing account does not reset the limit of its IP address', async () => {
    const caller = { ipAddress: '192.0.2.2' };
    const submitGuess = () => callOperation(caller, 'previewFamilyInvite', { code: UNKNOWN_CODE });
    const relative = { ...(await backend.createRelative()), ...caller };
    await guessCodes(29, submitGuess);
    await guessCodes(1, () => joinFamily(backend, relative, { code: UNKNOWN_CODE }));

    await backend.lifecycle.deleteAccountData(backend.context, relative);

    expect(await getErrorCode(submitGuess())).toBe('INVITE_THROTTLED');
  });

  test('after 30 unknown codes an IP address is refused', async () => {
    const submitGuess = () =>
      callOperation({ ipAddress: '192.0.2.1' }, 'previewFamilyInvite', { code: UNKNOWN_CODE });
    await guessCodes(30, submitGuess);

    expect(await getErrorCode(submitGuess())).toBe('INVITE_THROTTLED');
  });
});
