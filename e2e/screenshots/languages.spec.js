import { createFamilyScenario } from '../support/familyScenario.js';
import { captureScreen, getTranslator, LANGUAGE_VARIANTS, test } from '../support/index.js';
import { pressButton, waitForText } from '../support/pageActions.js';

for (const variant of LANGUAGE_VARIANTS) {
  test(`main screens, ${variant.name}`, async ({ backend, openApp }) => {
    const t = getTranslator(variant);
    const { seeker, voters } = await createFamilyScenario(backend);

    const page = await openApp({ account: seeker, variant });
    await page.getByRole('button', { name: /%/ }).first().waitFor();
    await captureScreen(page, 'discover-list');
    await page.getByRole('tab', { name: t('tabs.family') }).click();
    await waitForText(page, t('family.tally.waitingForName', { name: 'Nirav' }));
    await waitForText(page, /Arjun/);
    await captureScreen(page, 'family-tab');
    await pressButton(page, t('common.profileAndSettings'));
    await waitForText(page, t('settings.editProfile'));
    await captureScreen(page, 'settings');

    const voterPage = await openApp({ account: voters[2], variant });
    await pressButton(voterPage, t('family.list.giveOpinion'));
    await waitForText(voterPage, t('family.vote.heading', { name: 'Anjali' }));
    await captureScreen(voterPage, 'family-vote');
  });
}
