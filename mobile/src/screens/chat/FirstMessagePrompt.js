import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Footnote } from '../../components/Footnote';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useMemberProfile } from '../../hooks/discover/useMemberProfile';
import { createStyles } from '../../styles/createStyles';

const MAX_TRAIT_COUNT = 6;

/** Returns `{ label, tone }` for what the two share, the best conversation starters first. */
function listSharedTraits(t, { lifestyle, culture, diet }) {
  const traits = [
    ...lifestyle.tags.map(tag => ({ label: t(`profile.tag.${tag}`), tone: 'accent' })),
    culture.tradition && { label: t(`profile.tradition.${culture.tradition}`), tone: 'primary' },
    diet.diet && { label: t(`profile.diet.${diet.diet}`), tone: 'secondary' },
    ...culture.languages.map(code => ({ label: t(`profile.language.${code}`), tone: 'neutral' })),
  ];
  return traits.filter(Boolean).slice(0, MAX_TRAIT_COUNT);
}

export function FirstMessagePrompt({ peer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reasons = useMemberProfile(peer.userId).query.data?.compatibilityReasons;
  const traits = reasons ? listSharedTraits(t, reasons) : [];

  return (
    <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
      <ArchPhoto photo={peer.photo} name={peer.name} width={132} outline="accent" size="medium" />
      <View style={styles.texts}>
        {peer.name && (
          <Text variant="heading" role="heading" align="center">
            {t('chat.firstMessage.title', { name: peer.name })}
          </Text>
        )}
        <Text variant="secondary" align="center">
          {traits.length > 0 ? t('chat.firstMessage.inCommon') : t('chat.firstMessage.fallback')}
        </Text>
      </View>
      <View style={styles.traits}>
        {traits.map(trait => (
          <Tag key={trait.label} {...trait} />
        ))}
      </View>
      <Footnote
        icon="shield-checkmark-outline"
        text={t('chat.firstMessage.safetyTip')}
        align="center"
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    padding: spacing.screen,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  traits: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
