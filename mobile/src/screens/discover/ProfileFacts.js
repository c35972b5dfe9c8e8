import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';

function FactCard({ title, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}

function Fact({ icon, label, value }) {
  const styles = useStyles();
  if (!value) return null;
  return (
    <View accessible style={styles.fact}>
      <IconTile icon={icon} />
      <View style={styles.factText}>
        <Text variant="caption">{label}</Text>
        <Text>{value}</Text>
      </View>
    </View>
  );
}

export function AboutFacts({ member }) {
  const { t } = useTranslation();
  return (
    <FactCard title={t('profileDetail.about', { name: member.firstName })}>
      {Boolean(member.bio) && <Text>{member.bio}</Text>}
      <Fact
        icon="heart-outline"
        label={t('profileDetail.intent')}
        value={t(`profile.intent.${member.intent}`)}
      />
    </FactCard>
  );
}

export function RootsFacts({ member }) {
  const { t } = useTranslation();
  const languages = member.languages.map(code => t(`profile.language.${code}`)).join(', ');
  return (
    <FactCard title={t('profileDetail.roots')}>
      <Fact
        icon="flower-outline"
        label={t('profileDetail.tradition')}
        value={t(`profile.tradition.${member.tradition}`)}
      />
      <Fact icon="people-outline" label={t('profileDetail.community')} value={member.community} />
      <Fact icon="language-outline" label={t('profileDetail.languages')} value={languages} />
      <Fact
        icon="moon-outline"
        label={t('profileDetail.zodiacSign')}
        value={member.zodiacSign && t(`profile.zodiac.${member.zodiacSign}`)}
      />
    </FactCard>
  );
}

/** The tags in `sharedTags` are marked. */
export function LifestyleFacts({ member, sharedTags }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FactCard title={t('profileDetail.lifestyle')}>
      <View style={styles.tags}>
        <Tag icon="restaurant-outline" label={t(`profile.diet.${member.diet}`)} />
        <Tag icon="wine-outline" label={t(`profile.drinks.${member.drinks}`)} />
        <Tag icon="cloud-outline" label={t(`profile.smokes.${member.smokes}`)} />
        {member.lifestyleTags.map(tag => (
          <Tag
            key={tag}
            label={t(`profile.tag.${tag}`)}
            {...(sharedTags.includes(tag) && { tone: 'accent', icon: 'checkmark' })}
          />
        ))}
      </View>
      {sharedTags.length > 0 && <Text variant="caption">{t('profileDetail.sharedTags')}</Text>}
    </FactCard>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  factText: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
