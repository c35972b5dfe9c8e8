import { createPortraitMember } from '../../dev/fixtures/media.js';
import {
  captureListenerStates,
  captureQueryStates,
  refuseListeners,
} from '../support/captureQueryStates.js';
import { test } from '../support/index.js';
import { pressButton } from '../support/pageActions.js';

const REFUSED_COLLECTION_IDS = [
  'checkIns',
  'conversations',
  'familyGroups',
  'inboxItems',
  'settings',
];

test('loading and error states of live lists', async ({ backend, openApp }) => {
  const page = await openApp({
    account: await createPortraitMember(backend, 'woman-01'),
    beforeLoad: newPage => refuseListeners(newPage, REFUSED_COLLECTION_IDS),
  });

  await page.getByRole('tab', { name: 'Family' }).click();
  await captureListenerStates(page, 'family-tab');
  await page.getByRole('tab', { name: 'Chats' }).click();
  await captureListenerStates(page, 'chat-list');
  await pressButton(page, 'Notifications');
  await captureListenerStates(page, 'inbox');
  await pressButton(page, 'Back');

  await pressButton(page, 'Profile and settings');
  await pressButton(page, 'My check-ins');
  await captureListenerStates(page, 'places-my-check-ins');
  await pressButton(page, 'Back');
  await pressButton(page, 'Notifications');
  await captureListenerStates(page, 'settings-notifications');
});

test('loading and error states behind Settings', async ({ backend, openApp }) => {
  const page = await openApp({ account: await createPortraitMember(backend, 'woman-01') });
  await pressButton(page, 'Profile and settings');

  await captureQueryStates(page, 'safety-blocked-people', {
    operationName: 'listBlockedMembers',
    openScreen: () => pressButton(page, 'Blocked people'),
  });
});

test('loading and error states of the moderator’s lists', async ({ backend, openApp }) => {
  const page = await openApp({ account: await backend.createModerator() });

  await captureQueryStates(page, 'places-review', {
    operationName: 'listPlaceSuggestions',
    openScreen: () => pressButton(page, 'Suggested places'),
  });
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Members' }).click();
  await page.getByRole('searchbox').fill('Varun');
  await captureQueryStates(page, 'moderation-members', {
    operationName: 'findAccounts',
    openScreen: () => page.getByRole('searchbox').press('Enter'),
  });

  await captureQueryStates(page, 'moderation-identity', {
    operationName: 'listVerificationQueue',
    openScreen: async () => {
      await page.reload();
      await page.getByRole('heading', { name: 'Identity' }).waitFor();
    },
  });
});
