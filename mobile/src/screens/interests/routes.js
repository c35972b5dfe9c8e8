import { usePendingInterestCount } from '../../hooks/interests/useInterests';
import { AUDIENCE } from '../../navigation/audiences';
import { InterestsScreen } from './InterestsScreen';
import { MatchScreen } from './MatchScreen';
import { MatchWatcher } from './MatchWatcher';

const audiences = [AUDIENCE.MEMBER];

export const interestsRoutes = {
  screens: [{ name: 'Match', component: MatchScreen, audiences, options: { animation: 'fade' } }],
  tabs: [{ name: 'Interests', component: InterestsScreen, useBadgeCount: usePendingInterestCount }],
  overlays: [{ component: MatchWatcher, audiences }],
};
