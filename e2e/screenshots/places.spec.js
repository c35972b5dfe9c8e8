import { deleteQueryResults } from '@toran/functions/core/batches';

import { createPortraitMember } from '../../dev/fixtures/media.js';
import {
  GURDWARA,
  MANDIR,
  SUGGESTION,
  VIHARA,
  checkIn,
  getPositionNorthOf,
} from '../../dev/fixtures/places.js';
import { captureQueryStates } from '../support/captureQueryStates.js';
import { MAIN_VARIANTS, captureScreen, expect, getTranslator, test } from '../support/index.js';

const NEAR_MANDIR = getPositionNorthOf(MANDIR, -1000);
const VISITORS = {
  Priya: 'woman-02',
  Kavya: 'woman-03',
  Arjun: 'man-01',
  Harpreet: 'man-02',
  Deepa: 'woman-05',
  Mehul: 'man-03',
};

function createViewer(backend, overrides) {
  return createPortraitMember(backend, 'woman-01', overrides);
}

async function openPlaces(openApp, { position, t = getTranslator(), ...options }) {
  const query = position && { position: `${position.lat},${position.lng}` };
  const page = await openApp({ query, ...options });
  await page.getByRole('tab', { name: t('tabs.places') }).click();
  return page;
}

function getPlaceRow(page, place) {
  return page.getByRole('button', { name: new RegExp(`^${place.name}`) }).first();
}

async function searchCity(page, query, resultName) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: resultName }).first().click();
}

test.beforeAll(async ({ backend }) => {
  await deleteQueryResults(
    backend.db
      .collection('checkIns')
      .where('placeId', 'in', [MANDIR.id, GURDWARA.id])
      .where('visible', '==', true)
  );
  for (const [firstName, portraitName] of Object.entries(VISITORS)) {
    const account = await createPortraitMember(backend, portraitName, {
      firstName,
      showInPlaces: true,
    });
    await checkIn(backend, account, { place: MANDIR });
    await checkIn(backend, account, { place: GURDWARA });
  }
});

for (const variant of MAIN_VARIANTS) {
  test(`map and place detail, ${variant.name}`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const account = await createViewer(backend);
    await checkIn(backend, account, { isSacredConnectOn: true });
    const page = await openPlaces(openApp, { account, variant, t, position: NEAR_MANDIR });
    await expect(getPlaceRow(page, MANDIR)).toContainText(t('places.checkedIn'));
    await expect(page.getByText('Leicester', { exact: true }).last()).toBeAttached();
    await captureScreen(page, 'places-map');

    await page.getByRole('searchbox').fill('sanatan');
    await getPlaceRow(page, MANDIR).click();
    await expect(page.getByRole('button', { name: 'Harpreet' })).toBeVisible();
    await captureScreen(page, 'places-detail-checked-in');
  });
}

test('search and map coverage', async ({ backend, openApp }) => {
  const page = await openPlaces(openApp, {
    account: await createViewer(backend),
    position: NEAR_MANDIR,
  });
  await page.getByRole('searchbox').fill('gurudwara');
  await expect(getPlaceRow(page, GURDWARA)).toBeVisible();
  await captureScreen(page, 'places-search');

  await page.getByRole('searchbox').fill('new york');
  await expect(page.getByText('No places match in this area')).toBeVisible();
  await captureScreen(page, 'places-search-city');

  await searchCity(page, 'new york', /^New York City/);
  await expect(getPlaceRow(page, { name: 'Mahayana Buddhist Temple' })).toBeVisible();
  await captureScreen(page, 'places-map-new-york', { withDarkMode: true });

  await searchCity(page, 'reykjavik', /^Reykjavík/);
  await expect(page.getByText('No places listed here yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  await captureScreen(page, 'places-map-uncovered');
});

test('dragging the map moves it, and a cluster opens', async ({ backend, openApp }) => {
  const page = await openPlaces(openApp, {
    account: await createViewer(backend),
    position: NEAR_MANDIR,
  });
  const ownPosition = page.getByRole('img', { name: 'Your location' });
  await expect(getPlaceRow(page, MANDIR)).toBeVisible();
  const { x: initialX } = await ownPosition.boundingBox();

  await page.mouse.move(40, 200);
  await page.mouse.down();
  await page.mouse.move(140, 200, { steps: 20 });
  await page.mouse.up();
  await expect
    .poll(async () => (await ownPosition.boundingBox())?.x - initialX)
    .toBeGreaterThan(70);

  await page.getByRole('button', { name: 'Show my location' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreen(page, 'places-map-zoomed');
  await page
    .getByRole('button', { name: /^Map pin: \d places/ })
    .first()
    .dispatchEvent('click');
  await expect(page.getByRole('dialog', { name: 'Places here' })).toBeVisible();
  await captureScreen(page, 'places-cluster');
});

test('pinching the map zooms it out', async ({ backend, openApp }) => {
  const page = await openPlaces(openApp, {
    account: await createViewer(backend),
    position: NEAR_MANDIR,
  });
  await expect(getPlaceRow(page, MANDIR)).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: 160 + offset, y: 150 })),
    });

  await dispatchTouch('touchStart', [-140, 140]);
  for (let offset = 135; offset >= 15; offset -= 5) {
    await dispatchTouch('touchMove', [-offset, offset]);
  }
  await dispatchTouch('touchEnd', []);

  await expect(page.getByText('Nottingham', { exact: true })).toBeVisible();
  await captureScreen(page, 'places-map-region');
});

