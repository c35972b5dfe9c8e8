import {
  GURDWARA,
  MANDIR,
  SUGGESTION,
  VIHARA,
  checkIn,
  getBundledPlace,
} from '../fixtures/places.js';

const VISITOR_KEYS_BY_PLACE_ID = {
  [MANDIR.id]: ['priya', 'kavya', 'deepa', 'sanjay', 'vikram'],
  [GURDWARA.id]: ['simran', 'gurdeep', 'deepa'],
  [VIHARA.id]: ['kavya'],
  'iskcon-leicester': ['anjali', 'priya', 'deepa'],
  'baps-shri-swaminarayan-mandir-london': ['dev', 'parth'],
  'gurdwara-sri-guru-singh-sabha-southall-london': ['amrit'],
};

export async function seedPlaces(backend, { accounts }) {
  for (const [placeId, accountKeys] of Object.entries(VISITOR_KEYS_BY_PLACE_ID)) {
    for (const accountKey of accountKeys) {
      await checkIn(backend, accounts[accountKey], {
        place: getBundledPlace(placeId),
        shouldShowInPlaces: true,
      });
    }
  }
  await backend.callOperation(accounts.priya, 'suggestPlace', SUGGESTION);
}
