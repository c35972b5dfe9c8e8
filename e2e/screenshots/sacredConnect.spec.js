import { createPortraitMember } from '../../dev/fixtures/media.js';
import { introduceMembers, respondToCard } from '../../dev/fixtures/sacredConnect.js';
import { captureQueryStates } from '../support/captureQueryStates.js';
import {
  captureScreen,
  expect,
  getTranslator,
  MAIN_VARIANTS,
  test,
  VARIANTS,
} from '../support/index.js';

async function createPair(backend) {
  const account = await createPortraitMember(backend, 'woman-01', { tradition: 'jain' });
  const peer = await createPortraitMember(backend, 'man-04', {
    firstName: 'Rohan',
    gender: 'man',
    tradition: 'jain',
    birthDate: '1995-03-21',
  });
  await introduceMembers(backend, [account, peer]);
  return { account, peer };
}

async function navigateToSacredConnect(page, t = getTranslator()) {
  await page.getByRole('tab', { name: t('tabs.places') }).click();
  await page.getByRole('button', { name: t('sacredConnect.title') }).click();
}

async function openSacredConnect(openApp, { account, variant = VARIANTS.default }) {
  const page = await openApp({ account, variant });
  await navigateToSacredConnect(page, getTranslator(variant));
  return page;
}

async function captureState(page, heading, name) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, name);
}

for (const variant of MAIN_VARIANTS) {
  test(`Sacred Connect card, ${variant.name}`, async ({ backend, openApp }) => {
    const { account } = await createPair(backend);
    const page = await openSacredConnect(openApp, { account, variant });
    await captureState(page, getTranslator(variant)('sacredConnect.card.new.title'), 'sacred-card');
  });
}

test('Sacred Connect from connect to match', async ({ backend, openApp }) => {
  const { account, peer } = await createPair(backend);
  const page = await openSacredConnect(openApp, { account });
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await captureState(page, 'You chose to connect', 'sacred-waiting');

  await introduceMembers(backend, [
    account,
    await createPortraitMember(backend, 'man-02', { tradition: 'sikh' }),
  ]);
  await page.getByRole('button', { name: 'Connect', exact: true }).waitFor();
  await respondToCard(backend, peer, 'connect');
  await page.getByRole('button', { name: /You both chose to connect/ }).click();
  await captureState(page, 'You both chose to connect', 'sacred-mutual');
  await page.getByRole('button', { name: 'Reveal' }).click();
  await captureState(page, 'You’re ready to reveal', 'sacred-reveal-sent');
  await respondToCard(backend, peer, 'reveal');
  await expect(page.getByRole('img', { name: /Rohan/ })).toBeVisible();
  await captureState(page, 'You both revealed', 'sacred-revealed');

  await page.getByRole('button', { name: 'How it works' }).click();
  await captureScreen(page, 'sacred-how-it-works');
});

test('Sacred Connect without cards', async ({ backend, openApp }) => {
  const account = await backend.createMember();
  const page = await openApp({ account });
  await captureQueryStates(page, 'sacred', {
    operationName: 'findSacredCards',
    openScreen: () => navigateToSacredConnect(page),
  });
  await captureState(page, 'Start with a place you visit', 'sacred-no-places');

  await introduceMembers(backend, [account]);
  await page.getByRole('button', { name: 'Find a place' }).click();
  await page.getByRole('button', { name: 'Sacred Connect' }).click();
  await captureState(page, 'No new cards for now', 'sacred-no-people');

  await backend.updateMember(account, { isPaused: true });
  await captureState(page, 'Your profile is paused', 'sacred-paused');
});
