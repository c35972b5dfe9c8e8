import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { createStyles } from '../../styles/createStyles';
import { describeMember, formatNameAndAge } from './memberText';

/** "Rohan, 31", which opens the profile, and the verified badge, which explains itself. */
export function MemberName({ member, label, variant = 'section', badgeSize = 16 }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={label ?? describeMember(t, member)}
        onPress={() => navigation.navigate('ProfileDetail', { userId: member.userId })}
        style={styles.name}
      >
        <Text variant={variant} numberOfLines={2}>
          {formatNameAndAge(t, member)}
        </Text>
      </PressableScale>
      {member.isVerified && <VerifiedBadge size={badgeSize} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Raised, because the badge's touch target extends over the next line.
  row: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  name: { flexShrink: 1, minWidth: 0 },
}));
