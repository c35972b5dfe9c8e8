import { AUDIENCE } from '../../navigation/audiences';
import { InboxScreen } from './InboxScreen';
import { PushRegistration } from './PushRegistration';

const audiences = [AUDIENCE.MEMBER, AUDIENCE.FAMILY];

export const notificationsRoutes = {
  screens: [{ name: 'Inbox', component: InboxScreen, audiences }],
  overlays: [{ component: PushRegistration, audiences }],
};
