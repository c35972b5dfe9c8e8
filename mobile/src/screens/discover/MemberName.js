import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { createStyles } from '../../styles/createStyles';
import { formatNameAndAge } from './memberText';

/** "Rohan, 31" with the verified badge. */
export function MemberName({ member, variant = 'section', badgeSize = 16 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant={variant} numberOfLines={2} style={styles.name}>
        {formatNameAndAge(t, member)}
      </Text>
      {member.isVerified && <VerifiedBadge size={badgeSize} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  name: { flexShrink: 1, minWidth: 0 },
}));
