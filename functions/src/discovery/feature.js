import { discoverProfiles } from './discoverProfiles.js';
import { getProfile } from './getProfile.js';
import { listCityMembers } from './listCityMembers.js';

export const discoveryFeature = {
  operations: { discoverProfiles, getProfile, listCityMembers },
};
