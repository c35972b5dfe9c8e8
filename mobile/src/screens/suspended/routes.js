import { AUDIENCE } from '../../navigation/audiences';
import { SuspendedScreen } from './SuspendedScreen';

export const suspendedRoutes = {
  screens: [{ name: 'Suspended', component: SuspendedScreen, audiences: [AUDIENCE.SUSPENDED] }],
};
