import { addHikingHistory } from '../../dev/fixtures/chatHistories.js';
import { createChatMembers, openConversation } from '../support/chatDriver.js';
import { captureScreen, expect, getTranslator, test, VARIANTS } from '../support/index.js';

for (const variant of [VARIANTS.default, VARIANTS.largeText]) {
  test(`safety menu, report and blocked people (${variant.name})`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const { member, peer } = await createChatMembers(backend);
    await addHikingHistory(backend, member, peer);
    const page = await openApp({ account: member, variant });
    const clickButton = name => page.getByRole('button', { name }).last().click();
    const captureState = name => captureScreen(page, `safety-${name}`, { withDarkMode: true });
    await openConversation(page, t);

    await clickButton(/^More options$/);
    await captureState('menu');
    await clickButton(/^Unmatch/);
    await captureState('unmatch');
    await clickButton('Cancel');
    await clickButton(/^More options$/);
    await clickButton(/^Block/);
    await captureState('block');
    await clickButton('Cancel');

    await clickButton(/^More options$/);
    await clickButton(/^Report/);
    await clickButton('Send report');
    await expect(page.getByText('Choose a reason for your report.')).toBeVisible();
    await captureState('report-invalid');
    await page.getByRole('radio', { name: t('reportReason.asking_for_money') }).click();
    await page
      .getByRole('textbox', { name: /Tell us more/ })
      .fill('He asked me to pay a visa fee.');
    await page.getByRole('checkbox', { name: /Block them too/ }).click();
    await captureState('report');
    await clickButton('Send report');
    await expect(page.getByText('Thank you for telling us')).toBeVisible();
    await captureState('report-sent');
    await clickButton('Done');

    await clickButton(/Settings/i);
    await clickButton('Blocked people');
    await expect(page.getByText(/^Blocked on/)).toBeVisible();
    await captureState('blocked-people');
    await clickButton(/Rohan.*Unblock/);
    await captureState('unblock');
    await clickButton(/^Unblock$/);
    await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
    await captureState('blocked-people-empty');
  });
}
