import { createPortraitMember } from '../../dev/fixtures/media.js';
import { clearModerationQueues } from '../../dev/fixtures/moderationScenario.js';
import {
  approveRequest,
  createApplicant,
  failAttempts,
  rejectRequest,
  submitRequest,
} from '../../dev/fixtures/verification.js';
import { captureQueryStates } from '../support/captureQueryStates.js';
import { captureScreen, expect, getTranslator, test, VARIANTS } from '../support/index.js';
import { pressButton, waitForText } from '../support/pageActions.js';
import { denyCamera, failCameraMount, installSpecimenCamera } from '../support/specimenCamera.js';

const MEERA = { firstName: 'Meera', birthDate: '1998-03-14' };
const DARK = { withDarkMode: true };

const installCamera = page => installSpecimenCamera(page, { ...MEERA, portraitName: 'woman-04' });

// In a browser, expo-camera reports that it is ready before the first frame arrives.
function waitForVideoFrame(page) {
  return page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA
  );
}

async function takePicture(page) {
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
}

function createMeera(backend) {
  return createPortraitMember(backend, 'woman-04', { ...MEERA, verification: 'none' });
}

async function openIntroduction(page, t = getTranslator()) {
  await pressButton(page, t('common.profileAndSettings'));
  await pressButton(page, t('settings.verification.none'));
  await waitForText(page, t('verification.intro.title'));
}

async function getPendingRequestId(backend, { userId }) {
  const [request] = await backend.listDocuments('verificationRequests', {
    userId,
    status: 'pending',
  });
  return request.id;
}

test('submission and every status', async ({ backend, openApp }) => {
  await clearModerationQueues(backend);
  await createApplicant(backend);
  await createApplicant(backend);
  const member = await createMeera(backend);
  const moderator = await backend.createModerator();
  await backend.callOperation(member, 'issueSelfiePose');
  await backend.db.doc(`verificationStates/${member.userId}`).update('pose.code', 'open_palm');
  const page = await openApp({ account: member, beforeLoad: installCamera });
  await openIntroduction(page);
  await captureScreen(page, 'verification-intro', DARK);

  await pressButton(page, 'Get verified');
  await page.getByRole('radio', { name: 'Passport' }).click();
  await captureScreen(page, 'verification-document');
  await pressButton(page, 'Open camera');
  await waitForVideoFrame(page);
  await captureScreen(page, 'verification-id-camera');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Can you read it clearly?');
  await captureScreen(page, 'verification-id-preview');
  await pressButton(page, 'Use photo');
  await waitForVideoFrame(page);
  await captureScreen(page, 'verification-selfie-camera');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Are your face and the pose clear?');
  await captureScreen(page, 'verification-selfie-preview');
  await pressButton(page, 'Use photo');
  await captureScreen(page, 'verification-send', DARK);

  await backend.db.doc(`verificationStates/${member.userId}`).update('pose.expiresAt', 0);
  await pressButton(page, 'Send for review');
  await waitForText(page, 'Take a new selfie');
  await captureScreen(page, 'verification-send-pose-expired');
  await pressButton(page, 'Take a new selfie');
  await takePicture(page);

  await page.context().setOffline(true);
  await pressButton(page, 'Send for review');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'verification-send-offline');
  await page.context().setOffline(false);
  await expect(page.getByText(/Showing what/)).toBeHidden();

  const submitRoute = new Promise(resolve => {
    page.route('**/processImage', resolve, { times: 1 });
  });
  await pressButton(page, 'Try again');
  await waitForText(page, 'Sending… 100%');
  await captureScreen(page, 'verification-send-progress');
  await (await submitRoute).continue();

  await waitForText(page, '2 requests ahead of yours');
  await captureScreen(page, 'verification-pending', DARK);

  await rejectRequest(backend, moderator, await getPendingRequestId(backend, member), {
    reason: 'name_mismatch',
    note: 'Your ID says Meerabai.',
  });
  await waitForText(page, '3 attempts left');
  await captureScreen(page, 'verification-rejected', DARK);

  await failAttempts(backend, { member, moderator, attemptCount: 3 });
  await waitForText(page, 'No attempts left');
  await captureScreen(page, 'verification-no-attempts');

  await backend.callOperation(moderator, 'grantVerificationAttempt', { userId: member.userId });
  await approveRequest(backend, moderator, await submitRequest(backend, member));
  await waitForText(page, 'Your ID and selfie are deleted');
  await captureScreen(page, 'verification-verified', DARK);

  await pressButton(page, 'ID verified');
  await waitForText(page, 'Name and age match an ID');
  await captureScreen(page, 'verification-badge');
  await pressButton(page, 'Done');
  await expect(page.getByText('Name and age match an ID')).toBeHidden();
});

