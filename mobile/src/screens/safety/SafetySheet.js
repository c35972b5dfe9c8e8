import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useToast } from '../../components/ToastProvider';
import { useSeparation } from '../../hooks/safety/useSeparation';

// Each key is also a section under `safety` in the catalogs.
const SEPARATIONS = {
  unmatch: { operation: 'unmatchMember', icon: 'heart-dislike-outline' },
  block: { operation: 'blockMember', icon: 'ban-outline' },
  deleteConversation: { operation: 'unmatchMember', icon: 'trash-outline' },
};

function getSeparationNames({ conversationId, isPeerDeleted }) {
  if (isPeerDeleted) return ['deleteConversation'];
  return conversationId ? ['unmatch', 'block'] : ['block'];
}

function SeparationConfirmation({ separationName, userId, name, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const separation = useSeparation(SEPARATIONS[separationName].operation, {
    onSuccess() {
      onClose();
      showToast(t(`safety.${separationName}.done`, { name }));
      navigation.popTo('Tabs');
    },
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t(`safety.${separationName}.title`, { name })}
      message={t(`safety.${separationName}.message`, { name })}
      confirmLabel={t(`safety.${separationName}.action`)}
      isLoading={separation.isPending}
      error={separation.error}
      onConfirm={() => separation.mutate({ userId })}
      onClose={onClose}
    />
  );
}

/**
 * The menu about another member: `extraActions`, report, unmatch (given `conversationId`) and
 * block. After an unmatch or a block it returns to the tabs.
 */
export function SafetySheet({
  isOpen,
  onClose,
  userId,
  firstName,
  conversationId,
  isPeerDeleted = false,
  extraActions = [],
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [separationName, setSeparationName] = useState(null);

  const reportAction = {
    label: t('safety.report.action'),
    caption: t('safety.report.caption'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { userId, firstName, conversationId }),
  };
  const separationActions = getSeparationNames({ conversationId, isPeerDeleted }).map(name => ({
    label: t(`safety.${name}.action`),
    caption: t(`safety.${name}.caption`),
    icon: SEPARATIONS[name].icon,
    isDestructive: true,
    onPress: () => setSeparationName(name),
  }));

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={firstName}
        actions={[...extraActions, reportAction, ...separationActions]}
      />
      {separationName && (
        <SeparationConfirmation
          separationName={separationName}
          userId={userId}
          name={firstName}
          onClose={() => setSeparationName(null)}
        />
      )}
    </>
  );
}
