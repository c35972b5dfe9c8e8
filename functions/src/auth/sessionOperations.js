import { UI_LANGUAGE_CODES } from '@toran/domain/enums';
import { MAX_SUMMARY_BATCH_SIZE } from '@toran/domain/limits';
import { documentIdSchema, emptyInputSchema } from '@toran/domain/schemas';
import { z } from 'zod';

import { ACCESS_LEVEL } from '../core/accessLevels.js';
import { loadExclusions } from '../core/exclusions.js';
import { loadProfiles } from '../core/profileStore.js';
import { isProfileVisible, projectSummary } from '../core/projections.js';

export const getAppConfig = {
  accessLevel: ACCESS_LEVEL.PUBLIC,
  inputSchema: emptyInputSchema,

  async handleRequest(input, { config }) {
    return {
      supportEmail: config.supportEmail,
      operatorName: config.operatorName,
      operatorAddress: config.operatorAddress,
      isPhoneSignInAvailable: config.smsGatewayTemplate !== null,
    };
  },
};

export const setLanguage = {
  accessLevel: ACCESS_LEVEL.SIGNED_IN,
  inputSchema: z.strictObject({ languageCode: z.enum(UI_LANGUAGE_CODES) }),

  async handleRequest({ languageCode }, { db, userId }) {
    await db.doc(`users/${userId}`).update({ languageCode });
  },
};

export const getMemberSummaries = {
  accessLevel: ACCESS_LEVEL.MEMBER,
  inputSchema: z.strictObject({ userIds: z.array(documentIdSchema).max(MAX_SUMMARY_BATCH_SIZE) }),

  async handleRequest({ userIds }, context) {
    if (userIds.length === 0) return { summaries: [] };

    const [exclusions, profiles] = await Promise.all([
      loadExclusions(context, context.userId),
      loadProfiles(context, userIds),
    ]);
    const summaries = profiles.map((profile, index) =>
      isProfileVisible(profile, { viewerId: context.userId, exclusions })
        ? { ...projectSummary(context, profile), isAvailable: true }
        : { userId: userIds[index], isAvailable: false }
    );
    return { summaries };
  },
};
