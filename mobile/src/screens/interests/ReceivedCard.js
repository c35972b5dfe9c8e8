import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useVerificationGate } from '../../hooks/useVerificationGate';
import { createStyles } from '../../styles/createStyles';
import { MemberName } from '../discover/MemberName';
import { MemberPhotoCard } from '../discover/MemberPhotoCard';
import { joinFacts } from '../discover/memberText';
import { FamilyMarker } from '../family/FamilyMarker';
import { DeclineButton } from './DeclineButton';
import { RelationshipButton } from './RelationshipButton';

export const RECEIVED_PHOTO_HEIGHT = 216;
// A longer name would break mid-word at the regular size.
const MAX_REGULAR_NAME_LENGTH = 12;

export function ReceivedCard({ member, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { formatTimeLeft } = useDateFormat();
  const requireVerification = useVerificationGate();
  const { userId, relationship } = member;
  const summary =
    relationship.contactKind === 'hello'
      ? t('interests.saidHello')
      : t('common.percent', { percent: member.compatibility });

  return (
    <View style={[styles.card, style]}>
      <MemberPhotoCard
        member={member}
        minHeight={RECEIVED_PHOTO_HEIGHT}
        style={styles.photo}
        captionStyle={styles.caption}
      >
        <MemberName
          member={member}
          variant={
            member.firstName.length > MAX_REGULAR_NAME_LENGTH ? 'captionStrong' : 'subheading'
          }
        />
        <Text variant="caption" color="text">
          {joinFacts([summary, member.city])}
        </Text>
      </MemberPhotoCard>
      {/* The key discards the state of an action when the list recycles this card. */}
      <View key={userId} style={styles.footer}>
        <Text variant="caption" align="center">
          {formatTimeLeft(member.expiresAt)}
        </Text>
        <View style={styles.answers}>
          <DeclineButton member={member} isCompact />
          <RelationshipButton member={member} isCompact style={styles.accept} />
        </View>
        <FamilyMarker userId={userId} variant="compact" />
        {relationship.canPropose && (
          <Button
            variant="text"
            size="small"
            label={t('interests.propose')}
            onPress={() =>
              requireVerification() && navigation.navigate('Propose', { candidateUserId: userId })
            }
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  photo: { borderRadius: 0 },
  caption: { gap: 0, padding: spacing.md, paddingTop: spacing.xxl },
  footer: { gap: spacing.xs, padding: spacing.sm },
  answers: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  accept: { flex: 1 },
}));
