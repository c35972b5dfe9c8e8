import { AUDIENCE } from '../../navigation/audiences';
import { EditIdentityScreen } from './EditIdentityScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { ManagePhotosScreen } from './ManagePhotosScreen';

const audiences = [AUDIENCE.MEMBER];

export const profileRoutes = {
  screens: [
    { name: 'EditProfile', component: EditProfileScreen, audiences },
    { name: 'EditIdentity', component: EditIdentityScreen, audiences },
    { name: 'ManagePhotos', component: ManagePhotosScreen, audiences },
  ],
};
