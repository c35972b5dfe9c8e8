import { expect } from '@playwright/test';

import { createPortraitMember } from '../../dev/fixtures/media.js';
import { getTranslator } from './variants.js';

const SHARED_TRAITS = {
  tradition: 'jain',
  languages: ['en', 'gu'],
  lifestyleTags: ['hiking', 'cooking'],
};

export function createPeer(backend, firstName, portraitName) {
  return createPortraitMember(backend, portraitName, {
    ...SHARED_TRAITS,
    firstName,
    gender: 'man',
  });
}

/** Returns Anjali as `member` and Rohan as `peer`, not yet matched. */
export async function createChatMembers(backend) {
  const [member, peer] = await Promise.all([
    createPortraitMember(backend, 'woman-01', SHARED_TRAITS),
    createPeer(backend, 'Rohan', 'man-04'),
  ]);
  return { member, peer };
}

export function openChats(page, t = getTranslator()) {
  return page.getByRole('tab', { name: t('tabs.chats') }).click();
}

/** Opens the conversation with Rohan and waits for its messages. */
export async function openConversation(page, t) {
  await openChats(page, t);
  await page.getByRole('button', { name: /^Rohan / }).click();
  await expect(page.getByTestId('message-list')).toBeVisible();
}
