import { AUDIENCE } from '../../navigation/audiences';
import { DiscoverScreen } from './DiscoverScreen';
import { CityMembersScreen, MyCityTab } from './MyCityScreen';
import { ProfileDetailScreen } from './ProfileDetailScreen';

const audiences = [AUDIENCE.MEMBER];

export const discoverRoutes = {
  screens: [
    { name: 'ProfileDetail', component: ProfileDetailScreen, audiences },
    { name: 'CityMembers', component: CityMembersScreen, audiences },
  ],
  tabs: [
    { name: 'Discover', component: DiscoverScreen },
    { name: 'MyCity', component: MyCityTab },
  ],
};
