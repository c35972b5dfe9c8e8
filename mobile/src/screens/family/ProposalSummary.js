import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useTextVariants } from '../../hooks/family/useTextVariants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useTheme } from '../../styles/ThemeProvider';
import { PhotoRow } from './PhotoRow';
import { formatCardName, formatProgress, formatResult, getProposalTone } from './proposalLabels';
import { SeekerNote } from './SeekerNote';
import { TallyBar } from './TallyBar';
import { VoteList } from './VoteList';

function OutcomeBanner({ proposal, card, getPerson }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatTimeLeft } = useDateFormat();
  const variants = useTextVariants();
  const tone = getProposalTone(proposal);
  const headline = formatResult(t, 'family.proposal.headline', proposal);
  const progress = proposal.status === 'open' ? formatProgress(t, proposal, getPerson) : null;
  useAnnouncement(progress ?? headline);

  return (
    <Card tone={tone}>
      <PhotoRow card={card} photoWidth={86}>
        <View>
          <Text variant="label" color={tones[tone].foreground}>
            {formatCardName(t, card)}
          </Text>
          <Text variant="heading" role="heading">
            {headline}
          </Text>
        </View>
        {proposal.status !== 'withdrawn' && <TallyBar proposal={proposal} />}
        {progress && (
          <View>
            <Text variant={variants.caption} color="text">
              {progress}
            </Text>
            <Text variant={variants.caption}>{formatTimeLeft(proposal.closesAt)}</Text>
          </View>
        )}
      </PhotoRow>
    </Card>
  );
}

/** The live tally or the outcome, with each relative's vote and comment. */
export function ProposalSummary({ proposal, card, getPerson }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const seeker = getPerson(proposal.ownerUserId);
  const advice =
    seeker.userId === userId
      ? t('family.proposal.adviceOwner')
      : t('family.proposal.adviceVoter', { name: seeker.firstName });

  return (
    <>
      <OutcomeBanner proposal={proposal} card={card} getPerson={getPerson} />
      {proposal.status === 'open' && <SeekerNote note={proposal.note} seeker={seeker} />}
      <VoteList proposal={proposal} getPerson={getPerson} />
      {proposal.status !== 'withdrawn' && <Footnote text={advice} align="center" />}
    </>
  );
}
