import { createDiscoveryFixtures } from '../../dev/fixtures/discovery.js';
import { createPortraitMember } from '../../dev/fixtures/media.js';
import { captureQueryStates } from '../support/captureQueryStates.js';
import {
  captureScreen,
  expect,
  getTranslator,
  MAIN_VARIANTS,
  test,
  VARIANTS,
} from '../support/index.js';
import { pressButton, waitForText } from '../support/pageActions.js';

const JAIN_FIELDS = { tradition: 'jain', community: 'Gujarati', languages: ['gu', 'en'] };
const MAN_FIELDS = { gender: 'man', seeking: ['woman'], birthDate: '1995-03-21' };
const PEERS = [
  [
    'man-04',
    {
      ...JAIN_FIELDS,
      firstName: 'Rohan',
      zodiacSign: 'aries',
      geoHash: 'gcr5r',
      photoCount: 3,
      lifestyleTags: ['hiking', 'seva', 'cricket'],
      bio: 'Pharmacist, early riser and a regular in the derasar kitchen. Looking for someone to share hill walks and long family lunches.',
    },
  ],
  [
    'man-02',
    { firstName: 'Harpreet', tradition: 'sikh', community: 'Punjabi', zodiacSign: 'libra' },
  ],
  [
    'man-08',
    { firstName: 'Venkatanarasimha', community: 'Telugu', showCity: false, diet: 'vegan' },
  ],
  ['man-05', { firstName: 'Kasun', tradition: 'buddhist', intent: 'friends', diet: 'non_veg' }],
  ['woman-06', { firstName: 'Deepa', gender: 'woman', intent: 'community' }],
];

// Each scenario has its own city id, which keeps the members of other tests out of its lists.
async function createScenario(backend, viewerFields) {
  const cityId = crypto.randomUUID();
  const account = await createPortraitMember(backend, 'woman-01', {
    ...JAIN_FIELDS,
    cityId,
    seeking: ['man'],
    diet: 'jain_veg',
    lifestyleTags: ['hiking', 'seva', 'reading'],
    ...viewerFields,
  });
  const peers = [];
  for (const [portraitName, fields] of PEERS) {
    peers.push(
      await createPortraitMember(backend, portraitName, { ...MAN_FIELDS, cityId, ...fields })
    );
  }
  return { account, peers, ...createDiscoveryFixtures(backend) };
}

async function filterByOwnCity(page, t = getTranslator(VARIANTS.default)) {
  await pressButton(page, t('discover.filters.title'));
  await page.getByRole('switch', { name: t('discover.filters.myCityOnly') }).click();
  await pressButton(page, t('discover.filters.apply'));
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function captureWhenVisible(page, text, name, options) {
  await waitForText(page, text);
  await captureScreen(page, name, options);
}

for (const variant of MAIN_VARIANTS) {
  test(`main screens, ${variant.name}`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const { account, peers, callWithPeer } = await createScenario(backend);
    for (const peer of peers.slice(1).reverse()) await callWithPeer('sendInterest', peer, account);
    const page = await openApp({ account, variant });

    await filterByOwnCity(page, t);
    await captureWhenVisible(page, 'Rohan', 'discover-list');
    await pressButton(page, t('discover.filters.titleWithCount', { activeCount: 1 }));
    await captureWhenVisible(page, t('discover.filters.distance'), 'discover-filters');
    await pressButton(page, t('discover.filters.apply'));

    await pressButton(page, /^Rohan/);
    await captureWhenVisible(page, t('compatibility.caption'), 'discover-profile');
    await page.getByText(t('profileDetail.sharedTags')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'discover-profile-facts');
    await pressButton(page, t('common.back'));

    await page.getByRole('button', { name: t('myCity.title'), exact: true }).click();
    await captureWhenVisible(page, t('myCity.peopleCaption'), 'discover-my-city');
    await pressButton(page, t('common.back'));

    await pressButton(page, t('common.inbox'));
    await captureWhenVisible(page, t('notifications.type.interestReceived'), 'inbox-unread');
    await pressButton(page, t('common.back'));

    await page.getByRole('tab', { name: t('tabs.interests') }).click();
    await captureWhenVisible(page, t('interests.accept'), 'interests-received');
    await page
      .getByRole('button', { name: t('interests.accept') })
      .first()
      .click();
    await expect(page.getByRole('button', { name: t('match.openChat') }).locator('..')).toHaveCSS(
      'opacity',
      '1'
    );
    await captureWhenVisible(page, t('match.title'), 'interests-match');
  });
}

