import { DAY_MS } from '@toran/domain/time';

import {
  backdateInvite,
  backdateProposal,
  castVotes,
  createFamily,
  createOpenProposal,
  proposeCandidate,
} from '../../dev/fixtures/family.js';
import { captureQueryStates } from '../support/captureQueryStates.js';
import { createCandidate, createFamilyScenario, createSeeker } from '../support/familyScenario.js';
import { captureScreen, getTranslator, test, VARIANTS } from '../support/index.js';
import { pressButton, waitForText } from '../support/pageActions.js';

for (const variant of [VARIANTS.default, VARIANTS.largeText, VARIANTS.gujarati, VARIANTS.tamil]) {
  test(`seeker's main family screens (${variant.name})`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const { seeker, voters, proposalIds } = await createFamilyScenario(backend);
    const page = await openApp({ account: seeker, variant });
    const options = { withDarkMode: true };

    await page.getByRole('tab', { name: t('tabs.family') }).click();
    await page.getByRole('button', { name: /Arjun/ }).last().waitFor();
    await waitForText(page, t('family.tally.waitingForName', { name: 'Nirav' }));
    await captureScreen(page, 'family-tab', options);

    await page.getByRole('button', { name: t('family.group.invite'), exact: true }).click();
    await waitForText(page, t('family.invite.share'));
    await captureScreen(page, 'family-invite', options);
    await pressButton(page, t('common.back'));

    await pressButton(page, /Rohan/);
    await waitForText(page, t('family.proposal.votes'));
    await captureScreen(page, 'family-proposal-open', options);

    await castVotes(backend, { voters: [voters[2]], proposalId: proposalIds.open }, [
      { value: 'decline', comment: 'Find out if he plans to move first.' },
    ]);
    await waitForText(page, t('interests.send.interest'));
    await captureScreen(page, 'family-proposal-approved', options);
  });
}

test('group management', async ({ backend, openApp }) => {
  const { seeker } = await createFamilyScenario(backend);
  const page = await openApp({ account: seeker });
  await page.getByRole('tab', { name: 'Family' }).click();

  await pressButton(page, 'Open Shah family');
  await page.getByRole('button', { name: 'Remove Kirit' }).waitFor();
  await captureScreen(page, 'family-group');
  await pressButton(page, 'Remove Kirit');
  await captureScreen(page, 'family-remove-member');
  await pressButton(page, 'Cancel');

  await pressButton(page, /Declined 1–/);
  await waitForText(page, 'Send interest');
  await captureScreen(page, 'family-proposal-declined');
  await pressButton(page, 'Back');

  await pressButton(page, /Rohan/);
  await pressButton(page, 'Send a reminder');
  await waitForText(page, /another reminder after 24 hours/);
  await captureScreen(page, 'family-proposal-reminded');
  await pressButton(page, 'Back');

  await pressButton(page, 'Rename group');
  await page.getByLabel('Group name').fill('The Shahs');
  await captureScreen(page, 'family-rename-group');
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'The Shahs' }).waitFor();

  await pressButton(page, 'Delete group');
  await captureScreen(page, 'family-delete-group');
});

test('first use and the states of an invite', async ({ backend, openApp }) => {
  const page = await openApp({ account: await createSeeker(backend) });
  await page.getByRole('tab', { name: 'Family' }).click();
  await waitForText(page, 'Ask the people who know you best');
  await captureScreen(page, 'family-first-use', { withDarkMode: true });

  await pressButton(page, 'Create a family group');
  await page.getByLabel('Group name').fill('Shah family');
  await captureScreen(page, 'family-create-group');
  await pressButton(page, 'Create group');

  await waitForText(page, 'Share invite');
  await pressButton(page, 'More');
  await captureScreen(page, 'family-invite-menu');
  await pressButton(page, /Cancel this invite/);
  await waitForText(page, /no active invite/);
  await captureScreen(page, 'family-invite-revoked');

  await pressButton(page, 'Back');
  await waitForText(page, /catches your eye/);
  await captureScreen(page, 'family-tab-empty');
});

test('proposing without a group', async ({ backend, openApp }) => {
  const [seeker, candidate] = await Promise.all([createSeeker(backend), createCandidate(backend)]);
  await backend.callOperation(candidate, 'sendInterest', { userId: seeker.userId });
  const page = await openApp({ account: seeker });
  await page.getByRole('tab', { name: /Interests/ }).click();

  await pressButton(page, /Ask family/);
  await page.getByLabel('Your note').fill('He volunteers at the derasar too.');
  await captureScreen(page, 'family-propose', { withDarkMode: true });

  await pressButton(page, 'Ask my family');
  await waitForText(page, 'Waiting for a relative to join');
  await captureScreen(page, 'family-proposal-no-voters');

  await pressButton(page, 'Withdraw proposal');
  await captureScreen(page, 'family-withdraw');
  await pressButton(page, 'Withdraw proposal');
  await waitForText(page, 'You withdrew this proposal');
  await captureScreen(page, 'family-proposal-withdrawn');
});

test('unusual outcomes, an expired invite and a vote due elsewhere', async ({
  backend,
  openApp,
}) => {
  const seeker = await createSeeker(backend);
  const family = await createFamily(backend, { seeker, voterCount: 2 });
  const propose = async (portraitName, firstName) =>
    proposeCandidate(backend, family, {
      candidate: await createCandidate(backend, portraitName, firstName),
    });
  await castVotes(backend, await propose('man-02', 'Arjun'), ['approve', 'decline']);
  await backdateProposal(backend, (await propose('man-16', 'Dev')).proposalId, 8 * DAY_MS);
  await backend.updateMember((await propose('man-04', 'Rohan')).candidate, { isPaused: true });
  await backdateInvite(backend, family.code, 8 * DAY_MS);
  const { code } = await createOpenProposal(backend, { voterCount: 1, name: 'Mehta cousins' });
  await backend.callOperation(seeker, 'joinFamilyGroup', { code, relation: 'other' });

  const page = await openApp({ account: seeker });
  await page.getByRole('tab', { name: /Family/ }).click();
  await waitForText(page, 'Split 1–');
  await captureScreen(page, 'family-tab-mixed');

  for (const [buttonName, expectedText, screenName] of [
    [/Split 1–/, 'Your family is split', 'family-proposal-split'],
    [/No votes/, 'No votes came in', 'family-proposal-no-votes'],
    [/No longer available/, 'Withdraw proposal', 'family-proposal-unavailable'],
    [/^Invite$/, 'Your last code expired', 'family-invite-expired'],
  ]) {
    await pressButton(page, buttonName);
    await waitForText(page, expectedText);
    await captureScreen(page, screenName);
    await pressButton(page, 'Back');
  }
});

test('loading, failure and a deleted group', async ({ backend, openApp }) => {
  const { seeker, groupId } = await createFamily(backend, { seeker: await createSeeker(backend) });
  const page = await openApp({ account: seeker });
  await page.getByRole('tab', { name: 'Family' }).click();
  await captureQueryStates(page, 'family', {
    operationName: 'getFamilyInvite',
    openScreen: () => pressButton(page, /^Invite$/),
  });

  await backend.callOperation(seeker, 'deleteFamilyGroup', { groupId });
  await waitForText(page, 'This group isn’t available');
  await captureScreen(page, 'family-group-deleted');
});
