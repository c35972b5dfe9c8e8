import { createPortraitMember } from '../../dev/fixtures/media.js';
import {
  captureListenerStates,
  captureQueryStates,
  refuseListeners,
} from '../support/captureQueryStates.js';
import { captureScreen, expect, test } from '../support/index.js';
import {
  interceptOperation,
  interceptRequests,
  pressButton,
  waitForText,
} from '../support/pageActions.js';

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

test('loading and error states of the match screen', async ({ backend, openApp }) => {
  const [account, peer] = await Promise.all([backend.createMember(), backend.createMember()]);
  await backend.callOperation(account, 'sendInterest', { userId: peer.userId });
  const page = await openApp({ account });
  await page.getByRole('tablist').waitFor();

  await captureQueryStates(page, 'interests-match', {
    operationName: 'getProfile',
    async openScreen() {
      await backend.callOperation(peer, 'acceptInterest', { userId: account.userId });
      const actions = page.getByRole('button', { name: 'Keep browsing' }).locator('..');
      await expect(actions).toHaveCSS('opacity', '1');
    },
  });
});

test('loading and error states of the profile editors', async ({ backend, openApp }) => {
  let cities;
  let photos;
  const page = await openApp({
    account: await backend.createMember(),
    async beforeLoad(newPage) {
      cities = await interceptRequests(newPage, /cities.*\.tsv/);
      photos = await interceptOperation(newPage, 'getOwnPhotos');
    },
  });
  await pressButton(page, 'Profile and settings');
  await pressButton(page, 'Edit profile');

  await pressButton(page, /^Photos/);
  await captureScreen(page, 'profile-photos-loading');
  photos.failRequests();
  await waitForText(page, 'We couldn’t load this');
  await captureScreen(page, 'profile-photos-error');
  await pressButton(page, 'Back');

  await pressButton(page, /^Where you live/);
  await page.getByRole('searchbox').fill('Toronto');
  await captureScreen(page, 'profile-city-loading');
  cities.failRequests();
  await waitForText(page, 'We couldn’t load this');
  await captureScreen(page, 'profile-city-error');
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
