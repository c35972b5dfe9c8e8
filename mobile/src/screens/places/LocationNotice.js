import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { createStyles } from '../../styles/createStyles';

function PermissionCard({ location, onCitySearch }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDenied, permission, locateDevice } = location;
  const state = isDenied ? 'denied' : 'explanation';
  const isPromptAvailable = !isDenied || permission.canAskAgain;
  return (
    <Card style={styles.card}>
      <Text variant="section" role="heading">
        {t(`places.location.${state}.title`)}
      </Text>
      <Text variant="secondary">{t(`places.location.${state}.message`)}</Text>
      <ButtonRow style={styles.buttons}>
        <Button
          label={t('places.location.searchByCity')}
          variant={isDenied ? 'primary' : 'tonal'}
          size="small"
          onPress={onCitySearch}
        />
        <Button
          label={t(isPromptAvailable ? 'places.location.useLocation' : 'common.openSettings')}
          variant={isDenied ? 'tonal' : 'primary'}
          size="small"
          onPress={() => locateDevice()}
        />
      </ButtonRow>
    </Card>
  );
}

/** Explains whatever keeps `location`, the result of `useDeviceLocation`, from being precise. */
export function LocationNotice({ location, onCitySearch }) {
  const { t } = useTranslation();
  const { permission, error } = location;

  if (!permission) return null;
  if (permission.status !== 'granted') {
    return <PermissionCard location={location} onCitySearch={onCitySearch} />;
  }
  if (error) return <ErrorNotice error={error} onRetry={location.locateDevice} />;
  if (!permission.isApproximate) return null;
  return (
    <Notice
      tone="accent"
      icon="locate-outline"
      message={t('errors.LOCATION_APPROXIMATE')}
      actionLabel={t('common.openSettings')}
      onAction={location.openSettings}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  buttons: { marginTop: spacing.sm },
}));
