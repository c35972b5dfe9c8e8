import { DAY_MS } from '@toran/domain/time';

import { backdateInvite, createFamily } from '../../dev/fixtures/family.js';
import { createFamilyScenario, createSeeker } from '../support/familyScenario.js';
import { captureScreen, getTranslator, test, VARIANTS } from '../support/index.js';
import { pressButton, waitForText } from '../support/pageActions.js';

for (const variant of [VARIANTS.default, VARIANTS.largeText, VARIANTS.gujarati, VARIANTS.tamil]) {
  test(`relative's main screens (${variant.name})`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const { voters } = await createFamilyScenario(backend);
    const page = await openApp({ account: voters[2], variant });

    await waitForText(page, /Rohan/);
    await waitForText(page, /Arjun/);
    await captureScreen(page, 'family-relative-home', { withDarkMode: true });

    await pressButton(page, t('family.list.giveOpinion'));
    await waitForText(page, t('family.vote.heading', { name: 'Anjali' }));
    await captureScreen(page, 'family-vote', { withDarkMode: true });

    await pressButton(page, t('family.vote.presetLabel'));
    await page.getByRole('checkbox', { name: t('family.preset.knowMore') }).click();
    await captureScreen(page, 'family-vote-comment');
  });
}

test('voting offline, changing a vote and leaving', async ({ backend, openApp }) => {
  const { voters } = await createFamilyScenario(backend);
  const page = await openApp({ account: voters[1] });

  await pressButton(page, /Rohan/);
  await waitForText(page, 'Change my vote');
  await captureScreen(page, 'family-voted');

  await pressButton(page, 'Change my vote');
  await pressButton(page, 'Add a comment');
  await page.getByRole('checkbox', { name: 'I’d like to know more' }).click();
  await pressButton(page, 'Done');
  await page.context().setOffline(true);
  await pressButton(page, 'Decline');
  await waitForText(page, 'Connect and try again');
  await captureScreen(page, 'family-vote-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Back');

  await pressButton(page, 'Open Shah family');
  await pressButton(page, 'Leave group');
  await captureScreen(page, 'family-leave-group');
  await pressButton(page, 'Leave group');
  await waitForText(page, 'You’re not in a family group');
  await captureScreen(page, 'family-relative-home-empty');
});

test('joining while signed out', async ({ backend, openApp }) => {
  const [{ seeker, groupId }, expiredFamily] = await Promise.all([
    createFamily(backend),
    createFamily(backend),
  ]);
  await backdateInvite(backend, expiredFamily.code, 8 * DAY_MS);
  const { invite } = await backend.callOperation(seeker, 'getFamilyInvite', { groupId });
  const page = await openApp();

  await pressButton(page, 'I have a family invite');
  await page.getByLabel('Invite code').waitFor();
  await captureScreen(page, 'family-join-code');
  await page.getByLabel('Invite code').fill(expiredFamily.code);
  await pressButton(page, /^Continue$/);
  await waitForText(page, /Invite expired/);
  await captureScreen(page, 'family-join-expired');

  await page.getByLabel('Invite code').fill(invite.url);
  await pressButton(page, /^Continue$/);
  await waitForText(page, 'Anjali has invited you to join Shah family');
  await captureScreen(page, 'family-join-sign-in', { withDarkMode: true });

  const fullFamily = await createFamily(backend, { voterCount: 8 });
  await page.goto(new URL(`/invite/${fullFamily.code}`, page.url()).href);
  await waitForText(page, /This group is full/);
  await captureScreen(page, 'family-join-full');

  await page.goto(invite.url);
  await captureScreen(page, 'family-invite-page');
});

for (const variant of [VARIANTS.gujarati, VARIANTS.tamil]) {
  test(`the invite page's language carries into the app (${variant.name})`, async ({
    backend,
    openApp,
  }) => {
    const { seeker, groupId } = await createFamily(backend);
    const { invite } = await backend.callOperation(seeker, 'getFamilyInvite', { groupId });
    const page = await openApp();

    await page.goto(invite.url);
    await page.locator(`a[lang=${variant.languageCode}]`).click();
    await page.locator(`html[lang=${variant.languageCode}]`).waitFor();
    await captureScreen(page, `family-invite-page.${variant.name}`);

    await page.locator('a.button').first().click();
    await waitForText(page, getTranslator(variant)('family.join.signInMessage'));
    await captureScreen(page, `family-join-sign-in.${variant.name}`);
  });
}

test('joining after sign-in', async ({ backend, openApp }) => {
  const { code } = await createFamily(backend, { seeker: await createSeeker(backend) });
  const page = await openApp({ account: await backend.createAccount() });
  await page.getByRole('heading').first().waitFor();
  const inviteUrl = new URL(`/invite/${code}`, page.url()).href;

  await page.goto(inviteUrl);
  await pressButton(page, 'Join the family');
  await waitForText(page, 'Choose how you’re related.');
  await captureScreen(page, 'family-join-details-invalid');

  await page.getByLabel('Your first name').last().fill('Hansa');
  await page.getByRole('radio', { name: 'Parent' }).click();
  await page.getByRole('checkbox', { name: /18 or older/ }).click();
  await captureScreen(page, 'family-join-details');

  await pressButton(page, 'Join the family');
  await waitForText(page, /Nothing to vote on right now/);
  await captureScreen(page, 'family-group-as-relative');

  await page.goto(inviteUrl);
  await waitForText(page, 'You’ve already joined this group.');
  await captureScreen(page, 'family-join-already-joined');
});
