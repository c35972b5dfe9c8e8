import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import { passwordSchema, signInCodeSchema } from '@toran/domain/signIn';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { OperationError } from '../core/OperationError.js';
import { findUserByAddress, isEmailAddress, parseAddress } from './addresses.js';
import { attachAddress, createAccount, replacePassword } from './authAccounts.js';
import { assertRecentSignIn } from './recentSignIn.js';
import { assertAddressAllowed } from './refusedAddresses.js';
import { consumeCode, sendCode } from './signInCodes.js';

const addressSchema = z.string().max(300);
const languageCodeSchema = z.enum(UI_LANGUAGE_CODES).default('en');

/** Never looks up the account, so neither the response nor its timing reveals whether one exists. */
export const sendSignInCode = {
  accessLevel: ACCESS_LEVEL.PUBLIC,
  inputSchema: z.strictObject({
    address: addressSchema,
    regionCode: z.string().length(2).optional(),
    languageCode: languageCodeSchema,
  }),

  async handleRequest(input, context) {
    const address = parseAddress(input.address, input.regionCode);
    await sendCode(context, { address, languageCode: input.languageCode });
    return { address };
  },
};

/** Signs in, creating the account if needed. With `password`, it also sets or resets the password. */
export const verifySignInCode = {
  accessLevel: ACCESS_LEVEL.PUBLIC,
  inputSchema: z
    .strictObject({
      address: addressSchema,
      code: signInCodeSchema,
      password: passwordSchema.optional(),
      languageCode: languageCodeSchema,
    })
    .refine(({ address, password }) => !password || isEmailAddress(address), {
      path: ['password'],
    }),

  async handleRequest({ code, password, languageCode, ...input }, context) {
    const address = parseAddress(input.address);
    await consumeCode(context, { address, code });
    await assertAddressAllowed(context, address);

    const user =
      (await findUserByAddress(context, address)) ??
      (await createAccount(context, { address, languageCode }));
    if (password) {
      const tokensValidAfter = context.clock.getTime();
      await replacePassword(context, { userId: user.authId, password, tokensValidAfter });
    }
    return { customToken: await context.auth.createCustomToken(user.authId) };
  },
};

export const linkAddress = {
  accessLevel: ACCESS_LEVEL.ACTIVE,
  inputSchema: z.strictObject({ address: addressSchema, code: signInCodeSchema }),

  async handleRequest(input, context) {
    assertRecentSignIn(context);
    const address = parseAddress(input.address);
    const holder = await findUserByAddress(context, address);

    if (holder?.authId !== context.userId) {
      await consumeCode(context, { address, code: input.code });
      await assertAddressAllowed(context, address);
      if (holder) throw new OperationError('ADDRESS_IN_USE', 'address belongs to another account');
      await attachAddress(context, { userId: context.userId, address });
    }
    // Changing the e-mail address revokes the caller's refresh token.
    return { customToken: await context.auth.createCustomToken(context.userId) };
  },
};

export const setPassword = {
  accessLevel: ACCESS_LEVEL.ACTIVE,
  inputSchema: z.strictObject({ password: passwordSchema }),

  async handleRequest({ password }, context) {
    const { userId, user, authTime } = context;
    assertRecentSignIn(context);
    if (!user.email) throw new OperationError('EMAIL_REQUIRED', `userId=${userId} has email=null`);

    await replacePassword(context, { userId, password, tokensValidAfter: authTime });
    // Changing the password revokes the caller's refresh token.
    return { customToken: await context.auth.createCustomToken(userId) };
  },
};
