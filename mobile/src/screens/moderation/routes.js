import { useOpenReportCount } from '../../hooks/moderation/useModerationCounts';
import { AUDIENCE } from '../../navigation/audiences';
import { AccountRecordScreen } from './AccountRecordScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { IdentityScreen } from './IdentityScreen';
import { MembersScreen } from './MembersScreen';
import { PhotoQueueScreen } from './PhotoQueueScreen';
import { ReportReviewScreen } from './ReportReviewScreen';
import { ReportsScreen } from './ReportsScreen';
import { ReviewScreen } from './ReviewScreen';

const audiences = [AUDIENCE.MODERATOR];

export const moderationRoutes = {
  tabs: [
    { name: 'Identity', component: IdentityScreen },
    { name: 'Reports', component: ReportsScreen, useBadgeCount: useOpenReportCount },
    { name: 'Members', component: MembersScreen },
    { name: 'AuditLog', component: AuditLogScreen },
  ],
  screens: [
    { name: 'Review', component: ReviewScreen, audiences },
    { name: 'PhotoQueue', component: PhotoQueueScreen, audiences },
    { name: 'ReportReview', component: ReportReviewScreen, audiences },
    { name: 'AccountRecord', component: AccountRecordScreen, audiences },
    { name: 'AccountAuditLog', component: AuditLogScreen, audiences },
  ],
};
