import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Footnote } from '../../components/Footnote';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useLanguage } from '../../hooks/useLanguage';
import { createStyles } from '../../styles/createStyles';
import privacy from './legal/privacy.json';
import standards from './legal/standards.json';
import terms from './legal/terms.json';

const LEGAL_DOCUMENTS = { privacy, standards, terms };

function OperatorDetails() {
  const { t } = useTranslation();
  const { data: config, error, isPaused, refetch } = useAppConfig();

  if (config) {
    return (
      <Card>
        <Text variant="bodyStrong">{config.operatorName}</Text>
        <Text variant="secondary">{config.operatorAddress}</Text>
        <Text variant="secondary" color="primary" selectable>
          {config.supportEmail}
        </Text>
      </Card>
    );
  }
  if (isPaused) {
    return <Footnote icon="cloud-offline-outline" text={t('common.offlineWithoutData')} />;
  }
  return error ? <ErrorNotice error={error} onRetry={refetch} /> : <ListSkeleton rowCount={1} />;
}

function LegalSection({ heading, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="subheading" role="heading">
        {heading}
      </Text>
      {children}
    </View>
  );
}

export function LegalScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { languageCode } = useLanguage();
  const { document } = route.params;
  const { summary, sections } = LEGAL_DOCUMENTS[document];

  return (
    <Screen header={<ScreenHeader title={t(`settings.legal.${document}`)} />}>
      {languageCode !== 'en' && (
        <Notice icon="language" message={t('settings.legal.englishOnly')} />
      )}
      <Card tone="accent">
        <Text accessibilityLanguage="en">{summary}</Text>
      </Card>
      <LegalSection heading={t('settings.legal.operator')}>
        <OperatorDetails />
      </LegalSection>
      {sections.map(({ heading, paragraphs }) => (
        <LegalSection key={heading} heading={heading}>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} accessibilityLanguage="en" style={styles.paragraph}>
              {paragraph}
            </Text>
          ))}
        </LegalSection>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  paragraph: { lineHeight: 24 },
}));
