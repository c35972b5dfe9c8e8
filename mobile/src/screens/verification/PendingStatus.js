import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useVerificationStatus } from '../../hooks/verification/useVerificationStatus';
import { BrowseButton } from './BrowseButton';
import { StatusHero } from './StatusHero';
import { StatusLayout } from './StatusLayout';
import { Timeline } from './Timeline';

function describePosition(t, aheadCount) {
  return aheadCount === 0
    ? t('verification.pending.next')
    : t('verification.pending.ahead', { count: aheadCount });
}

/** Complete without the queue position, which is absent while loading and offline. */
export function PendingStatus() {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const position = useVerificationStatus().data?.queuePosition;

  const steps = [
    {
      state: 'done',
      title: t('verification.pending.sent'),
      caption: position && formatDateTime(position.submittedAt),
    },
    {
      state: 'current',
      title: t('verification.pending.waiting'),
      caption: position && describePosition(t, position.aheadCount),
    },
    {
      state: 'upcoming',
      title: t('verification.pending.badge'),
      caption: t('verification.pending.badgeCaption'),
    },
  ];

  return (
    <StatusLayout footer={<BrowseButton />}>
      <StatusHero
        icon="shield-half"
        title={t('verification.pending.title')}
        message={t('verification.pending.message')}
      />
      <Timeline steps={steps} />
      <Footnote icon="lock-closed-outline" text={t('verification.pending.deletion')} />
      <Footnote icon="create-outline" text={t('verification.pending.locked')} />
    </StatusLayout>
  );
}
