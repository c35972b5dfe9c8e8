import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArchPhoto } from '../../components/ArchPhoto';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PressableScale } from '../../components/PressableScale';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { createStyles } from '../../styles/createStyles';

/** The top of Edit profile: the main photo, and links to the parts that have their own screens. */
export function ProfileLinks({ profile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const avatar = useOwnAvatar();
  const { formatCalendarDate } = useDateFormat();
  const openPhotos = () => navigation.navigate('ManagePhotos');

  return (
    <View style={styles.container}>
      <PressableScale
        aria-label={t('editProfile.changePhotos')}
        onPress={openPhotos}
        style={styles.portrait}
      >
        <ArchPhoto {...avatar} width={112} outline="accent" size="medium" />
      </PressableScale>
      <ListGroup>
        <ListRow
          icon="images-outline"
          title={t('photos.title')}
          caption={t('editProfile.photoCount', { count: profile.photos.length })}
          onPress={openPhotos}
        />
        <ListRow
          icon={profile.verification === 'pending' ? 'lock-closed-outline' : 'id-card-outline'}
          title={t('editIdentity.title')}
          caption={[
            profile.firstName,
            formatCalendarDate(profile.birthDate),
            t(`profile.gender.${profile.gender}`),
          ].join(' · ')}
          onPress={() => navigation.navigate('EditIdentity')}
        />
        <ListRow
          icon="eye-outline"
          title={t('editProfile.preview')}
          onPress={() => navigation.navigate('ProfileDetail', { userId: profile.userId })}
        />
      </ListGroup>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.lg },
  portrait: { alignSelf: 'center' },
}));
