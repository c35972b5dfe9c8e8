/** The kinds of session. Each has its own set of screens. */
export const AUDIENCE = {
  SIGNED_OUT: 'signedOut',
  ONBOARDING: 'onboarding',
  MEMBER: 'member',
  FAMILY: 'family',
  MODERATOR: 'moderator',
  SUSPENDED: 'suspended',
};

export function getAudience({ user, profile }) {
  if (!user) return AUDIENCE.SIGNED_OUT;
  if (user.status === 'suspended') return AUDIENCE.SUSPENDED;
  if (user.role === 'moderator') return AUDIENCE.MODERATOR;
  if (profile) return AUDIENCE.MEMBER;
  return user.role === 'family' ? AUDIENCE.FAMILY : AUDIENCE.ONBOARDING;
}
