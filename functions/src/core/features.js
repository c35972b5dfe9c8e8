import { accountFeature } from '../account/feature.js';
import { authFeature } from '../auth/feature.js';
import { callsFeature } from '../calls/feature.js';
import { chatFeature } from '../chat/feature.js';
import { discoveryFeature } from '../discovery/feature.js';
import { familyFeature } from '../family/feature.js';
import { interestsFeature } from '../interests/feature.js';
import { mediaFeature } from '../media/feature.js';
import { moderationFeature } from '../moderation/feature.js';
import { notificationsFeature } from '../notifications/feature.js';
import { placesFeature } from '../places/feature.js';
import { profilesFeature } from '../profiles/feature.js';
import { sacredConnectFeature } from '../sacredConnect/feature.js';
import { safetyFeature } from '../safety/feature.js';
import { verificationFeature } from '../verification/feature.js';

export const FEATURES = [
  authFeature,
  profilesFeature,
  mediaFeature,
  verificationFeature,
  moderationFeature,
  discoveryFeature,
  interestsFeature,
  familyFeature,
  chatFeature,
  safetyFeature,
  callsFeature,
  placesFeature,
  sacredConnectFeature,
  notificationsFeature,
  accountFeature,
];

function mergeTables(tableName) {
  return Object.assign({}, ...FEATURES.map(feature => feature[tableName]));
}

export const OPERATIONS = mergeTables('operations');
export const JOBS = mergeTables('jobs');
export const TRIGGERS = mergeTables('triggers');
export const PAGES = mergeTables('pages');
