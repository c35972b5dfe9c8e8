import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CompatibilityRing } from '../../components/CompatibilityRing';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../styles/createStyles';
import { MemberName } from './MemberName';
import { MemberPhotoCard } from './MemberPhotoCard';
import { formatLocation } from './memberText';

const HEIGHT_PER_WINDOW_WIDTH = 1.16;
// Leaves the top of the next card in view on a short screen.
const MAX_WINDOW_HEIGHT_SHARE = 0.62;

export function useDiscoverCardHeight() {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * HEIGHT_PER_WINDOW_WIDTH, height * MAX_WINDOW_HEIGHT_SHARE));
}

export const DiscoverCard = memo(function DiscoverCard({ member }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const location = formatLocation(t, member);
  const hasRing = !useIsCompactLayout();
  const percent = member.compatibility;

  return (
    <MemberPhotoCard member={member} minHeight={useDiscoverCardHeight()}>
      <View style={styles.summary}>
        <View style={styles.identity}>
          <MemberName member={member} variant="title" badgeSize={20} />
          {location !== '' && (
            <Text variant="secondary" color="text">
              {location}
            </Text>
          )}
        </View>
        {hasRing && <CompatibilityRing percent={percent} size={54} />}
      </View>
      <View style={styles.tags}>
        {!hasRing && <Tag label={t('common.percentCompatible', { percent })} />}
        <Tag label={t(`profile.tradition.${member.tradition}`)} />
        <Tag label={t(`profile.diet.${member.diet}`)} />
        {Boolean(member.community) && <Tag label={member.community} />}
        {member.intent === 'friends' && <Tag icon="people" label={t('profile.intent.friends')} />}
      </View>
    </MemberPhotoCard>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
}));
