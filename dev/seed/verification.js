import { createModerationScenario } from '../fixtures/moderationScenario.js';

export async function seedVerification(backend, { accounts }) {
  const scenarioAccounts = await createModerationScenario(backend, {
    moderator: accounts.moderator,
    createEmail: name => `${name}@toran.test`,
  });
  const { email, password } = scenarioAccounts.meera;
  return {
    accounts: scenarioAccounts,
    logins: [{ description: 'Member awaiting ID review', email, password }],
  };
}
