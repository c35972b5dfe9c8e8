import { IDENTITY_FORM_FIELDS } from '@toran/domain/profileForm';

/** `name` is the step's key under `onboarding` in the catalogs. */
export const STEPS = [
  { name: 'basics', fieldNames: [...IDENTITY_FORM_FIELDS, 'seeking', 'location'] },
  { name: 'roots', fieldNames: ['tradition', 'community', 'languages', 'intent'] },
  { name: 'zodiac', fieldNames: ['zodiac'] },
  { name: 'lifestyle', fieldNames: ['diet', 'drinks', 'smokes', 'lifestyleTags'] },
  { name: 'photos', fieldNames: ['bio', 'consent'] },
];
