import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PrivateImage } from '../../components/PrivateImage';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSession } from '../../contexts/SessionContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { getErrorCode } from '../../services/errors';
import { createStyles } from '../../styles/createStyles';

function CaptureTile({ capture, label, retakeLabel, disabled, onRetake }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  // Widths proportional to the aspect ratios give both pictures the same height, uncropped.
  const aspectRatio = capture.width / capture.height;
  return (
    <View style={!isCompact && { flex: aspectRatio }}>
      <PrivateImage uri={capture.uri} label={label} style={[styles.image, { aspectRatio }]} />
      <Button
        label={retakeLabel}
        variant="text"
        size="small"
        disabled={disabled}
        onPress={onRetake}
      />
    </View>
  );
}

function SendFooter({ submission: { error, isPending, progress }, onSend, onRetakeSelfie }) {
  const { t } = useTranslation();
  const isPoseExpired = error && getErrorCode(error) === 'POSE_EXPIRED';
  const sendLabel = error ? t('common.retry') : t('verification.send.send');
  const progressLabel = t('verification.send.progress', { percent: Math.round(progress * 100) });

  return (
    <>
      <ErrorNotice error={error} />
      {isPending && <ProgressBar progress={progress} color="secondary" label={progressLabel} />}
      {isPoseExpired ? (
        <Button label={t('verification.send.retakeSelfie')} onPress={onRetakeSelfie} />
      ) : (
        <Button
          label={isPending ? progressLabel : sendLabel}
          isLoading={isPending}
          onPress={onSend}
        />
      )}
    </>
  );
}

export function SendStep({
  draft,
  submission,
  onBack,
  onEditIdentity,
  onRetakeId,
  onRetakeSelfie,
}) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const { profile } = useSession();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isSending = submission.isPending;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('verification.send.title')}
          onBack={onBack}
          hasBackButton={!isSending}
        />
      }
      footer={
        <SendFooter
          submission={submission}
          onSend={() => submission.mutate(draft)}
          onRetakeSelfie={onRetakeSelfie}
        />
      }
    >
      <View style={[styles.tiles, !isCompact && styles.row]}>
        <CaptureTile
          capture={draft.idImage}
          label={t('verification.id.title')}
          retakeLabel={t('verification.send.retakeId')}
          disabled={isSending}
          onRetake={onRetakeId}
        />
        <CaptureTile
          capture={draft.selfie}
          label={t('verification.selfie.title')}
          retakeLabel={t('verification.send.newSelfie')}
          disabled={isSending}
          onRetake={onRetakeSelfie}
        />
      </View>
      <ListGroup title={t('verification.send.mustMatch')}>
        <ListRow isStrong title={profile.firstName} caption={t('verification.send.firstName')} />
        <ListRow
          isStrong
          title={formatCalendarDate(profile.birthDate)}
          caption={t('verification.send.birthDate')}
        />
        <ListRow
          title={t('verification.rejected.openEditIdentity')}
          disabled={isSending}
          onPress={onEditIdentity}
        />
      </ListGroup>
      <Footnote icon="lock-closed-outline" text={t('verification.pending.deletion')} />
      <Footnote icon="create-outline" text={t('verification.pending.locked')} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  image: { borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
}));
