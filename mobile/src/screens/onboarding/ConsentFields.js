import { useNavigation } from '@react-navigation/native';
import { CONSENT_PURPOSES } from '@toran/domain/profileSchemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormCheckboxRow } from '../../components/FormCheckboxRow';
import { ListGroup } from '../../components/ListGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { createStyles } from '../../styles/createStyles';

const LEGAL_DOCUMENTS = ['terms', 'privacy', 'standards'];

export function ConsentFields({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.container}>
      <SectionTitle title={t('onboarding.consent.title')} />
      <ListGroup>
        {CONSENT_PURPOSES.map(purpose => (
          <FormCheckboxRow
            key={purpose}
            control={control}
            name={`consent.${purpose}`}
            label={t(`onboarding.consent.${purpose}`)}
          />
        ))}
      </ListGroup>
      <View style={styles.links}>
        {LEGAL_DOCUMENTS.map(document => (
          <Button
            key={document}
            variant="text"
            size="small"
            label={t(`onboarding.legal.${document}`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
