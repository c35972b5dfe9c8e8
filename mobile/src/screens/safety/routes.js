import { AUDIENCE } from '../../navigation/audiences';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { ReportScreen } from './ReportScreen';

const audiences = [AUDIENCE.MEMBER];

export const safetyRoutes = {
  screens: [
    { name: 'Report', component: ReportScreen, audiences },
    { name: 'BlockedPeople', component: BlockedPeopleScreen, audiences },
  ],
};
