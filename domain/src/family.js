import { z } from 'zod';

import { parseInviteCode } from './inviteCode.js';
import { MAX_LENGTH } from './limits.js';
import { createSingleLineSchema, createTextSchema, firstNameSchema } from './schemas.js';
import { DAY_MS } from './time.js';

export const MAX_GROUP_MEMBER_COUNT = 8;
export const MAX_OWNED_GROUP_COUNT = 3;
export const MAX_JOINED_GROUP_COUNT = 20;
export const MAX_OPEN_PROPOSAL_COUNT = 10;
export const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const PROPOSAL_LIFETIME_MS = 7 * DAY_MS;
export const REMINDER_INTERVAL_MS = DAY_MS;

export const RELATIONS = ['parent', 'sibling', 'other'];
export const VOTE_VALUES = ['approve', 'decline'];
export const PRESET_COMMENT_KEYS = ['goodMatch', 'knowMore', 'meetFamily', 'talkFirst'];

export function getMemberCount(group) {
  return Object.keys(group.members).length;
}

export function isGroupFull(group) {
  return getMemberCount(group) >= MAX_GROUP_MEMBER_COUNT;
}

export const groupFormSchema = z.strictObject({
  name: createSingleLineSchema(MAX_LENGTH.groupName, { isRequired: true }),
});

export const inviteCodeFormSchema = z.strictObject({
  code: z
    .string('required')
    .refine(input => parseInviteCode(input) !== null, 'inviteCode')
    .overwrite(input => parseInviteCode(input) ?? input),
});

/** What an account that already has a name and a confirmed age gives when it joins a group. */
export const relationFormSchema = z.strictObject({ relation: z.enum(RELATIONS, 'relation') });

export const relativeNameFormSchema = z.strictObject({ firstName: firstNameSchema });

/** What an account with no profile gives when it joins its first group. */
export const relativeFormSchema = relationFormSchema.extend({
  firstName: firstNameSchema,
  isAdult: z.literal(true, 'adultConfirmation'),
});

export const proposalFormSchema = z.strictObject({
  note: createTextSchema(MAX_LENGTH.proposalNote).default(''),
});

export const voteFormSchema = z.strictObject({
  comment: createTextSchema(MAX_LENGTH.voteComment).default(''),
  presetKey: z.enum(PRESET_COMMENT_KEYS, 'invalid').nullable().default(null),
});
