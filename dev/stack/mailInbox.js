import { fetchOnNewConnection } from './fetchOnNewConnection.js';
import { waitUntil } from './processes.js';
import { getStackConfig } from './stackConfig.js';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

async function findNewestCodeMail(address) {
  const response = await fetchOnNewConnection(`${getStackConfig().mailInboxUrl}/api/email`);
  const mails = await response.json();

  return mails
    .filter(mail => mail.to.some(recipient => recipient.address === address))
    .filter(mail => !mail.read && SIGN_IN_CODE_PATTERN.test(mail.text))
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time))
    .at(-1);
}

/** Waits for an unread sign-in code addressed to `address` in MailDev, and marks it as read. */
export async function readSignInCode(address) {
  const mail = await waitUntil(() => findNewestCodeMail(address), {
    description: `a sign-in code for address=${address}`,
  });
  // MailDev marks a mail as read when it is fetched by id.
  await fetchOnNewConnection(`${getStackConfig().mailInboxUrl}/api/email/${mail.id}`);
  return mail.text.match(SIGN_IN_CODE_PATTERN)[0];
}
