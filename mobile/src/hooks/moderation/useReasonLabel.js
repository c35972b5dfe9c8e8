import { REPORT_REASONS } from '@toran/domain/reports';
import { useTranslation } from 'react-i18next';

/** Returns `getReasonLabel(code)` for the reason of a report or of any moderator action. */
export function useReasonLabel() {
  const { t } = useTranslation();
  return code =>
    t(REPORT_REASONS.includes(code) ? `reportReason.${code}` : `moderation.reason.${code}`);
}
