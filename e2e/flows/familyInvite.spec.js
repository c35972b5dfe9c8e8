import { randomInt } from 'node:crypto';

import { SMS_GATEWAY_DOMAIN } from '../../dev/backend/devConfig.js';
import { createFamily, proposeCandidate } from '../../dev/fixtures/family.js';
import { createPortraitMember } from '../../dev/fixtures/media.js';
import { expect, readSignInCode, test } from '../support/index.js';

test('a new relative votes within 5 screens of the invite link, and the tally updates live', async ({
  backend,
  openApp,
}) => {
  const family = await createFamily(backend, { voterCount: 1 });
  const { seeker, groupId } = family;
  const candidate = await createPortraitMember(backend, 'man-04', { firstName: 'Rohan' });
  await proposeCandidate(backend, family, { candidate });
  const { invite } = await backend.callOperation(seeker, 'getFamilyInvite', { groupId });
  const phoneDigits = `9198${randomInt(10_000_000, 100_000_000)}`;

  const seekerPage = await openApp({ account: seeker });
  await seekerPage.getByRole('tab', { name: 'Family' }).click();
  await expect(seekerPage.getByText('No votes yet')).toBeVisible();
  const page = await openApp();

  await test.step('screen 1: the invite page', async () => {
    await page.goto(invite.url);
    await page.getByRole('link', { name: 'Open Toran' }).click();
  });
  await test.step('screen 2: language and phone number', async () => {
    await expect(page.getByRole('radio', { name: 'ગુજરાતી' })).toBeVisible();
    await page.getByLabel('Mobile number').fill(`+${phoneDigits}`);
    await page.getByRole('button', { name: 'Send code' }).click();
  });
  await test.step('screen 3: the sign-in code', async () => {
    const signInCode = await readSignInCode(`${phoneDigits}@${SMS_GATEWAY_DOMAIN}`);
    await page.getByLabel('6-digit code').fill(signInCode);
  });
  await test.step('screen 4: name, relation and age', async () => {
    await page.getByLabel('Your first name').fill('Kirit');
    await page.getByRole('radio', { name: 'Parent' }).click();
    await page.getByRole('checkbox', { name: /18 or older/ }).click();
    await page.getByRole('button', { name: 'Join the family' }).click();
  });
  await test.step('screen 5: the vote', async () => {
    await expect(page.getByText('Anjali would like your opinion')).toBeVisible();
    await page.getByRole('button', { name: 'Approve' }).click();
  });

  await expect(seekerPage.getByText('1 approves · waiting for Hansa')).toBeVisible();
});
