import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SupportRow } from '../../components/SupportRow';
import { BrowseButton } from './BrowseButton';
import { StatusHero } from './StatusHero';
import { StatusLayout } from './StatusLayout';

const FIX_ROUTE_BY_REASON = {
  name_mismatch: 'EditIdentity',
  birth_date_mismatch: 'EditIdentity',
  under_18: 'EditIdentity',
  photos_mismatch: 'ManagePhotos',
  last_photo_removed: 'ManagePhotos',
};

export function RejectedStatus({ rejection: { reason, note }, remainingAttemptCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fixRouteName = FIX_ROUTE_BY_REASON[reason];
  const canRetry = remainingAttemptCount > 0;

  const retryFooter = (
    <>
      <Footnote
        align="center"
        text={t('verification.rejected.attemptsLeft', { count: remainingAttemptCount })}
      />
      <Button
        label={t('verification.rejected.retry')}
        onPress={() => navigation.navigate('VerificationCapture')}
      />
    </>
  );

  return (
    <StatusLayout footer={canRetry ? retryFooter : <BrowseButton />}>
      <StatusHero
        icon="shield-outline"
        tone="accent"
        title={t('verification.rejected.title')}
        message={t(`verification.rejection.${reason}.cause`)}
      />
      {!canRetry && (
        <Notice
          tone="accent"
          title={t('verification.rejected.noAttemptsTitle')}
          message={t('verification.rejected.noAttempts')}
        />
      )}
      <ListGroup>
        {!canRetry && <SupportRow />}
        <ListRow
          icon="bulb-outline"
          iconTone="accent"
          isStrong
          title={t('verification.rejected.howToFix')}
          caption={t(`verification.rejection.${reason}.fix`)}
        />
        {note ? (
          <ListRow
            icon="chatbox-outline"
            isStrong
            title={t('verification.rejected.note')}
            caption={note}
          />
        ) : null}
        {fixRouteName && (
          <ListRow
            icon="create-outline"
            isStrong
            title={t(`verification.rejected.open${fixRouteName}`)}
            onPress={() => navigation.navigate(fixRouteName)}
          />
        )}
      </ListGroup>
      <Footnote icon="lock-closed-outline" text={t('verification.rejected.deletion')} />
    </StatusLayout>
  );
}
