import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';

/** Returns why the rules would refuse a message, as a key under `chat.closed`, or null. */
export function getClosedReason({ peer, profile }) {
  if (peer.isDeleted) return 'deleted';
  if (profile.verification !== 'verified') return 'unverified';
  return peer.isUnavailable || peer.isVerified === false ? 'unavailable' : null;
}

export function ClosedNotice({ reason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canVerify = reason === 'unverified';

  return (
    <Notice
      tone={canVerify ? 'accent' : 'neutral'}
      message={t(`chat.closed.${reason}`)}
      actionLabel={t('chat.closed.verifyAction')}
      onAction={canVerify ? () => navigation.navigate('Verification') : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 20, marginTop: 4, marginBottom: 12 },
});
