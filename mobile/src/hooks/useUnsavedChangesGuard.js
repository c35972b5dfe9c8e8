import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Intercepts leaving the screen while `hasUnsavedChanges` is true. Spread `discardSheetProps` on a
 * `ConfirmSheet`, and call `allowLeaving` before navigating away after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    setBlockedAction(data.action);
    // The question is shown on this screen, which may lie below the one that is navigating.
    if (!navigation.isFocused()) navigation.popTo(route.name, route.params);
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function discardChanges() {
    allowLeaving();
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return {
    allowLeaving,
    discardSheetProps: {
      isOpen: blockedAction !== null,
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
      onConfirm: discardChanges,
      onClose: () => setBlockedAction(null),
    },
  };
}
