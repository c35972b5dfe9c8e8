import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchPhoto } from '../../components/ArchPhoto';
import { Garland } from '../../components/Garland';
import { Text } from '../../components/Text';
import { VerifiedBadge } from '../../components/VerifiedBadge';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { createStyles } from '../../styles/createStyles';
import { BrowseButton } from './BrowseButton';
import { FactList } from './FactList';
import { StatusLayout } from './StatusLayout';

const ICON_BY_FACT = {
  deletion: 'trash-outline',
  photos: 'images-outline',
  changes: 'create-outline',
};

export function VerifiedStatus() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photo, name } = useOwnAvatar();

  return (
    <StatusLayout footer={<BrowseButton />}>
      <View style={styles.garland}>
        <Garland />
      </View>
      <View style={styles.portrait}>
        <ArchPhoto photo={photo} name={name} width={128} outline="accent" size="medium" />
        <View style={styles.badge}>
          <VerifiedBadge variant="pill" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text variant="title" role="heading" align="center" aria-live="polite">
          {t('verification.verified.title')}
        </Text>
        <Text variant="secondary" align="center">
          {t('verification.verified.message')}
        </Text>
      </View>
      <FactList keyPrefix="verification.verified" iconByName={ICON_BY_FACT} />
    </StatusLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  garland: { marginHorizontal: -spacing.screen, marginBottom: -spacing.md },
  portrait: { alignItems: 'center' },
  badge: { marginTop: -spacing.xl },
  texts: { gap: spacing.xs, marginTop: -spacing.sm },
}));
