import { addFestivalHistory, addHikingHistory, addSevaHistory } from '../fixtures/chatHistories.js';

export async function seedChat(backend, { accounts }) {
  const { anjali, parth, amrit, dev, aravind } = accounts;
  await addFestivalHistory(backend, anjali, dev);
  await addSevaHistory(backend, anjali, amrit);
  await backend.matchMembers(anjali, aravind);
  await addHikingHistory(backend, anjali, parth);
  return {
    logins: [
      { description: 'Member in a chat with Anjali', email: parth.email, password: parth.password },
    ],
  };
}
