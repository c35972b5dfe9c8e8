import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useReasonLabel } from '../../hooks/moderation/useReasonLabel';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { AccountActions } from './AccountActions';
import { AccountHistory } from './AccountHistory';
import { AccountRow } from './AccountRow';
import { PhotoGrid } from './PhotoGrid';
import { RemovePhotoSheet } from './RemovePhotoSheet';
import { getAccountTag } from './statusTags';

function AccountFacts({ account }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { userId, address, createdAt, verification, remainingAttemptCount, bio } = account;

  return (
    <ListGroup>
      <AccountRow account={account} caption={address ?? userId} tag={getAccountTag(t, account)} />
      {createdAt && (
        <ListRow title={t('moderation.account.joined')} value={formatDate(createdAt)} />
      )}
      {verification && verification !== 'verified' && (
        <ListRow
          title={t('moderation.account.attemptsLeft')}
          value={String(remainingAttemptCount)}
        />
      )}
      {bio ? <ListRow title={t('moderation.account.bio')} caption={bio} /> : null}
    </ListGroup>
  );
}

export function AccountRecordScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const getReasonLabel = useReasonLabel();
  const accountQuery = useOperationQuery('getAccountRecord', { userId });
  const [removalTarget, setRemovalTarget] = useState(null);

  return (
    <Screen
      header={<ScreenHeader title={t('moderation.account.title')} />}
      onRefresh={accountQuery.refetch}
    >
      <QueryBoundary query={accountQuery}>
        {account => (
          <>
            {account.suspensionReason && (
              <Notice
                tone="error"
                icon="ban"
                title={t('moderation.status.suspended')}
                message={getReasonLabel(account.suspensionReason)}
              />
            )}
            <AccountFacts account={account} />
            <AccountActions account={account} />
            {account.photos.length > 0 && (
              <>
                <SectionTitle title={t('moderation.account.photos')} />
                <PhotoGrid
                  photos={account.photos}
                  name={account.firstName}
                  onRemove={photo => setRemovalTarget({ userId, photoId: photo.id })}
                />
              </>
            )}
            <AccountHistory
              attempts={account.attempts}
              reports={account.reports}
              onOpenReport={reportId => navigation.push('ReportReview', { reportId })}
            />
          </>
        )}
      </QueryBoundary>
      <RemovePhotoSheet target={removalTarget} onClose={() => setRemovalTarget(null)} />
    </Screen>
  );
}
