import { createPortraitMember } from '../../dev/fixtures/media.js';
import { createShahFamily } from '../../dev/fixtures/shahFamily.js';

export function createSeeker(backend) {
  return createPortraitMember(backend, 'woman-01', { tradition: 'jain' });
}

export function createCandidate(backend, portraitName = 'man-04', firstName = 'Rohan') {
  const profile = { firstName, gender: 'man', tradition: 'jain', birthDate: '1995-03-21' };
  return createPortraitMember(backend, portraitName, profile);
}

/** Returns the Shah family with new accounts, and its `candidates`. */
export async function createFamilyScenario(backend) {
  const [seeker, open, approved, declined] = await Promise.all([
    createSeeker(backend),
    createCandidate(backend),
    createCandidate(backend, 'man-02', 'Arjun'),
    createCandidate(backend, 'man-16', 'Dev'),
  ]);
  const candidates = { open, approved, declined };
  return { ...(await createShahFamily(backend, { seeker, candidates })), candidates };
}
