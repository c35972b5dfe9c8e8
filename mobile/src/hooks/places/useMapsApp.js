import { useToast } from '../../components/ToastProvider';
import { openInMapsApp } from '../../services/places/mapsApp';

/** Returns `openPlace(place)`, which shows a toast if the phone has no maps app. */
export function useMapsApp() {
  const { showErrorToast } = useToast();
  return place => openInMapsApp(place).catch(showErrorToast);
}
