import { useNavigation } from '@react-navigation/native';
import { calculateAge, getAgeReferenceDate } from '@toran/domain/age';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useSession } from '../../contexts/SessionContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { createStyles } from '../../styles/createStyles';

function MemberSummary({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [currentDate] = useState(() => getAgeReferenceDate(Date.now()));
  const age = calculateAge(profile.birthDate, currentDate);

  return (
    <>
      <Text variant="title">{t('common.nameAndAge', { name: profile.firstName, age })}</Text>
      <View style={styles.actions}>
        {profile.verification === 'verified' ? (
          <VerifiedBadge variant="pill" />
        ) : (
          <Button
            label={t(`settings.verification.${profile.verification}`)}
            icon={profile.verification === 'pending' ? 'time-outline' : 'shield-outline'}
            variant="tonal"
            size="small"
            onPress={() => navigation.navigate('Verification')}
          />
        )}
        <Button
          label={t('settings.editProfile')}
          variant="neutral"
          size="small"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
    </>
  );
}

export function AccountSummary({ isMember }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, profile, audience } = useSession();
  const { photo, name } = useOwnAvatar();
  const isCompact = useIsCompactLayout();

  return (
    <View style={isCompact ? styles.column : styles.row}>
      <ArchPhoto photo={photo} name={name} width={78} height={100} />
      <View style={!isCompact && styles.details}>
        {isMember ? (
          <MemberSummary profile={profile} />
        ) : (
          <>
            <Text variant="heading">{user.firstName ?? t(`settings.accountType.${audience}`)}</Text>
            <Text variant="secondary">{user.email ?? user.phoneNumber}</Text>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
