import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useTextVariants } from '../../hooks/family/useTextVariants';
import { createStyles } from '../../styles/createStyles';

const ICON_BY_VALUE = {
  approve: { name: 'checkmark-circle', color: 'secondary' },
  decline: { name: 'close-circle', color: 'textSecondary' },
};

function VoteRow({ person, vote, isOpen }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const styles = useStyles();
  const variants = useTextVariants();
  const comments = [vote?.presetKey && t(`family.preset.${vote.presetKey}`), vote?.comment].filter(
    Boolean
  );
  const pendingLabel = isOpen ? t('family.proposal.notVotedYet') : t('family.proposal.didNotVote');
  const statusLabel = vote ? t(`family.vote.value.${vote.value}`) : pendingLabel;

  return (
    <View accessible style={styles.row}>
      <Avatar photo={person.photo} name={person.firstName} size={40} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <View style={styles.nameRow}>
            <Text variant={variants.name}>
              {person.userId === userId ? t('common.you') : person.firstName}
            </Text>
            {person.relation && (
              <Text variant={variants.caption}>{t(`family.relation.${person.relation}`)}</Text>
            )}
          </View>
          {vote && (
            <View role="img" aria-label={statusLabel}>
              <Icon size={24} {...ICON_BY_VALUE[vote.value]} />
            </View>
          )}
        </View>
        {comments.map(comment => (
          <Text key={comment} variant={variants.body}>
            {comment}
          </Text>
        ))}
        {comments.length === 0 && <Text variant="secondary">{statusLabel}</Text>}
      </View>
    </View>
  );
}

export function VoteList({ proposal, getPerson }) {
  const { t } = useTranslation();
  if (proposal.voterIds.length === 0) return null;

  return (
    <ListGroup title={t('family.proposal.votes')}>
      {proposal.voterIds.map(voterId => (
        <VoteRow
          key={voterId}
          person={getPerson(voterId)}
          vote={proposal.votes[voterId]}
          isOpen={proposal.status === 'open'}
        />
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  nameRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
