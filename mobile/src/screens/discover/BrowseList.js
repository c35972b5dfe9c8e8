import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { useSession } from '../../contexts/SessionContext';
import { createStyles } from '../../styles/createStyles';

// `name` is a key under `discover.notice` in the catalogs.
function BrowseNotice({ name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isPaused = name === 'paused';
  return (
    <Notice
      tone={isPaused ? 'accent' : 'secondary'}
      icon={isPaused ? 'pause' : 'shield-checkmark-outline'}
      message={t(`discover.notice.${name}.message`)}
      actionLabel={t(`discover.notice.${name}.action`)}
      onAction={() => navigation.navigate(isPaused ? 'Settings' : 'Verification')}
      style={[styles.notice, name === 'limitReached' && styles.footer]}
    />
  );
}

/**
 * A `PagedList` of members. It starts with the reason that others cannot see the viewer, if any,
 * and ends with a prompt to verify when an unverified viewer has used their pages.
 */
export function BrowseList({ header, ...listProps }) {
  const { verification, isPaused } = useSession().profile;
  const isVerified = verification === 'verified';
  const { error, isFetchNextPageError } = listProps.query;
  const isLimitReached =
    !isVerified && isFetchNextPageError && error.code === 'BROWSE_LIMIT_REACHED';

  return (
    <PagedList
      {...listProps}
      {...(isLimitReached && { ListFooterComponent: <BrowseNotice name="limitReached" /> })}
      header={
        <>
          {!isVerified && <BrowseNotice name={verification} />}
          {isVerified && isPaused && <BrowseNotice name="paused" />}
          {header}
        </>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
}));
