import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { useReasonLabel } from '../../hooks/moderation/useReasonLabel';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getStatusTag } from './statusTags';
import { TaggedRow } from './TaggedRow';

/** Lists earlier verification `attempts` and `reports`. Renders no heading for an empty list. */
export function AccountHistory({ attempts, reports, onOpenReport }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const getReasonLabel = useReasonLabel();

  return (
    <>
      {attempts.length > 0 && (
        <ListGroup title={t('moderation.history.attempts')}>
          {attempts.map(({ submittedAt, documentType, status, reason, note }) => (
            <TaggedRow
              key={submittedAt}
              title={
                reason ? getReasonLabel(reason) : t(`verification.documentType.${documentType}`)
              }
              caption={[formatDateTime(submittedAt), note].filter(Boolean).join('\n')}
              tag={getStatusTag(t, status)}
            />
          ))}
        </ListGroup>
      )}
      {reports.length > 0 && (
        <ListGroup title={t('moderation.history.reports')}>
          {reports.map(({ id, reason, status, createdAt }) => (
            <TaggedRow
              key={id}
              title={getReasonLabel(reason)}
              caption={formatDateTime(createdAt)}
              tag={getStatusTag(t, status)}
              onPress={onOpenReport && (() => onOpenReport(id))}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
