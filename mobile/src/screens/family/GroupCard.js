import { useNavigation } from '@react-navigation/native';
import { getMemberCount, MAX_GROUP_MEMBER_COUNT } from '@toran/domain/family';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Garland } from '../../components/Garland';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useTextVariants } from '../../hooks/family/useTextVariants';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';

function PersonBadge({ person }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const variants = useTextVariants();
  const styles = useStyles();
  return (
    <View style={styles.person}>
      <View style={styles.avatarRing}>
        <Avatar photo={person.photo} name={person.firstName} size={46} />
      </View>
      <Text variant={variants.caption} color="text" numberOfLines={1}>
        {person.userId === userId ? t('common.you') : person.firstName}
      </Text>
    </View>
  );
}

export function GroupCard({ group, getPerson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const variants = useTextVariants();
  const styles = useStyles();
  // With large text, the member list would push the proposals off the screen.
  const isMemberListShown = !useIsCompactLayout();
  const params = { groupId: group.id };
  const memberCount = getMemberCount(group);

  return (
    <Card tone="accent" style={styles.card}>
      <Garland swagWidth={88} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <PressableScale
            aria-label={t('family.group.open', { groupName: group.name })}
            onPress={() => navigation.navigate('FamilyGroup', params)}
            style={styles.titles}
          >
            <View style={styles.nameRow}>
              <Text variant="heading" style={styles.name}>
                {group.name}
              </Text>
              <Icon name="chevron-forward" size={18} color="textSecondary" />
            </View>
            <Text variant={variants.caption}>
              {t('family.group.relativeCount', { memberCount, maxCount: MAX_GROUP_MEMBER_COUNT })}
            </Text>
          </PressableScale>
          {group.ownerUserId === userId && (
            <Button
              label={t('family.group.invite')}
              icon="person-add"
              size="small"
              onPress={() => navigation.navigate('FamilyInvite', params)}
            />
          )}
        </View>
        {isMemberListShown && (
          <View style={styles.people}>
            {group.viewerIds.map(viewerId => (
              <PersonBadge key={viewerId} person={getPerson(viewerId)} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.touchTarget },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  people: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: spacing.sm },
  person: { alignItems: 'center', gap: 2, maxWidth: 96 },
  avatarRing: { padding: 2, borderRadius: radii.full, backgroundColor: colors.surface },
}));
