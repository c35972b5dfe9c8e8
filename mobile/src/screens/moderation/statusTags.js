const TONE_BY_STATUS = {
  verified: 'secondary',
  pending: 'accent',
  suspended: 'error',
  open: 'primary',
  actioned: 'secondary',
};

/** Returns the `Tag` props for the status of an account, a request or a report. */
export function getStatusTag(t, status) {
  return { label: t(`moderation.status.${status}`), tone: TONE_BY_STATUS[status] ?? 'neutral' };
}

export function getAccountTag(t, { status, role, verification }) {
  if (status !== 'active') return getStatusTag(t, status);
  if (role !== 'member') return getStatusTag(t, role);
  return getStatusTag(t, verification ?? 'noProfile');
}
