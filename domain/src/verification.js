import { MINUTE_MS } from './time.js';

export const DOCUMENT_TYPES = ['passport', 'driving_licence', 'national_id', 'residence_permit'];

// Each pose needs at most one hand, and no left or right, which a mirrored preview would swap.
export const SELFIE_POSES = [
  'two_fingers',
  'three_fingers',
  'closed_fist',
  'open_palm',
  'hand_on_chin',
  'hand_on_cheek',
];

/** What a moderator confirms before verifying; the server requires every item. */
export const CHECKLIST_ITEMS = ['firstName', 'birthDate', 'face', 'pose'];

export const REJECTION_REASONS = [
  'id_unreadable',
  'id_not_accepted',
  'name_mismatch',
  'birth_date_mismatch',
  'selfie_unclear',
  'pose_mismatch',
  'face_mismatch',
  'photos_mismatch',
  'under_18',
];

/** One submission and 3 resubmissions. */
export const MAX_ATTEMPT_COUNT = 4;

export const POSE_DURATION_MS = 15 * MINUTE_MS;
export const REVIEW_LEASE_DURATION_MS = 10 * MINUTE_MS;
