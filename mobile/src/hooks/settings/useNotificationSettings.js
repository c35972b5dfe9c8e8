import { useMutation } from '@tanstack/react-query';

import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import {
  getSettingsPath,
  saveNotificationSetting,
} from '../../services/settings/notificationSettings';
import { useLiveDocument } from '../useLiveDocument';

/** `saveSetting` takes `{ category, channel, isEnabled }`. The listener shows the change at once. */
export function useNotificationSettings() {
  const { db } = useServices();
  const { userId } = useSession();
  const { showErrorToast } = useToast();
  const settingsQuery = useLiveDocument(getSettingsPath(userId), { isPersisted: true });
  const saveMutation = useMutation({
    mutationFn: setting => saveNotificationSetting(db, userId, setting),
    onError: showErrorToast,
  });

  return { settingsQuery, saveSetting: saveMutation.mutate };
}
