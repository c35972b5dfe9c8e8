import { AUDIENCE } from '../../navigation/audiences';
import { SacredConnectScreen } from './SacredConnectScreen';

export const sacredConnectRoutes = {
  screens: [
    { name: 'SacredConnect', component: SacredConnectScreen, audiences: [AUDIENCE.MEMBER] },
  ],
};
