import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import { AccountRow } from './AccountRow';
import { PhotoGrid } from './PhotoGrid';

function PhotoColumn({ caption, ...gridProps }) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <PhotoGrid {...gridProps} />
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

/** Shows a member's first pending photo beside the approved ones. */
export function PhotoReviewCard({ review: { member, photos, queuedAt }, onRemove }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useDateFormat();
  const { showToast, showErrorToast } = useToast();
  const styles = useStyles();
  const approval = useModerationAction('approvePhoto', {
    onSuccess: () => showToast(t('moderation.photos.approved')),
    onError: error => showErrorToast(error),
  });

  const approvedPhotos = photos.filter(photo => photo.status === 'approved');
  const pendingPhotos = photos.filter(photo => photo.status === 'pending');
  const target = { userId: member.userId, photoId: pendingPhotos[0].id };

  return (
    <Card style={styles.card}>
      <AccountRow
        account={member}
        caption={formatTimeAgo(queuedAt)}
        tag={{
          tone: 'accent',
          label: t('moderation.photos.newCount', { count: pendingPhotos.length }),
        }}
      />
      <View style={styles.columns}>
        <PhotoColumn
          caption={t('moderation.photos.newPhoto')}
          name={member.firstName}
          photos={pendingPhotos.slice(0, 1)}
          columnCount={1}
        />
        <PhotoColumn
          caption={t('moderation.photos.alreadyApproved')}
          name={member.firstName}
          photos={approvedPhotos}
          columnCount={Math.min(approvedPhotos.length, 2)}
        />
      </View>
      <ButtonRow>
        <Button
          label={t('moderation.photos.remove')}
          variant="outline"
          onPress={() => onRemove(target)}
        />
        <Button
          label={t('moderation.photos.approve')}
          variant="secondary"
          isLoading={approval.isPending}
          onPress={() => approval.mutate(target)}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.xs },
}));
