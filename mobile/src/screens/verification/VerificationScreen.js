import { QueryBoundary } from '../../components/QueryBoundary';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { useSession } from '../../contexts/SessionContext';
import { useVerificationStatus } from '../../hooks/verification/useVerificationStatus';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { Introduction } from './Introduction';
import { PendingStatus } from './PendingStatus';
import { RejectedStatus } from './RejectedStatus';
import { StatusLayout } from './StatusLayout';
import { VerifiedStatus } from './VerifiedStatus';

function StatusSkeleton() {
  const { radii } = useTheme();
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={128} height={156} radius={radii.photo} />
      <Skeleton width="70%" height={28} />
      <Skeleton width="90%" />
      <Skeleton height={140} radius={radii.card} />
    </SkeletonGroup>
  );
}

function RejectionLoader() {
  const statusQuery = useVerificationStatus();
  if (statusQuery.data?.rejection) return <RejectedStatus {...statusQuery.data} />;

  // Data without a rejection is newer than the live profile, which is about to change.
  return (
    <StatusLayout>
      <QueryBoundary query={statusQuery} skeleton={<StatusSkeleton />}>
        {() => <StatusSkeleton />}
      </QueryBoundary>
    </StatusLayout>
  );
}

const COMPONENT_BY_STATUS = {
  none: Introduction,
  pending: PendingStatus,
  rejected: RejectionLoader,
  verified: VerifiedStatus,
};

export function VerificationScreen() {
  const { profile } = useSession();
  const Status = COMPONENT_BY_STATUS[profile.verification];
  return <Status />;
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { alignItems: 'center', gap: spacing.lg },
}));
