import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';
import { MemberName } from './MemberName';
import { formatNameAndAge, joinFacts } from './memberText';
import { MemberTouchArea } from './MemberTouchArea';

/** A row that opens the member's profile. `action` wraps below it when the two do not fit. */
export function MemberRow({ member, caption, marker, action }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <MemberTouchArea member={member} style={styles.member}>
        <ArchPhoto photo={member.photo} name={member.firstName} width={52} size="small" />
        <View style={styles.text}>
          <MemberName member={member} label={joinFacts([formatNameAndAge(t, member), caption])} />
          <Text variant="caption">{caption}</Text>
          {marker}
        </View>
      </MemberTouchArea>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 180,
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
}));
