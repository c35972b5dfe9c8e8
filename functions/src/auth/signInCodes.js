import { randomInt } from 'node:crypto';

import {
  RESEND_DELAY_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@toran/domain/signIn';
import { DAY_MS, HOUR_MS } from '@toran/domain/time';

import { OperationError } from '../core/OperationError.js';
import { consumeRateLimits, refundRateLimits } from '../core/rateLimits.js';
import { createSignature, isSignatureValid } from '../core/signing.js';
import { getTranslator } from '../core/translate.js';
import { getMailRecipient, isGatewayAddress } from './addresses.js';

const MAX_ATTEMPT_COUNT = 5;

function getAddressLimits(address) {
  const errorCode = 'TOO_MANY_CODES';
  return [
    { name: 'codesPerDay', key: address, limit: 12, windowMs: DAY_MS, errorCode },
    { name: 'codesPerHour', key: address, limit: 6, windowMs: HOUR_MS, errorCode },
  ];
}

// Mobile carriers put many subscribers behind one address.
function getIpAddressLimit({ ipAddress }) {
  const errorCode = 'TOO_MANY_CODES';
  return { name: 'codesPerIpAddress', key: ipAddress, limit: 60, windowMs: HOUR_MS, errorCode };
}

export function getSignInCodeRef(context, address) {
  return context.db.doc(`signInCodes/${createSignature(context, 'codeAddress', address)}`);
}

/**
 * Sends a new code to `address`, replacing any earlier one. Within the resend delay the request is
 * a retry of one that succeeded, so the code already sent stays valid and nothing is sent.
 * `purpose` selects the text under `mail.code` in the catalog.
 */
export async function sendCode(context, { address, languageCode, purpose = 'signIn' }) {
  // Such an address would evade the phone number's limits, its account and its refusal.
  if (isGatewayAddress(context, address)) {
    throw new OperationError('INVALID_EMAIL', 'address matches SMS_GATEWAY_TEMPLATE');
  }
  const to = getMailRecipient(context, address);
  if (!to) throw new OperationError('PHONE_SIGN_IN_UNAVAILABLE', 'SMS_GATEWAY_TEMPLATE is not set');

  const ref = getSignInCodeRef(context, address);
  const sentAt = context.clock.getTime();
  if (sentAt < (await ref.get()).get('sentAt') + RESEND_DELAY_MS) return;
  await consumeRateLimits(context, [...getAddressLimits(address), getIpAddressLimit(context)]);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const t = getTranslator(languageCode);
  try {
    await context.mailer.sendMail({
      to,
      subject: t(`mail.code.${purpose}.subject`),
      text: t(`mail.code.${purpose}.text`, { code }),
    });
  } catch (error) {
    // Retries during an SMTP outage must not lock the address out once the outage has ended.
    await refundRateLimits(context, getAddressLimits(address));
    throw new OperationError('CODE_NOT_SENT', `sendMail failed with code=${error.code}`);
  }

  // Stored last, so that a failed send keeps the earlier code valid and grants no new attempts.
  const expiresAt = sentAt + SIGN_IN_CODE_LIFETIME_MS;
  const codeHash = createSignature(context, 'code', `${address}:${code}`);
  await ref.set({ codeHash, attemptCount: 0, sentAt, expiresAt, deleteAt: new Date(expiresAt) });
}

/** Throws unless `code` is the current code of `address`. A correct code works once. */
export async function consumeCode(context, { address, code }) {
  const ref = getSignInCodeRef(context, address);
  // The refusal is returned, not thrown, so that the transaction commits the failed attempt.
  const refusalCode = await context.db.runTransaction(async transaction => {
    const record = (await transaction.get(ref)).data();
    if (!record || record.expiresAt <= context.clock.getTime()) return 'CODE_EXPIRED';
    if (record.attemptCount >= MAX_ATTEMPT_COUNT) return 'CODE_LOCKED';
    if (!isSignatureValid(context, 'code', `${address}:${code}`, record.codeHash)) {
      transaction.update(ref, { attemptCount: record.attemptCount + 1 });
      return 'CODE_INCORRECT';
    }
    transaction.delete(ref);
    return null;
  });
  if (refusalCode) throw new OperationError(refusalCode, 'sign-in code was refused');
}
