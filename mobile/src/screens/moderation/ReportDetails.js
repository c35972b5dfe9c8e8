import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useReasonLabel } from '../../hooks/moderation/useReasonLabel';
import { useDateFormat } from '../../hooks/useDateFormat';
import { AccountHistory } from './AccountHistory';
import { getAccountName } from './accountName';
import { AccountRow } from './AccountRow';
import { MessageEvidence } from './MessageEvidence';
import { PhotoGrid } from './PhotoGrid';
import { getAccountTag } from './statusTags';

export function ReportDetails({ report, onRemovePhoto }) {
  const { id, reason, note, source, createdAt, reporter, target, profileSnapshot } = report;
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const getReasonLabel = useReasonLabel();
  const navigation = useNavigation();
  const openAccount = ({ userId }) => navigation.push('AccountRecord', { userId });
  const { firstName, bio } = profileSnapshot ?? target;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="flag"
          iconTone="primary"
          isStrong
          title={getReasonLabel(reason)}
          caption={`${t(`moderation.report.source.${source}`)} · ${formatDateTime(createdAt)}`}
        />
        {note ? <ListRow title={note} caption={t('moderation.report.note')} /> : null}
        <AccountRow
          account={target}
          caption={t('moderation.report.target')}
          tag={getAccountTag(t, target)}
          onPress={() => openAccount(target)}
        />
        <AccountRow
          account={reporter}
          caption={t('moderation.report.reporter')}
          onPress={() => openAccount(reporter)}
        />
      </ListGroup>
      {report.messages.length > 0 && <MessageEvidence report={report} />}
      {firstName && (
        <ListGroup
          title={
            profileSnapshot
              ? t('moderation.report.profileWhenReported')
              : t('moderation.report.profile')
          }
        >
          <ListRow isStrong title={firstName} caption={bio} />
        </ListGroup>
      )}
      {target.photos.length > 0 && (
        <>
          <SectionTitle title={t('moderation.account.photos')} />
          <PhotoGrid
            photos={target.photos}
            name={getAccountName(t, target)}
            onRemove={onRemovePhoto}
          />
        </>
      )}
      <AccountHistory
        attempts={[]}
        reports={target.reports.filter(other => other.id !== id)}
        onOpenReport={reportId => navigation.push('ReportReview', { reportId })}
      />
      <Footnote icon="lock-closed-outline" text={t('moderation.report.anonymity')} />
    </>
  );
}
