import { AUDIENCE } from '../../navigation/audiences';
import { CallOverlay } from './CallOverlay';

export const callsRoutes = {
  overlays: [{ component: CallOverlay, audiences: [AUDIENCE.MEMBER] }],
};
