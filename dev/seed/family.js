import { createShahFamily } from '../fixtures/shahFamily.js';

export async function seedFamily(backend, { accounts }) {
  const { voters } = await createShahFamily(backend, {
    seeker: accounts.anjali,
    candidates: { open: accounts.rohan, approved: accounts.arjun, declined: accounts.dev },
    getRelativeFields: firstName => ({ email: `${firstName.toLowerCase()}@toran.test` }),
  });
  const [hansa, kirit, nirav] = voters;
  const createLogin = (description, { email, password }) => ({ description, email, password });
  return {
    accounts: { hansa, kirit, nirav },
    logins: [
      createLogin('Relative with a vote due', nirav),
      createLogin('Relative who has voted', hansa),
    ],
  };
}
