import { getPeerIdFromPairId } from '@toran/domain/pairId';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Garland } from '../../components/Garland';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useMemberProfile } from '../../hooks/discover/useMemberProfile';
import { useFamilyMarker } from '../../hooks/family/useFamilyMarker';
import { useMarkMatchSeen } from '../../hooks/interests/useMatches';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { createStyles } from '../../styles/createStyles';
import { UnavailableMember } from '../discover/UnavailableMember';
import { FamilyMarker } from '../family/FamilyMarker';
import { MatchPortraits, useStepProgress } from './MatchPortraits';

function MatchAnnouncement({ peer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasFamilyMarker = Boolean(useFamilyMarker(peer.userId));
  const isHello = peer.relationship.contactKind !== 'interest';
  return (
    <>
      <MatchPortraits ownAvatar={useOwnAvatar()} peer={peer} icon={isHello ? 'people' : 'heart'} />
      <Text variant="display" align="center" role="heading">
        {t(isHello ? 'match.helloTitle' : 'match.title')}
      </Text>
      <Text align="center" color="textSecondary">
        {t('match.message', { name: peer.firstName })}
      </Text>
      {hasFamilyMarker && (
        <View style={styles.marker}>
          <FamilyMarker userId={peer.userId} variant="onDark" />
          <Footnote icon="lock-closed-outline" align="center" text={t('match.markerPrivacy')} />
        </View>
      )}
    </>
  );
}

function MatchActions({ onOpenChat, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useStepProgress(2);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[styles.actions, fadeStyle]}>
      <Button label={t('match.openChat')} onPress={onOpenChat} />
      <Button variant="outline" label={t('interests.keepBrowsing')} onPress={onClose} />
    </Animated.View>
  );
}

export function MatchScreen({ navigation, route }) {
  const { matchId } = route.params;
  const styles = useStyles();
  const { userId } = useSession();
  const { query, isUnavailable } = useMemberProfile(getPeerIdFromPairId(matchId, userId));
  useMarkMatchSeen(matchId);
  if (isUnavailable) return <UnavailableMember />;

  return (
    <Screen background="brand" header={<Garland />}>
      <View style={styles.announcement}>
        <QueryBoundary query={query} skeleton={<Spinner />}>
          {peer => <MatchAnnouncement peer={peer} />}
        </QueryBoundary>
      </View>
      <MatchActions
        onOpenChat={() => navigation.replace('Conversation', { conversationId: matchId })}
        onClose={() => navigation.goBack()}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  announcement: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  marker: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  actions: { gap: spacing.md },
}));