test('Discover states', async ({ backend, openApp }) => {
  const { account } = await createScenario(backend, { verification: 'none' });
  const page = await openApp({ account });
  await filterByOwnCity(page);
  await captureWhenVisible(page, 'Rohan', 'discover-unverified');

  await pressButton(page, /^Filters/);
  const thumb = page.getByRole('slider', { name: 'Oldest age' });
  await thumb.hover();
  await page.mouse.down();
  await page.mouse.move(20, (await thumb.boundingBox()).y + 22, { steps: 10 });
  await page.mouse.up();
  await expect(thumb).toHaveAttribute('aria-valuenow', '18');
  await captureQueryStates(page, 'discover', {
    operationName: 'discoverProfiles',
    openScreen: () => pressButton(page, 'Show people'),
  });
  await captureWhenVisible(page, 'No one matches these filters yet', 'discover-empty');
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'You’re offline', 'discover-offline');
});

test('Profile Detail states', async ({ backend, openApp }) => {
  const { account, peers, callWithPeer } = await createScenario(backend);
  const [, harpreet, , kasun] = peers;
  await callWithPeer('sendInterest', harpreet, account);
  const page = await openApp({ account });
  await filterByOwnCity(page);

  await captureQueryStates(page, 'discover-profile', {
    operationName: 'getProfile',
    openScreen: () => pressButton(page, /^Rohan/),
  });
  await pressButton(page, 'Send interest');
  await captureWhenVisible(page, 'Waiting for Rohan', 'discover-profile-sent');
  await pressButton(page, 'Open photo 1');
  await captureScreen(page, 'discover-profile-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Harpreet/);
  await captureWhenVisible(page, 'Harpreet would like to talk', 'discover-profile-received');
  await pressButton(page, 'Decline');
  await captureWhenVisible(page, 'Decline Harpreet?', 'interests-decline');
  await pressButton(page, 'Yes, decline');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  await backend.updateMember(kasun, { isPaused: true });
  await pressButton(page, /^Kasun/);
  await captureWhenVisible(page, 'This profile isn’t available', 'discover-profile-unavailable');
});

test('sent interests', async ({ backend, openApp }) => {
  const { account, peers, callWithPeer } = await createScenario(backend);
  for (const peer of peers) await callWithPeer('sendInterest', account, peer);
  await callWithPeer('declineInterest', peers[1], account);
  const { matchId } = await callWithPeer('acceptInterest', peers[2], account);
  await backend.callOperation(account, 'markMatchSeen', { matchId });
  await backend.db.doc(`interests/${account.userId}_${peers[3].userId}`).update({ expiresAt: 0 });
  const page = await openApp({ account });

  await captureQueryStates(page, 'interests', {
    operationName: 'listInterests',
    openScreen: () => page.getByRole('tab', { name: 'Interests' }).click(),
  });
  await captureWhenVisible(page, 'No interests waiting', 'interests-empty');
  await page.getByRole('tab', { name: 'Sent' }).click();
  await captureWhenVisible(page, 'Not this time', 'interests-sent', { withDarkMode: true });
});

test('My city as the home tab', async ({ backend, openApp }) => {
  const { account } = await createScenario(backend, { intent: 'community' });
  await captureWhenVisible(await openApp({ account }), 'Rohan', 'discover-my-city-home');

  const loneAccount = await createPortraitMember(backend, 'woman-01', {
    intent: 'community',
    city: 'Reykjavík',
    cityId: crypto.randomUUID(),
    geoHash: 'ge2ku',
  });
  await captureWhenVisible(
    await openApp({ account: loneAccount }),
    'No one else',
    'discover-my-city-empty'
  );
});

test('My city loading and error', async ({ backend, openApp }) => {
  const { account } = await createScenario(backend);
  const page = await openApp({ account });
  await page.getByRole('tab', { name: 'Discover' }).waitFor();

  await captureQueryStates(page, 'discover-my-city', {
    operationName: 'listCityMembers',
    openScreen: () => backend.updateMember(account, { intent: 'community' }),
  });
});

test('own profile preview', async ({ backend, openApp }) => {
  const t = getTranslator(VARIANTS.default);
  const account = await createPortraitMember(backend, 'woman-01', JAIN_FIELDS);
  const page = await openApp({ account });

  await pressButton(page, 'Profile and settings');
  await pressButton(page, t('settings.privacy.previewProfile'));
  await captureWhenVisible(page, t('profileDetail.notice.self'), 'discover-profile-preview');
});

test('page limit of an unverified member', async ({ backend, openApp }) => {
  const { account, peers, createMembers } = await createScenario(backend, {
    verification: 'none',
    intent: 'community',
  });
  const { cityId, photos } = peers[0].profile;
  await createMembers(20, { ...MAN_FIELDS, firstName: 'Dev', cityId, photos });
  for (let pageCount = 0; pageCount < 49; pageCount += 1) {
    await backend.callOperation(account, 'listCityMembers');
  }
  const page = await openApp({ account });
  await page.getByRole('button', { name: /^Rohan/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: 'Go to verification' })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  await captureScreen(page, 'discover-page-limit');
});
