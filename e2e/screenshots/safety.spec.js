import { addHikingHistory } from '../../dev/fixtures/chatHistories.js';
import { createChatMembers, openConversation } from '../support/chatDriver.js';
import { captureScreen, expect, getTranslator, test, VARIANTS } from '../support/index.js';
import { pressButton } from '../support/pageActions.js';

for (const variant of [VARIANTS.default, VARIANTS.largeText]) {
  test(`safety menu, report and blocked people (${variant.name})`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const { member, peer } = await createChatMembers(backend);
    await addHikingHistory(backend, member, peer);
    const page = await openApp({ account: member, variant });
    const captureState = name => captureScreen(page, `safety-${name}`, { withDarkMode: true });
    await openConversation(page, t);

    await pressButton(page, /^More options$/);
    await captureState('menu');
    await pressButton(page, /^Unmatch/);
    await captureState('unmatch');
    await pressButton(page, 'Cancel');
    await pressButton(page, /^More options$/);
    await pressButton(page, /^Block/);
    await captureState('block');
    await pressButton(page, 'Cancel');

    await pressButton(page, /^More options$/);
    await pressButton(page, /^Report/);
    await pressButton(page, 'Send report');
    await expect(page.getByText('Choose a reason for your report.')).toBeVisible();
    await captureState('report-invalid');
    await page.getByRole('radio', { name: t('reportReason.asking_for_money') }).click();
    await page
      .getByRole('textbox', { name: /Tell us more/ })
      .fill('He asked me to pay a visa fee.');
    await page.getByRole('checkbox', { name: /Block them too/ }).click();
    await captureState('report');
    await pressButton(page, 'Send report');
    await expect(page.getByText('Thank you for telling us')).toBeVisible();
    await captureState('report-sent');
    await pressButton(page, 'Done');

    await pressButton(page, /Settings/i);
    await pressButton(page, 'Blocked people');
    await expect(page.getByText(/^Blocked on/)).toBeVisible();
    await captureState('blocked-people');
    await pressButton(page, /Rohan.*Unblock/);
    await captureState('unblock');
    await pressButton(page, /^Unblock$/);
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    await captureState('blocked-people-empty');
  });
}
