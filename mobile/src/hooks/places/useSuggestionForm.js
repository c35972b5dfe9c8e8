import { getCheckInErrorCode } from '@toran/domain/checkIns';
import { parseCoordinates } from '@toran/domain/coordinates';
import {
  PIN_GEO_HASH_LENGTH,
  decodePosition,
  encodePosition,
  placeSuggestionSchema,
} from '@toran/domain/places';
import { z } from 'zod';

import { AppError } from '../../services/errors';
import { usePositionMutation } from './useDeviceLocation';

/** Validates the form, whose pin is text, and outputs the input of `suggestPlace`. */
export const suggestionFormSchema = placeSuggestionSchema
  .omit({ geoHash: true })
  .extend({ coordinates: z.string().refine(parseCoordinates, 'coordinates') })
  .transform(({ coordinates, ...place }) => ({
    ...place,
    geoHash: encodePosition(parseCoordinates(coordinates), PIN_GEO_HASH_LENGTH),
  }));

function formatCellCenter(position) {
  // A fix that could not check in at its own position is too coarse for a pin.
  const errorCode = getCheckInErrorCode(position, position);
  if (errorCode) throw new AppError(errorCode);
  const { lat, lng } = decodePosition(encodePosition(position, PIN_GEO_HASH_LENGTH));
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns a mutation that resolves to the coordinates, as text, of the device's geohash cell. */
export function usePinAtDevice(options) {
  return usePositionMutation(formatCellCenter, options);
}
