import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { Photo } from '../../components/Photo';
import { PhotoViewer } from '../../components/PhotoViewer';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonGroup } from '../../components/SkeletonGroup';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useDateFormat } from '../../hooks/useDateFormat';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/ThemeProvider';
import { FamilyMarker } from '../family/FamilyMarker';
import { CompatibilityCard } from './CompatibilityCard';
import { formatLocation, formatNameAndAge, joinFacts } from './memberText';
import { AboutFacts, LifestyleFacts, RootsFacts } from './ProfileFacts';

const HERO_WINDOW_HEIGHT_SHARE = 0.46;
// The photos from this index on follow the last group of facts.
const TRAILING_PHOTO_INDEX = 3;

export function useHeroHeight() {
  return Math.round(useWindowDimensions().height * HERO_WINDOW_HEIGHT_SHARE);
}

function RelationshipNotice({ member }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { state, cooldownEndsAt } = member.relationship;
  if (!['self', 'received', 'sent', 'declined'].includes(state)) return null;

  const values = { name: member.firstName, date: cooldownEndsAt && formatDate(cooldownEndsAt) };
  return (
    <Notice
      tone={state === 'received' ? 'primary' : 'neutral'}
      icon={{ self: 'eye-outline', received: 'heart' }[state] ?? 'time-outline'}
      message={t(`profileDetail.notice.${state}`, values)}
    />
  );
}

export function ProfileSkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <SkeletonGroup>
      <Skeleton height={useHeroHeight()} radius={0} />
      <View style={styles.sheet}>
        <Skeleton width="50%" height={28} />
        <Skeleton width="70%" />
        <Skeleton height={240} radius={radii.card} />
      </View>
    </SkeletonGroup>
  );
}

export function ProfileBody({ member }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const heroHeight = useHeroHeight();
  const [viewerIndex, setViewerIndex] = useState(null);
  const { photos, firstName: name } = member;
  const isSelf = member.relationship.state === 'self';

  function renderPhoto(index, style = styles.photo) {
    if (!photos[index]) return null;
    return (
      <Pressable
        key={index}
        role="button"
        aria-label={t('profileDetail.openPhoto', {
          name,
          position: index + 1,
          photoCount: photos.length,
        })}
        onPress={() => setViewerIndex(index)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Photo photo={photos[index]} size="large" style={style} />
      </Pressable>
    );
  }

  return (
    <View>
      {renderPhoto(0, { height: heroHeight }) ?? (
        <Photo photo={null} style={{ height: heroHeight }} />
      )}
      <View style={styles.sheet}>
        <View>
          <View style={styles.titleRow}>
            <Text variant="title" role="heading" style={styles.name}>
              {formatNameAndAge(t, member)}
            </Text>
            {member.isVerified && <VerifiedBadge variant="pill" />}
          </View>
          <Text variant="secondary">
            {joinFacts([
              isSelf ? member.city : formatLocation(t, member),
              t(`profile.tradition.${member.tradition}`),
            ])}
          </Text>
        </View>
        <FamilyMarker userId={member.userId} />
        <RelationshipNotice member={member} />
        {!isSelf && <CompatibilityCard member={member} />}
        <AboutFacts member={member} />
        {renderPhoto(1)}
        <RootsFacts member={member} />
        {renderPhoto(2)}
        <LifestyleFacts
          member={member}
          sharedTags={isSelf ? [] : member.compatibilityReasons.lifestyle.tags}
        />
        {photos.map((_photo, index) => index >= TRAILING_PHOTO_INDEX && renderPhoto(index))}
      </View>
      <PhotoViewer
        photos={photos}
        initialIndex={viewerIndex ?? 0}
        isOpen={viewerIndex !== null}
        onClose={() => setViewerIndex(null)}
        label={t('common.photoOf', { name })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  sheet: {
    gap: spacing.lg,
    marginTop: -radii.photo,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    backgroundColor: colors.background,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  photo: { width: '100%', aspectRatio: 0.8, borderRadius: radii.photo },
  pressed: { opacity: 0.85 },
}));
