import { getProposalResult } from '@toran/domain/proposalOutcome';

const TONE_BY_STATUS = { approved: 'secondary', open: 'accent' };

export function getProposalTone({ status }) {
  return TONE_BY_STATUS[status] ?? 'neutral';
}

/** Translates `<keyPrefix>.<result>` with the totals of `proposal`. */
export function formatResult(t, keyPrefix, proposal) {
  const { approveCount, declineCount } = proposal;
  return t(`${keyPrefix}.${getProposalResult(proposal)}`, { approveCount, declineCount });
}

export function formatCardName(t, { firstName, age }) {
  return t('common.nameAndAge', { name: firstName, age });
}

/** Returns "Leicester · Jain · 88%"; `percentKey` selects the wording of the last fact. */
export function formatCardFacts(t, { city, tradition, compatibility }, percentKey) {
  return [city, t(`profile.tradition.${tradition}`), t(percentKey, { percent: compatibility })]
    .filter(Boolean)
    .join(' · ');
}
