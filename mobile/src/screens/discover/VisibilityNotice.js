import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useSession } from '../../contexts/SessionContext';

function getNoticeName({ verification, isPaused }, error) {
  if (verification === 'verified') return isPaused ? 'paused' : null;
  return error?.code === 'BROWSE_LIMIT_REACHED' ? 'limitReached' : verification;
}

/** Tells a member why others cannot see them. `error` is that of the list that they browse. */
export function VisibilityNotice({ error, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const noticeName = getNoticeName(useSession().profile, error);
  if (!noticeName) return null;

  const isPaused = noticeName === 'paused';
  return (
    <Notice
      tone={isPaused ? 'accent' : 'secondary'}
      icon={isPaused ? 'pause' : 'shield-checkmark-outline'}
      message={t(`discover.notice.${noticeName}.message`)}
      actionLabel={t(`discover.notice.${noticeName}.action`)}
      onAction={() => navigation.navigate(isPaused ? 'Settings' : 'Verification')}
      style={style}
    />
  );
}
