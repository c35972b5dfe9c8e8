import { randomUUID } from 'node:crypto';

import { createPortraitMember } from '../../dev/fixtures/media.js';
import { clearModerationQueues } from '../../dev/fixtures/moderationScenario.js';
import { expect, readSignInCode, test } from '../support/index.js';
import { pressButton } from '../support/pageActions.js';
import { createOnboardingDriver } from '../support/onboardingDriver.js';
import { installSpecimenCamera } from '../support/specimenCamera.js';

const ANJALI = { firstName: 'Anjali', birthDate: '1997-03-21', portraitName: 'woman-01' };
// With the community, these equal Anjali's onboarding answers, so Rohan is her best match.
const ROHAN = {
  firstName: 'Rohan',
  gender: 'man',
  seeking: ['woman'],
  tradition: 'jain',
  zodiacSign: 'aries',
  lifestyleTags: ['seva', 'hiking'],
};

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const expectText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();

async function signInWithCode(page, email) {
  await pressButton(page, 'Continue with e-mail');
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
}

async function completeOnboarding(page, { community }) {
  const onboarding = createOnboardingDriver(page);
  await onboarding.fillBasics();
  await onboarding.continueToStep(2);
  await onboarding.fillRoots({ community });
  await onboarding.continueToStep(3);
  await onboarding.fillBirthDetails();
  await onboarding.continueToStep(4);
  await onboarding.fillLifestyle();
  await onboarding.continueToStep(5);
  await onboarding.addPortraits([0, 1]);
  await onboarding.acceptConsents();
  await pressButton(page, 'Create my profile');
}

async function takePhoto(page) {
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  // In a browser, expo-camera reports that it is ready before its first frame.
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA
  );
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
}

async function submitIdAndSelfie(page) {
  // Discover, which mounts first and is then covered, has a button with the same name.
  await expectText(page, 'Two quick photos');
  await pressButton(page, 'Get verified');
  await page.getByRole('radio', { name: 'Passport' }).click();
  await pressButton(page, 'Open camera');
  await takePhoto(page);
  await takePhoto(page);
  await pressButton(page, 'Send for review');
}

async function approveNextRequest(page) {
  await pressButton(page, 'Review next');
  await expectText(page, 'First name is Anjali');
  await expect(page.getByRole('button', { name: 'Enlarge: Selfie' })).toBeEnabled();
  for (const checkbox of await page.getByRole('checkbox').all()) {
    await checkbox.click();
  }
  await pressButton(page, 'Verify');
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

test('a new member joins, is verified, matches and exchanges messages', async ({
  backend,
  openApp,
}) => {
  const runId = randomUUID().slice(0, 8);
  // No member of another test shares this community, so none ties with Rohan.
  const community = `Gujarati ${runId}`;
  await clearModerationQueues(backend);
  const rohan = await createPortraitMember(backend, 'man-04', { ...ROHAN, community });
  const anjaliPage = await openApp({ beforeLoad: page => installSpecimenCamera(page, ANJALI) });

  await test.step('Anjali signs in with a mailed code and creates her profile', async () => {
    await signInWithCode(anjaliPage, `anjali.${runId}@example.test`);
    await completeOnboarding(anjaliPage, { community });
  });

  await test.step('she submits her ID and a selfie', async () => {
    await submitIdAndSelfie(anjaliPage);
    await expectText(anjaliPage, 'We’re checking your ID');
  });

  await test.step('a moderator approves her', async () => {
    await approveNextRequest(await openApp({ account: await backend.createModerator() }));
    await expectText(anjaliPage, 'Your ID and selfie are deleted');
  });

  await test.step('she finds Rohan in Discover and sends interest', async () => {
    await pressButton(anjaliPage, 'Back');
    await anjaliPage
      .getByRole('button', { name: /Rohan.*100% compatible/ })
      .first()
      .click();
    await pressButton(anjaliPage, 'Send interest');
    await expectText(anjaliPage, 'Interest sent to Rohan');
  });

  const rohanPage = await openApp({ account: rohan });

  await test.step('Rohan accepts, and both see the match', async () => {
    await openTab(rohanPage, 'Interests');
    await pressButton(rohanPage, 'Accept');
    await expectText(rohanPage, 'You and Anjali would both like to talk.');
    await expectText(anjaliPage, 'You and Rohan would both like to talk.');
  });

  await test.step('they exchange messages', async () => {
    await pressButton(rohanPage, 'Say hello');
    await sendMessage(rohanPage, 'Jai Jinendra, Anjali!');
    await pressButton(anjaliPage, 'Say hello');
    await expectText(anjaliPage, 'Jai Jinendra, Anjali!');
    await sendMessage(anjaliPage, 'Hello Rohan, how was your walk?');
    await expectText(rohanPage, 'Hello Rohan, how was your walk?');
  });
});
