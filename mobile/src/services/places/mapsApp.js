import { Linking, Platform } from 'react-native';

import { AppError } from '../errors';

/** Opens the phone's own maps app at `place`. The URL holds no position of the device. */
export async function openInMapsApp({ name, lat, lng }) {
  // A parenthesis would end the label of a geo: URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const url = Platform.select({
    ios: `maps://?ll=${lat},${lng}&q=${label}`,
    default: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
  });
  await Linking.openURL(url).catch(() => {
    throw new AppError('MAPS_APP_UNAVAILABLE');
  });
}
