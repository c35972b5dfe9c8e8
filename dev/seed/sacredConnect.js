import { checkIn, MANDIR } from '../fixtures/places.js';
import { findCards, respondToCard } from '../fixtures/sacredConnect.js';

/** Gives Anjali three cards. Rohan has already chosen her, so connecting with his card is mutual. */
export async function seedSacredConnect(backend, { accounts }) {
  const { anjali, rohan, arjun, harpreet } = accounts;
  for (const account of [anjali, rohan, arjun, harpreet]) {
    await checkIn(backend, account, { place: MANDIR, isSacredConnectOn: true });
  }
  await findCards(backend, anjali);
  await findCards(backend, rohan);
  await respondToCard(backend, rohan, 'connect');
}
