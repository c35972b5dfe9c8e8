import { useDueVoteCount } from '../../hooks/family/useProposals';
import { AUDIENCE } from '../../navigation/audiences';
import { FamilyGroupScreen } from './FamilyGroupScreen';
import { FamilyInviteScreen } from './FamilyInviteScreen';
import { FamilyScreen } from './FamilyScreen';
import { JoinFamilyScreen } from './JoinFamilyScreen';
import { ProposalScreen } from './ProposalScreen';
import { ProposalWatcher } from './ProposalWatcher';
import { ProposeScreen } from './ProposeScreen';

const GROUP_AUDIENCES = [AUDIENCE.MEMBER, AUDIENCE.FAMILY];

export const familyRoutes = {
  screens: [
    {
      name: 'JoinFamily',
      component: JoinFamilyScreen,
      audiences: [AUDIENCE.SIGNED_OUT, AUDIENCE.ONBOARDING, ...GROUP_AUDIENCES],
    },
    { name: 'FamilyGroup', component: FamilyGroupScreen, audiences: GROUP_AUDIENCES },
    {
      name: 'Proposal',
      component: ProposalScreen,
      audiences: GROUP_AUDIENCES,
      // Another proposal opens above this one, which may hold an unsent comment.
      getId: ({ params }) => params.proposalId,
    },
    { name: 'FamilyInvite', component: FamilyInviteScreen, audiences: [AUDIENCE.MEMBER] },
    { name: 'Propose', component: ProposeScreen, audiences: [AUDIENCE.MEMBER] },
  ],
  tabs: [{ name: 'Family', component: FamilyScreen, useBadgeCount: useDueVoteCount }],
  overlays: [{ component: ProposalWatcher, audiences: GROUP_AUDIENCES }],
};
