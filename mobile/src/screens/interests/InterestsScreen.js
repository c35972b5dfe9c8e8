import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { usePendingInterestCount } from '../../hooks/interests/useInterests';
import { createStyles } from '../../styles/createStyles';
import { ReceivedList } from './ReceivedList';
import { SentList } from './SentList';

export function InterestsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [direction, setDirection] = useState('received');
  const options = [
    { value: 'received', label: t('interests.received'), badgeCount: usePendingInterestCount() },
    { value: 'sent', label: t('interests.sent') },
  ];

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      header={<TabHeader title={t('tabs.interests')} />}
      contentStyle={styles.content}
    >
      <SegmentedControl
        options={options}
        value={direction}
        onChange={setDirection}
        style={styles.segments}
      />
      {direction === 'received' ? <ReceivedList /> : <SentList />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md },
  segments: { marginHorizontal: spacing.screen },
}));
