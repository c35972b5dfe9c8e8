import { refuseUserAddresses } from '@toran/functions/auth/refusedAddresses';

import {
  clearModerationQueues,
  createModerationScenario,
} from '../../dev/fixtures/moderationScenario.js';
import { rejectRequest } from '../../dev/fixtures/verification.js';
import { captureQueryStates } from '../support/captureQueryStates.js';
import { captureScreen, expect, getTranslator, test, VARIANTS } from '../support/index.js';
import { pressButton, waitForText } from '../support/pageActions.js';

const DARK = { withDarkMode: true };

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function createScenario(backend) {
  await clearModerationQueues(backend);
  const suffix = String(Date.now()).slice(-5);
  const createEmail = name => `${name}${suffix}@toran.test`;
  const moderator = await backend.createModerator({ email: createEmail('asha') });
  return { moderator, ...(await createModerationScenario(backend, { moderator, createEmail })) };
}

async function searchMembers(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

test('identity review', async ({ backend, openApp }) => {
  const { moderator, dilini } = await createScenario(backend);
  await backend.callOperation(await backend.createModerator(), 'claimVerification', {
    requestId: dilini.requestId,
  });
  const page = await openApp({
    account: moderator,
    beforeLoad: blankPage => blankPage.clock.install(),
  });
  await waitForText(page, 'In review');
  await captureScreen(page, 'moderation-identity', DARK);

  const claimRoute = new Promise(resolve => {
    page.route('**/api', resolve, { times: 1 });
  });
  await pressButton(page, /Dilini/);
  await captureScreen(page, 'moderation-review-loading');
  await (await claimRoute).continue();
  await waitForText(page, 'A colleague is reviewing this request.');
  await captureScreen(page, 'moderation-review-taken');

  await pressButton(page, 'Review next');
  await expect(page.getByRole('button', { name: 'Enlarge: Selfie' })).toBeEnabled();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await captureScreen(page, 'moderation-review', DARK);

  await pressButton(page, 'Enlarge: National ID');
  await captureScreen(page, 'moderation-review-zoom');
  await pressButton(page, 'Close');

  await pressButton(page, 'I know this person');
  await captureScreen(page, 'moderation-review-recuse');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Verify');
  await waitForText(page, 'First name is Manpreet');
  await pressButton(page, 'Reject…');
  await page.getByRole('radio', { name: 'Under 18' }).click();
  await captureScreen(page, 'moderation-review-reject');
  await pressButton(page, 'Close');

  await page.clock.fastForward('10:00');
  await waitForText(page, 'Your 10 minutes are up');
  await captureScreen(page, 'moderation-review-expired');

  await clearModerationQueues(backend);
  await pressButton(page, 'Open it again');
  await pressButton(page, 'Review next');
  await waitForText(page, 'All done');
  await captureScreen(page, 'moderation-review-done');
});

test('photos, reports, members and audit log', async ({ backend, openApp }) => {
  const { moderator, varun, karthik } = await createScenario(backend);
  const page = await openApp({ account: moderator });

  await captureQueryStates(page, 'moderation-photos', {
    operationName: 'listPhotoQueue',
    openScreen: () => pressButton(page, /New photos/),
  });
  await waitForText(page, 'Already approved');
  await captureScreen(page, 'moderation-photos');
  await pressButton(page, 'Remove…');
  await captureScreen(page, 'moderation-photos-remove');
  await pressButton(page, 'Close');
  await pressButton(page, 'Approve');
  await waitForText(page, 'No photos to check');
  await captureScreen(page, 'moderation-photos-empty');
  await pressButton(page, 'Back');

  await openTab(page, 'Reports');
  await waitForText(page, /Asking for money/);
  await captureScreen(page, 'moderation-reports');
  await captureQueryStates(page, 'moderation-report', {
    operationName: 'getReport',
    openScreen: () => pressButton(page, /Varun/),
  });
  await waitForText(page, 'Recent messages');
  await captureScreen(page, 'moderation-report', DARK);
  await page.getByText('Never tell anyone').scrollIntoViewIfNeeded();
  await pressButton(page, 'Dismiss…');
  await captureScreen(page, 'moderation-report-dismiss');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Suspend…');
  await page.getByRole('radio', { name: 'Asking for money' }).click();
  await captureScreen(page, 'moderation-report-suspend');
  await pressButton(page, 'Suspend account');
  await page.getByText('Resolved', { exact: true }).click();
  await waitForText(page, 'Actioned');
  await captureScreen(page, 'moderation-reports-resolved');

  await openTab(page, 'Members');
  await captureScreen(page, 'moderation-members');
  await searchMembers(page, varun.email);
  await waitForText(page, varun.email);
  await captureScreen(page, 'moderation-members-results');
  await pressButton(page, /Varun/);
  await waitForText(page, 'Reinstate…');
  await captureScreen(page, 'moderation-account', DARK);
  await pressButton(page, 'Reinstate…');
  await captureScreen(page, 'moderation-account-reinstate');
  await pressButton(page, 'Close');
  await pressButton(page, 'Revoke verification…');
  await captureScreen(page, 'moderation-account-revoke');
  await pressButton(page, 'Close');
  await pressButton(page, 'Moderation history');
  await waitForText(page, 'Acted on a report');
  await captureScreen(page, 'moderation-account-history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  const batch = backend.db.batch();
  refuseUserAddresses(batch, backend.context, {
    authId: 'former-member',
    email: 'former@toran.test',
  });
  await batch.commit();
  await searchMembers(page, 'former@toran.test');
  await waitForText(page, 'This address can’t sign up');
  await captureScreen(page, 'moderation-members-refused');
  await pressButton(page, 'Allow sign-up…');
  await captureScreen(page, 'moderation-members-allow');
  await page.getByRole('dialog').getByRole('button', { name: 'Allow sign-up' }).click();
  await waitForText(page, 'No account found');
  await captureScreen(page, 'moderation-members-none');

  await backend.db.doc(`verificationStates/${karthik.userId}`).update({ attemptCount: 4 });
  await rejectRequest(backend, moderator, karthik.requestId, { reason: 'birth_date_mismatch' });
  await searchMembers(page, karthik.email);
  await pressButton(page, /Karthik/);
  await waitForText(page, 'Grant one more attempt');
  await captureScreen(page, 'moderation-account-no-attempts');
  await pressButton(page, 'Grant one more attempt');
  await expect(page.getByText('Grant one more attempt')).toBeHidden();
  await pressButton(page, 'Back');

  await openTab(page, 'Audit log');
  await waitForText(page, 'Approved a photo');
  await captureScreen(page, 'moderation-audit', DARK);
});

test('empty, failed and offline lists', async ({ backend, openApp }) => {
  await clearModerationQueues(backend);
  const page = await openApp({ account: await backend.createModerator() });
  await waitForText(page, 'No one is waiting');
  await captureScreen(page, 'moderation-identity-empty');

  await openTab(page, 'Audit log');
  await waitForText(page, 'Nothing recorded yet');
  await captureScreen(page, 'moderation-audit-empty');

  await page.route('**/api', route => route.abort());
  await openTab(page, 'Reports');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'moderation-reports-error');
  await page.unroute('**/api');
  await pressButton(page, 'Try again');
  await waitForText(page, 'No open reports');
  await captureScreen(page, 'moderation-reports-empty');

  await page.context().setOffline(true);
  await page.getByText('Resolved', { exact: true }).click();
  await captureScreen(page, 'moderation-reports-offline');
});

test('loading and failed requests', async ({ backend, openApp }) => {
  const { moderator } = await createScenario(backend);
  const page = await openApp({ account: moderator });

  await captureQueryStates(page, 'moderation-review-images', {
    operationName: 'getVerificationImages',
    openScreen: () => pressButton(page, 'Review next'),
  });
  await expect(page.getByRole('button', { name: 'Enlarge: Selfie' })).toBeEnabled();
  await pressButton(page, 'Back');

  await captureQueryStates(page, 'moderation-audit', {
    operationName: 'listAuditEntries',
    openScreen: () => openTab(page, 'Audit log'),
  });
  await captureQueryStates(page, 'moderation-account', {
    operationName: 'getAccountRecord',
    openScreen: () => pressButton(page, /Meera/),
  });
  await waitForText(page, 'Moderation history');
});

test('queue and review in other settings', async ({ backend, openApp }) => {
  const { moderator } = await createScenario(backend);

  for (const variant of [VARIANTS.largeText, VARIANTS.gujarati, VARIANTS.tamil]) {
    const t = getTranslator(variant);
    const page = await openApp({ account: moderator, variant });
    await waitForText(page, t('moderation.identity.reviewNext'));
    await captureScreen(page, 'moderation-identity');

    await openTab(page, t('tabs.reports'));
    await pressButton(page, /Varun/);
    await waitForText(page, 'I feel like I can really trust you.');
    await captureScreen(page, 'moderation-report');
    await pressButton(page, t('common.back'));

    await openTab(page, t('tabs.identity'));
    await pressButton(page, t('moderation.identity.reviewNext'));
    await page.getByRole('checkbox').last().click();
    await captureScreen(page, 'moderation-review');
    await page.close();
  }
});
