import { createFunctions } from '@toran/functions/core/createFunctions';
import { createStackAdapters } from '../backend/createStackAdapters.js';

// The emulator cannot schedule, so `npm run dev` runs the jobs itself.
export const {
  api,
  discover,
  processImage,
  photo,
  proposalPhoto,
  invite,
  deleteAccount,
  triggers,
} = createFunctions({ createAdapters: createStackAdapters });