test('location states', async ({ backend, openApp }) => {
  const account = await createViewer(backend);
  const page = await openPlaces(openApp, { account, query: { location: 'undetermined' } });
  await expect(page.getByText('See what’s near you')).toBeVisible();
  await captureScreen(page, 'places-location-explanation');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off for Toran')).toBeVisible();
  await captureScreen(page, 'places-location-denied');

  await page.getByRole('searchbox').fill('vihara');
  await getPlaceRow(page, VIHARA).click();
  await expect(page.getByRole('button', { name: 'Check in', exact: true })).toBeDisabled();
  await captureScreen(page, 'places-detail-location-denied');

  for (const [location, message] of [
    ['services-off', /location is switched off/],
    ['approximate', /approximate location/],
    ['no-signal', /took too long/],
  ]) {
    const statePage = await openPlaces(openApp, { account, query: { location } });
    await expect(statePage.getByText(message)).toBeVisible();
    await captureScreen(statePage, `places-location-${location}`);
  }
});

test('refused check-ins', async ({ backend, openApp }) => {
  const page = await openPlaces(openApp, {
    account: await createViewer(backend),
    position: NEAR_MANDIR,
  });
  await page.getByRole('searchbox').fill('sanatan');
  await getPlaceRow(page, MANDIR).click();
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByText(/You need to be at the place/)).toBeVisible();
  await captureScreen(page, 'places-detail-too-far');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByText(/You need to be at the place/)).toBeHidden();
  await captureScreen(page, 'places-detail-offline');
});

test('a failed visitor list and a fix with poor accuracy', async ({ backend, openApp }) => {
  const query = { position: `${MANDIR.lat},${MANDIR.lng},800` };
  const page = await openPlaces(openApp, { account: await createViewer(backend), query });
  await captureQueryStates(page, 'places-visitors', {
    operationName: 'listPlaceVisitors',
    openScreen: () => getPlaceRow(page, MANDIR).click(),
  });
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByText(/isn’t accurate enough/)).toBeVisible();
  await captureScreen(page, 'places-detail-poor-accuracy');
});

test('check in, Sacred Connect switch and removal', async ({ backend, openApp }) => {
  const page = await openPlaces(openApp, {
    account: await createViewer(backend),
    position: MANDIR,
  });
  await getPlaceRow(page, MANDIR).click();
  await expect(page.getByRole('button', { name: 'Harpreet' })).toBeVisible();
  await captureScreen(page, 'places-detail');

  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await page.getByRole('radio', { name: /Show me as a visitor/ }).click();
  await captureScreen(page, 'places-check-in-choice', { withDarkMode: true });

  await page.getByRole('button', { name: 'Confirm check-in' }).click();
  await page.getByRole('switch', { name: /Sacred Connect/ }).click();
  await expect(page.getByText(/may guess which card is yours/)).toBeVisible();
  await captureScreen(page, 'places-sacred-warning');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Remove check-in' }).click();
  await captureScreen(page, 'places-remove-check-in');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('Check-in removed')).toBeVisible();
});

test('my check-ins', async ({ backend, openApp }) => {
  const account = await createViewer(backend);
  const page = await openApp({ account });
  await page.getByRole('button', { name: 'Profile and settings' }).click();
  await page.getByRole('button', { name: /My check-ins/ }).click();
  await expect(page.getByText('No check-ins yet')).toBeVisible();
  await captureScreen(page, 'places-my-check-ins-empty');

  await checkIn(backend, account, { place: GURDWARA });
  await checkIn(backend, account, { isSacredConnectOn: true });
  await expect(getPlaceRow(page, MANDIR)).toBeVisible();
  await captureScreen(page, 'places-my-check-ins', { withDarkMode: true });
});

test('suggest a place and review it', async ({ backend, openApp }) => {
  await deleteQueryResults(backend.db.collection('placeSuggestions'));
  const page = await openPlaces(openApp, {
    account: await createViewer(backend),
    position: NEAR_MANDIR,
  });
  await page.getByRole('searchbox').fill(SUGGESTION.name);
  await page.getByRole('button', { name: 'Suggest a place' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await captureScreen(page, 'places-suggest-errors');

  await page.getByLabel('Name of the place').fill(SUGGESTION.name);
  await page.getByRole('radio', { name: 'Cultural centre', exact: true }).click();
  await page.getByLabel('Address').fill(SUGGESTION.address);
  await page.getByRole('button', { name: 'I’m there now' }).click();
  await expect(page.getByLabel('Pin', { exact: true })).toHaveValue(/^52\.63/);
  await captureScreen(page, 'places-suggest', { withDarkMode: true });

  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByText('Thank you')).toBeVisible();
  await captureScreen(page, 'places-suggest-sent');

  const moderatorPage = await openApp({ account: await backend.createModerator() });
  await moderatorPage.getByRole('button', { name: /Suggested places/ }).click();
  await expect(moderatorPage.getByText(SUGGESTION.name)).toBeVisible();
  await captureScreen(moderatorPage, 'places-review');

  await moderatorPage.getByRole('button', { name: 'Reject' }).click();
  await captureScreen(moderatorPage, 'places-review-confirm');
  await moderatorPage.getByRole('button', { name: 'Reject suggestion' }).click();
  await expect(moderatorPage.getByText('No suggestions waiting')).toBeVisible();
  await captureScreen(moderatorPage, 'places-review-empty');
});
