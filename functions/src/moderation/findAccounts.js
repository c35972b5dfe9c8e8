import { PAGE_SIZE } from '@toran/domain/limits';
import { normalizePhoneNumber } from '@toran/domain/phoneNumber';
import { createTextSchema, documentIdSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { getAddressField, isEmailAddress } from '../auth/addresses.js';
import {
  getRefusedAddressRef,
  isAddressRefused,
  liftRefusedAddress,
} from '../auth/refusedAddresses.js';
import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadStaffAccounts } from './accounts.js';
import { writeAuditEntry } from './auditLog.js';

// The maximum length of an e-mail address.
const MAX_SEARCH_LENGTH = 254;
// Sorts after every character of a name, so it closes a prefix range.
const LAST_CHARACTER = '\uf8ff';

const inputSchema = z.strictObject({
  text: createTextSchema(MAX_SEARCH_LENGTH, { isRequired: true }),
});

/** Returns `text` as an address if it is an e-mail address or an international number, or null. */
function recognizeAddress(text) {
  return isEmailAddress(text) ? text.toLowerCase() : normalizePhoneNumber(text);
}

async function loadIds(query) {
  const { docs } = await query.select().limit(PAGE_SIZE).get();
  return docs.map(snapshot => snapshot.id);
}

// Firestore compares case-sensitively, so the usual spellings of the prefix are each queried.
async function findIdsByName({ db }, text) {
  const lowerCase = text.toLowerCase();
  const titleCase = lowerCase.replace(/(^|[\s-])\p{L}/gu, match => match.toUpperCase());
  const prefixes = [...new Set([titleCase, text, lowerCase, text.toUpperCase()])];

  const queries = ['profiles', 'users'].flatMap(collectionName =>
    prefixes.map(prefix =>
      db
        .collection(collectionName)
        .where('firstName', '>=', prefix)
        .where('firstName', '<', prefix + LAST_CHARACTER)
    )
  );
  return (await Promise.all(queries.map(loadIds))).flat();
}

async function findIds(context, text, address) {
  const users = context.db.collection('users');
  if (address) return loadIds(users.where(getAddressField(address), '==', address));

  const isUserId = documentIdSchema.safeParse(text).success && (await users.doc(text).get()).exists;
  return isUserId ? [text] : findIdsByName(context, text);
}

/** Finds accounts by e-mail address, international phone number, user id or first-name prefix. */
export const findAccounts = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema,

  async handleRequest({ text }, context) {
    const address = recognizeAddress(text);
    const userIds = [...new Set(await findIds(context, text, address))];
    const accounts = await loadStaffAccounts(context, userIds.slice(0, PAGE_SIZE));
    return {
      items: [...accounts.values()],
      isTruncated: userIds.length >= PAGE_SIZE,
      isAddressRefused: Boolean(address) && (await isAddressRefused(context, address)),
    };
  },
};

/** Lets the address of a deleted suspended account, typed as for `findAccounts`, sign up again. */
export const allowAddress = {
  accessLevel: ACCESS_LEVEL.MODERATOR,
  inputSchema,

  async handleRequest({ text }, context) {
    const address = recognizeAddress(text);
    if (!address) return;

    await context.db.runTransaction(async transaction => {
      const refusal = await transaction.get(getRefusedAddressRef(context, address));
      if (!refusal.exists) return;
      liftRefusedAddress(transaction, context, address);
      writeAuditEntry(transaction, context, {
        action: 'addressAllowed',
        targetUserId: refusal.get('userId'),
      });
    });
  },
};
