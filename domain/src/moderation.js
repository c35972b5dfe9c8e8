import { REPORT_REASONS } from './reports.js';
import { createTextSchema } from './schemas.js';

export const SUSPENSION_REASONS = REPORT_REASONS;
export const REINSTATEMENT_REASONS = ['appeal_upheld', 'moderator_error', 'time_served'];
export const REVOCATION_REASONS = ['identity_in_doubt', 'verified_in_error'];
export const PHOTO_REMOVAL_REASONS = ['different_person', 'inappropriate_photo', 'contact_details'];

export const MAX_MODERATOR_NOTE_LENGTH = 300;
export const moderatorNoteSchema = createTextSchema(MAX_MODERATOR_NOTE_LENGTH);
