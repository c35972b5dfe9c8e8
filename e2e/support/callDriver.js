import { expect } from '@playwright/test';

import { addMessages } from '../../dev/fixtures/chat.js';
import { createChatMembers } from './chatDriver.js';
import { getTranslator } from './variants.js';

/** Returns Anjali as `caller` and Rohan as `callee`, matched and with portraits. */
export async function createPortraitCallPair(backend) {
  const { member, peer } = await createChatMembers(backend);
  const conversationId = await backend.matchMembers(member, peer);
  await addMessages(backend, conversationId, [
    { sender: peer, body: 'Free for a call this evening?' },
  ]);
  return { caller: member, callee: peer, conversationId };
}

export function getCallScreen(page, t = getTranslator()) {
  return page.getByRole('dialog', { name: t('calls.title') });
}

export function pressCallControl(page, controlName, t = getTranslator()) {
  return getCallScreen(page, t)
    .getByLabel(t(`calls.controls.${controlName}`), { exact: true })
    .click();
}

export function closeCallScreen(page) {
  return getCallScreen(page).getByRole('button', { name: 'Close' }).click();
}

export function pressCallButton(page, kind, t = getTranslator()) {
  return page.getByRole('button', { name: t(`calls.start.${kind}`), exact: true }).click();
}

export function expectCallText(page, text, t) {
  return expect(getCallScreen(page, t).getByText(text)).toBeVisible();
}

export function expectConnected(page) {
  return expect(page.getByRole('timer')).toBeVisible();
}

/** Makes the page's `getUserMedia` refuse `kind` ('audio' or 'video'), as a denied prompt does. */
export function denyDevice(page, kind) {
  return page.addInitScript(deniedKind => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = constraints =>
      constraints[deniedKind]
        ? Promise.reject(new DOMException('Denied', 'NotAllowedError'))
        : getUserMedia(constraints);
  }, kind);
}