test('prompts and a denied camera', async ({ backend, openApp }) => {
  await createPortraitMember(backend, 'man-04', { firstName: 'Rohan', gender: 'man' });
  const member = await createMeera(backend);
  const page = await openApp({ account: member, beforeLoad: denyCamera });
  await page.getByRole('button', { name: /%/ }).first().click();
  await pressButton(page, 'Send interest');

  for (const verification of ['pending', 'rejected', 'none']) {
    await backend.updateMember(member, { verification });
    await waitForText(page, getTranslator()(`verification.prompt.${verification}.title`));
    await captureScreen(page, `verification-prompt-${verification}`);
  }

  await page.getByRole('dialog').getByRole('button', { name: 'Get verified' }).click();
  await waitForText(page, 'Two quick photos');
  await pressButton(page, 'Get verified');
  await page.getByRole('radio', { name: 'National ID' }).click();
  await pressButton(page, 'Open camera');
  await waitForText(page, 'Toran needs your camera');
  await captureScreen(page, 'verification-camera-denied');
});

test('a failed camera, pose request and status request', async ({ backend, openApp }) => {
  const member = await createMeera(backend);
  const page = await openApp({ account: member, beforeLoad: installCamera });
  await openIntroduction(page);
  await pressButton(page, 'Get verified');
  await page.getByRole('radio', { name: 'Passport' }).click();
  await pressButton(page, 'Open camera');
  await pressButton(page, 'Take photo');
  await waitForText(page, 'Can you read it clearly?');

  await failCameraMount(page);
  await captureQueryStates(page, 'verification-pose', {
    operationName: 'issueSelfiePose',
    openScreen: () => pressButton(page, 'Use photo'),
  });
  await waitForText(page, 'The camera didn’t start');
  await captureScreen(page, 'verification-camera-failed');

  await failAttempts(backend, {
    member,
    moderator: await backend.createModerator(),
    attemptCount: 1,
  });
  await page.reload();
  await pressButton(page, 'Profile and settings');
  await captureQueryStates(page, 'verification-status', {
    operationName: 'getVerificationStatus',
    openScreen: () => pressButton(page, getTranslator()('settings.verification.rejected')),
  });
  await waitForText(page, '3 attempts left');
});

for (const variant of [VARIANTS.largeText, VARIANTS.gujarati, VARIANTS.tamil]) {
  test(`main screens, ${variant.name}`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const member = await createMeera(backend);
    const page = await openApp({ account: member, variant, beforeLoad: installCamera });
    await openIntroduction(page, t);
    await captureScreen(page, 'verification-intro');

    await pressButton(page, t('verification.start'));
    await page.getByRole('radio').first().click();
    await captureScreen(page, 'verification-document');
    await pressButton(page, t('verification.document.openCamera'));
    await waitForVideoFrame(page);
    await captureScreen(page, 'verification-id-camera');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));

    await submitRequest(backend, member);
    await waitForText(page, t('verification.pending.title'));
    await captureScreen(page, 'verification-pending');

    const requestId = await getPendingRequestId(backend, member);
    const moderator = await backend.createModerator();
    await rejectRequest(backend, moderator, requestId, { reason: 'name_mismatch' });
    await waitForText(page, t('verification.rejected.openEditIdentity'));
    await captureScreen(page, 'verification-rejected');
  });
}
