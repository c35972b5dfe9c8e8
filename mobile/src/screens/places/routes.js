import { AUDIENCE } from '../../navigation/audiences';
import { MyCheckInsScreen } from './MyCheckInsScreen';
import { PlaceDetailScreen } from './PlaceDetailScreen';
import { PlacesScreen } from './PlacesScreen';
import { PlaceSuggestionsScreen } from './PlaceSuggestionsScreen';
import { SuggestPlaceScreen } from './SuggestPlaceScreen';

const audiences = [AUDIENCE.MEMBER];

export const placesRoutes = {
  tabs: [{ name: 'Places', component: PlacesScreen }],
  screens: [
    { name: 'PlaceDetail', component: PlaceDetailScreen, audiences },
    { name: 'MyCheckIns', component: MyCheckInsScreen, audiences },
    { name: 'SuggestPlace', component: SuggestPlaceScreen, audiences },
    {
      name: 'PlaceSuggestions',
      component: PlaceSuggestionsScreen,
      audiences: [AUDIENCE.MODERATOR],
    },
  ],
};
