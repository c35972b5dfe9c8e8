import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { useSession } from '../../contexts/SessionContext';
import { useCityMembers } from '../../hooks/discover/useDiscover';
import { createStyles } from '../../styles/createStyles';
import { RelationshipButton } from '../interests/RelationshipButton';
import { CityPlaces } from '../places/CityPlaces';
import { BrowseList } from './BrowseList';
import { MemberRow } from './MemberRow';
import { joinFacts } from './memberText';

function CityMemberRow({ member }) {
  const { t } = useTranslation();
  return (
    <MemberRow
      member={member}
      caption={joinFacts([
        t(`profile.tradition.${member.tradition}`),
        t(`myCity.intent.${member.intent}`),
      ])}
      action={
        <RelationshipButton key={member.userId} member={member} contactKind="hello" isCompact />
      }
    />
  );
}

function renderMember({ item }) {
  return <CityMemberRow member={item} />;
}

function MyCityList({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { city } = useSession().profile;
  const listProps = useCityMembers();

  return (
    <Screen isScrollable={false} isPadded={false} header={header}>
      <BrowseList
        {...listProps}
        renderItem={renderMember}
        hasDividers
        header={
          <View style={styles.listHeader}>
            <CityPlaces />
            <SectionTitle
              title={t('myCity.people', { city })}
              caption={t('myCity.peopleCaption')}
            />
          </View>
        }
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('myCity.empty.title', { city })}
            message={t('myCity.empty.message')}
            actionLabel={t('myCity.empty.action')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Places' })}
          />
        }
      />
    </Screen>
  );
}

/** The home tab of a community-only member. */
export function MyCityTab() {
  const { t } = useTranslation();
  return <MyCityList header={<TabHeader title={t('myCity.title')} />} />;
}

export function CityMembersScreen() {
  const { t } = useTranslation();
  return <MyCityList header={<ScreenHeader title={t('myCity.title')} />} />;
}

const useStyles = createStyles(({ spacing }) => ({
  listHeader: { gap: spacing.lg },
}));
