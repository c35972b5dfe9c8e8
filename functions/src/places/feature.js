import { createCheckIn, removeCheckIn, setPlaceSacredConnect } from './checkInOperations.js';
import { deleteAccountData, exportAccountData, handleProfileChange } from './placeLifecycle.js';
import {
  listPlaceSuggestions,
  reviewPlaceSuggestion,
  suggestPlace,
} from './suggestionOperations.js';
import { getPlaces, listAddedPlaces, listPlaceVisitors } from './visitorOperations.js';

export const placesFeature = {
  operations: {
    createCheckIn,
    setPlaceSacredConnect,
    removeCheckIn,
    getPlaces,
    listPlaceVisitors,
    listAddedPlaces,
    suggestPlace,
    listPlaceSuggestions,
    reviewPlaceSuggestion,
  },
  lifecycle: { handleProfileChange, exportAccountData, deleteAccountData },
};
