import { useTestBackend } from '@toran/dev/backend/useTestBackend';
import { expect, test } from 'vitest';

import { createRandomId } from '../core/randomId.js';
import { deletionPage } from './deletionPage.js';

const backend = useTestBackend();

/** Sends a GET request, or a POST request with `form`. Returns `{ status, html }`. */
async function requestPage(form) {
  const result = {};
  const request = { method: form ? 'POST' : 'GET', body: form, query: { lang: 'en' } };
  const response = {
    status(status) {
      result.status = status;
      return response;
    },
    set: () => response,
    send: html => Object.assign(result, { html }),
  };
  await deletionPage.handleRequest(request, response, {
    ...backend.context,
    ipAddress: createRandomId(),
  });
  return result;
}

async function requestCode(address) {
  await requestPage({ address });
  return backend.mailer.sentMail.at(-1).text.match(/\d{6}/)[0];
}

async function getStatus({ userId }) {
  return (await backend.getDocument(`users/${userId}`)).status;
}

test('asks for an address first', async () => {
  expect((await requestPage()).html).toContain('E-mail address or phone number');
});

test('deletes the account when the code is right', async () => {
  const member = await backend.createMember();
  const code = await requestCode(member.email);

  const { html } = await requestPage({ address: member.email, code });

  expect(html).toContain('Your account is deleted');
  expect(await getStatus(member)).toBe('deleted');
});

test('accepts a phone number and a code typed with spaces', async () => {
  const account = await backend.createAccount({ email: null, phoneNumber: '+447400123456' });
  const code = await requestCode(' 0044 7400 123-456 ');

  await requestPage({ address: '+447400123456', code: `${code.slice(0, 3)} ${code.slice(3)}` });

  expect(await getStatus(account)).toBe('deleted');
});

test('keeps the account when the code is wrong', async () => {
  const member = await backend.createMember();
  const code = await requestCode(member.email);

  const page = await requestPage({
    address: member.email,
    code: code === '000000' ? '111111' : '000000',
  });

  expect(page).toEqual({ status: 400, html: expect.stringContaining('That code isn’t right.') });
  expect(await getStatus(member)).toBe('active');
});

test('gives the same code form whether or not the account exists', async () => {
  await backend.createAccount({ email: 'known@toran.test' });

  const knownPage = await requestPage({ address: 'known@toran.test' });
  const unknownPage = await requestPage({ address: 'unknown@toran.test' });

  expect(unknownPage.html.replaceAll('unknown@', 'known@')).toBe(knownPage.html);
});

test('says that no account exists once the code has confirmed the address', async () => {
  const code = await requestCode('nobody@toran.test');

  const { html } = await requestPage({ address: 'nobody@toran.test', code });

  expect(html).toContain('No Toran account uses nobody@toran.test.');
});

test('keeps an invalid address in the form, as text', async () => {
  const { html } = await requestPage({ address: '"><b>asha' });

  expect(html).toContain('value="&quot;&gt;&lt;b&gt;asha"');
});

test('names the cause when the mail server is down', async () => {
  backend.mailer.isFailing = true;

  const { html } = await requestPage({ address: 'asha@toran.test' });

  expect(html).toContain('We couldn’t send your code.');
});

test('refuses a form without an address', async () => {
  expect((await requestPage({ address: ['a', 'b'] })).status).toBe(400);
});
