import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useReasonLabel } from '../../hooks/moderation/useReasonLabel';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getAccountName } from './accountName';

const APPEARANCE_BY_ACTION = {
  imagesViewed: { icon: 'eye-outline', iconTone: 'neutral' },
  reportViewed: { icon: 'eye-outline', iconTone: 'neutral' },
  reviewRecused: { icon: 'people-outline', iconTone: 'neutral' },
  verificationApproved: { icon: 'shield-checkmark', iconTone: 'secondary' },
  verificationRejected: { icon: 'shield-outline', iconTone: 'accent' },
  verificationRevoked: { icon: 'shield-outline', iconTone: 'error' },
  attemptGranted: { icon: 'add-circle-outline', iconTone: 'secondary' },
  photoApproved: { icon: 'image-outline', iconTone: 'secondary' },
  photoRemoved: { icon: 'trash-outline', iconTone: 'error' },
  reportDismissed: { icon: 'flag-outline', iconTone: 'neutral' },
  reportActioned: { icon: 'flag', iconTone: 'primary' },
  accountSuspended: { icon: 'ban', iconTone: 'error' },
  accountReinstated: { icon: 'refresh', iconTone: 'secondary' },
  addressAllowed: { icon: 'mail-open-outline', iconTone: 'secondary' },
  moderatorGranted: { icon: 'key-outline', iconTone: 'accent' },
  moderatorRevoked: { icon: 'key-outline', iconTone: 'error' },
  placeApproved: { icon: 'location-outline', iconTone: 'secondary' },
  placeRejected: { icon: 'location-outline', iconTone: 'accent' },
};

export function AuditRow({ entry: { action, actor, target, reason, note, createdAt } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const getReasonLabel = useReasonLabel();
  const navigation = useNavigation();

  const subject = [target && getAccountName(t, target), reason && getReasonLabel(reason)]
    .filter(Boolean)
    .join(' · ');
  const actorName = actor ? getAccountName(t, actor) : t('moderation.audit.operator');
  const captionLines = [subject, note, `${formatDateTime(createdAt)} · ${actorName}`];

  return (
    <ListRow
      {...APPEARANCE_BY_ACTION[action]}
      isStrong
      title={t(`moderation.audit.action.${action}`)}
      caption={captionLines.filter(Boolean).join('\n')}
      onPress={
        target &&
        (() => navigation.navigate('AccountRecord', { userId: target.userId }, { pop: true }))
      }
    />
  );
}
