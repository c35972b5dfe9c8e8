import { createDiscoveryFixtures } from '../fixtures/discovery.js';

/** Gives the main login received interests, a pending sent one and a declined one. */
export async function seedInterests(backend, { accounts }) {
  const { anjali, arjun, deepa, gurdeep, nikhil, sanjay, vikram } = accounts;
  const { callWithPeer } = createDiscoveryFixtures(backend);

  for (const sender of [deepa, gurdeep, nikhil, arjun]) {
    await callWithPeer('sendInterest', sender, anjali);
  }
  await callWithPeer('sendInterest', anjali, sanjay);
  await callWithPeer('declineInterest', sanjay, anjali);
  await callWithPeer('sendInterest', anjali, vikram);
}
