import { createDevConfig } from '@toran/dev/backend/devConfig';
import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { MINUTE_MS } from '@toran/domain/time';
import { describe, expect, test } from 'vitest';

import { createRandomId } from '../core/randomId.js';
import { refuseUserAddresses } from './refusedAddresses.js';

const backend = useTestBackend();
const backendWithoutGateway = useTestBackend({
  config: createDevConfig({ smsGatewayTemplate: null }),
});

const createEmail = () => `${createRandomId()}@example.test`;
const getLastCode = () => backend.mailer.sentMail.at(-1).text.match(/\d{6}/)[0];
const createWrongCode = code => (code === '000000' ? '000001' : '000000');

async function requestCode(address, input) {
  await backend.callOperation(null, 'sendSignInCode', { address, ...input });
  return getLastCode();
}

/** Returns the user id in the custom token. */
async function verifyCode(address, code, input) {
  const { customToken } = await backend.callOperation(null, 'verifySignInCode', {
    address,
    code,
    ...input,
  });
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

async function signIn(address, input) {
  return verifyCode(address, await requestCode(address), input);
}

describe('sending a code', () => {
  test('sends a phone code to the SMS gateway', async () => {
    await requestCode('07911 123456', { regionCode: 'GB' });

    expect(backend.mailer.sentMail.at(-1).to).toBe('447911123456@sms.toran.test');
  });

  test('refuses a phone code without a gateway', async () => {
    await expect(
      backendWithoutGateway.callOperation(null, 'sendSignInCode', { address: '+447911123456' })
    ).rejects.toMatchObject({ code: 'PHONE_SIGN_IN_UNAVAILABLE' });
  });

  test.each([
    ['a@example.test\r\nBcc: b@example.test', 'INVALID_EMAIL'],
    ['a@example.test, b@example.test', 'INVALID_EMAIL'],
    ['447911123456@sms.toran.test', 'INVALID_EMAIL'],
    ['12345', 'INVALID_PHONE_NUMBER'],
  ])('refuses the address %j', async (address, code) => {
    await expect(requestCode(address, { regionCode: 'GB' })).rejects.toMatchObject({ code });
  });

  test('answers with the address alone for an existing account', async () => {
    const { email } = await backend.createAccount();

    expect(await backend.callOperation(null, 'sendSignInCode', { address: email })).toEqual({
      address: email,
    });
  });

  test('stores neither the code nor the address', async () => {
    const email = createEmail();
    await requestCode(email);

    const [record] = await backend.listDocuments('signInCodes');
    expect(Object.keys(record).sort()).toEqual([
      'attemptCount',
      'codeHash',
      'deleteAt',
      'expiresAt',
      'id',
      'sentAt',
    ]);
  });

  test('a retry within 30 seconds sends no second mail', async () => {
    const email = createEmail();
    await requestCode(email);

    await requestCode(email);

    expect(backend.mailer.sentMail.filter(mail => mail.to === email)).toHaveLength(1);
  });

  test('refuses the seventh code to one address in an hour', async () => {
    const email = createEmail();
    for (let index = 0; index < 6; index += 1) {
      await requestCode(email);
      backend.clock.advanceTime(MINUTE_MS);
    }

    await expect(requestCode(email)).rejects.toMatchObject({ code: 'TOO_MANY_CODES' });
  });

  test('refuses the 61st code from one IP address in an hour', async () => {
    const sendCode = () =>
      backend.callOperation({ ipAddress: '192.0.2.1' }, 'sendSignInCode', {
        address: createEmail(),
      });
    for (let index = 0; index < 60; index += 1) {
      await sendCode();
    }

    await expect(sendCode()).rejects.toMatchObject({ code: 'TOO_MANY_CODES' });
  });

  test('reports an SMTP failure and sends on an immediate retry', async () => {
    const email = createEmail();
    backend.mailer.isFailing = true;
    await expect(requestCode(email)).rejects.toMatchObject({ code: 'CODE_NOT_SENT' });
    backend.mailer.isFailing = false;

    await requestCode(email);

    expect(backend.mailer.sentMail.at(-1).to).toBe(email);
  });

  test('failed sends do not count toward the hourly limit of the address', async () => {
    const email = createEmail();
    backend.mailer.isFailing = true;
    for (let index = 0; index < 7; index += 1) {
      await expect(requestCode(email)).rejects.toMatchObject({ code: 'CODE_NOT_SENT' });
    }
    backend.mailer.isFailing = false;

    await requestCode(email);

    expect(backend.mailer.sentMail.at(-1).to).toBe(email);
  });

  test('a failed resend leaves the earlier code valid', async () => {
    const { email, userId } = await backend.createAccount();
    const code = await requestCode(email);
    backend.clock.advanceTime(MINUTE_MS);
    backend.mailer.isFailing = true;

    await expect(requestCode(email)).rejects.toMatchObject({ code: 'CODE_NOT_SENT' });

    expect(await verifyCode(email, code)).toBe(userId);
  });
});

describe('verifying a code', () => {
  test('creates a confirmed account for a new address', async () => {
    const email = createEmail();

    const userId = await signIn(email, { languageCode: 'gu' });

    expect(await backend.getDocument(`users/${userId}`)).toMatchObject({
      email,
      role: 'member',
      status: 'active',
      languageCode: 'gu',
    });
  });

  test('finds the account when the address is typed with capitals and spaces', async () => {
    const { userId, email } = await backend.createAccount();

    expect(await signIn(` ${email.toUpperCase()} `)).toBe(userId);
  });

  test('accepts a code in Devanagari digits with a dash', async () => {
    const { userId, email } = await backend.createAccount();
    const digits = [...(await requestCode(email))].map(digit => '०१२३४५६७८९'[digit]);

    expect(await verifyCode(email, digits.toSpliced(3, 0, '-').join(''))).toBe(userId);
  });

  test('accepts a pasted code with an en dash and direction marks', async () => {
    const { userId, email } = await backend.createAccount();
    const code = await requestCode(email);

    expect(await verifyCode(email, `\u202a${code.slice(0, 3)}–${code.slice(3)}\u202c`)).toBe(
      userId
    );
  });

  test('refuses a code that was used', async () => {
    const email = createEmail();
    await signIn(email);

    await expect(verifyCode(email, getLastCode())).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
  });

  test('refuses a code after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    backend.clock.advanceTime(10 * MINUTE_MS);

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
  });

  test('refuses the correct code after 5 wrong ones', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    for (let index = 0; index < 5; index += 1) {
      await expect(verifyCode(email, createWrongCode(code))).rejects.toMatchObject({
        code: 'CODE_INCORRECT',
      });
    }

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'CODE_LOCKED' });
  });

  test('removes an unconfirmed registration of the address, with its password', async () => {
    const email = createEmail();
    const { uid } = await backend.auth.createUser({ email, password: 'unconfirmed-password' });

    await signIn(email);

    await expect(backend.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('does not sign in to an account that attached the address without a code', async () => {
    const email = createEmail();
    const other = await backend.createAccount();
    await backend.auth.updateUser(other.userId, { email });

    expect(await signIn(email)).not.toBe(other.userId);
  });

  test('refuses the address of a deleted suspended account', async () => {
    const email = createEmail();
    const batch = backend.db.batch();
    refuseUserAddresses(batch, backend.context, { authId: 'deleted', email });
    await batch.commit();

    await expect(signIn(email)).rejects.toMatchObject({ code: 'ADDRESS_REFUSED' });
  });

  test('a password reset ends older sessions', async () => {
    const account = await backend.createAccount();
    const oldSession = { ...account, authTime: backend.clock.getTime() - MINUTE_MS };

    await signIn(account.email, { password: 'a-new-password' });

    await expect(
      backend.callOperation(oldSession, 'setLanguage', { languageCode: 'hi' })
    ).rejects.toMatchObject({ code: 'SESSION_EXPIRED' });
  });
});

describe('sign-in methods', () => {
  test('a linked phone number signs in to the same account', async () => {
    const account = await backend.createAccount();
    const address = '+919876543210';
    await backend.callOperation(account, 'linkAddress', {
      address,
      code: await requestCode(address),
    });

    expect(await signIn(address)).toBe(account.userId);
  });

  test("refuses to link another account's address", async () => {
    const [account, { email }] = await Promise.all([
      backend.createAccount(),
      backend.createAccount(),
    ]);
    const code = await requestCode(email);

    await expect(
      backend.callOperation(account, 'linkAddress', { address: email, code })
    ).rejects.toMatchObject({ code: 'ADDRESS_IN_USE' });
  });

  test('refuses a password change 11 minutes after sign-in', async () => {
    const session = { ...(await backend.createAccount()), authTime: Date.now() - 11 * MINUTE_MS };

    await expect(
      backend.callOperation(session, 'setPassword', { password: 'a-new-password' })
    ).rejects.toMatchObject({ code: 'RECENT_SIGN_IN_REQUIRED' });
  });
});
